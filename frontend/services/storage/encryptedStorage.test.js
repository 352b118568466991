import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeSecureStorage, createFakeServices } from '../../tests/support/fakeServices';
import { createEncryptedStorage } from './encryptedStorage';

const ROW_PREFIX = 'tsela.cache.v1/';
const matchAll = () => true;
let services;

async function openStorage() {
  const storage = createEncryptedStorage(services);
  await storage.loadKey();
  return storage;
}

async function storeRows(rows) {
  await (await openStorage()).writeRows(rows);
}

async function readRowsAfterRestart() {
  return (await openStorage()).readRows(matchAll);
}

beforeEach(() => {
  services = createFakeServices({ secureStorage: createFakeSecureStorage() });
});

test('text outside ASCII survives a restart', async () => {
  const rows = [['profile', { businessName: 'Moçambique Transportes – 运输 🚚' }]];
  await storeRows(rows);

  expect(await readRowsAfterRestart()).toEqual(rows);
});

test('each write of the same value uses a new nonce', async () => {
  await storeRows([['row', 'value']]);
  const firstText = await AsyncStorage.getItem(`${ROW_PREFIX}row`);

  await storeRows([['row', 'value']]);

  expect(await AsyncStorage.getItem(`${ROW_PREFIX}row`)).not.toBe(firstText);
});

test('a row that was copied under another name is discarded', async () => {
  await storeRows([['first', 1]]);
  await AsyncStorage.setItem(`${ROW_PREFIX}second`, await AsyncStorage.getItem(`${ROW_PREFIX}first`));

  expect(await readRowsAfterRestart()).toEqual([['first', 1]]);
});

test('rows of another format version are removed', async () => {
  await storeRows([['row', 1]]);
  await AsyncStorage.setItem('tsela.cache.v0/row', 'older format');

  await openStorage();

  expect(await AsyncStorage.getAllKeys()).toEqual([`${ROW_PREFIX}row`]);
});

test('a secure store that throws leaves the key and the rows', async () => {
  await storeRows([['row', 1]]);
  services.secureStorage.getItem.mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(openStorage()).rejects.toThrow('Keychain is locked');

  expect(await readRowsAfterRestart()).toEqual([['row', 1]]);
});

test('a write that was started before destroy does not outlive it', async () => {
  const storage = await openStorage();

  await Promise.all([storage.writeRows([['row', 1]]), storage.destroy()]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
