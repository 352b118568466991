import { gcm } from '@noble/ciphers/aes.js';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { decodeBase64, decodeJson, encodeBase64, encodeJson } from './encoding';

const FORMAT_VERSION = 1;
const NAMESPACE = 'tsela.cache.';
const ROW_PREFIX = `${NAMESPACE}v${FORMAT_VERSION}/`;
const KEY_NAME = 'tsela.cacheKey';
const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;

async function listStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((storageKey) => storageKey.startsWith(NAMESPACE));
}

async function removeStorageKeys(storageKeys) {
  if (storageKeys.length > 0) await AsyncStorage.multiRemove(storageKeys);
}

/**
 * Stores named JSON rows in AsyncStorage, each encrypted with AES-256-GCM under a key in the secure store.
 * Operations run one at a time in call order, so a write that precedes `destroy` cannot outlive it.
 */
export function createEncryptedStorage({ secureStorage, crypto }) {
  let key = null;
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  // The row's name is authenticated data, so one row cannot be passed off as another.
  const createCipher = (name, nonce) => gcm(key, nonce, encodeJson(name));

  async function encryptRow(name, value) {
    const nonce = await crypto.getRandomBytes(NONCE_BYTE_COUNT);
    return `${encodeBase64(nonce)}.${encodeBase64(createCipher(name, nonce).encrypt(encodeJson(value)))}`;
  }

  function decryptRow(name, text) {
    try {
      const [nonce, ciphertext] = text.split('.').map(decodeBase64);
      return decodeJson(createCipher(name, nonce).decrypt(ciphertext));
    } catch {
      return undefined;
    }
  }

  /** Loads the key. Only null means that it is gone: if the secure store throws, this rejects and discards nothing. */
  async function loadKey() {
    const storedKey = await secureStorage.getItem(KEY_NAME);
    key = storedKey === null ? null : decodeBase64(storedKey);
    const storageKeys = await listStorageKeys();
    await removeStorageKeys(storageKeys.filter((storageKey) => !key || !storageKey.startsWith(ROW_PREFIX)));
  }

  async function createKeyIfAbsent() {
    if (key) return;
    const newKey = await crypto.getRandomBytes(KEY_BYTE_COUNT);
    await secureStorage.setItem(KEY_NAME, encodeBase64(newKey));
    key = newKey;
  }

  async function findStorageKeys(matchesName) {
    return (await listStorageKeys()).filter((storageKey) => matchesName(storageKey.slice(ROW_PREFIX.length)));
  }

  /** Returns `[name, value]` pairs in name order, and removes the rows that fail to decrypt. */
  async function readRows(matchesName) {
    const storageKeys = key ? (await findStorageKeys(matchesName)).sort() : [];
    if (storageKeys.length === 0) return [];

    const rows = (await AsyncStorage.multiGet(storageKeys)).map(([storageKey, text]) => {
      const name = storageKey.slice(ROW_PREFIX.length);
      return [name, decryptRow(name, text)];
    });
    await removeStorageKeys(rows.filter(([, value]) => value === undefined).map(([name]) => ROW_PREFIX + name));
    return rows.filter(([, value]) => value !== undefined);
  }

  async function writeRows(rows) {
    if (rows.length === 0) return;
    await createKeyIfAbsent();
    const entries = await Promise.all(
      rows.map(async ([name, value]) => [ROW_PREFIX + name, await encryptRow(name, value)]),
    );
    await AsyncStorage.multiSet(entries);
  }

  async function removeRows(matchesName) {
    await removeStorageKeys(await findStorageKeys(matchesName));
  }

  async function destroyStorage() {
    key = null;
    await Promise.all([secureStorage.deleteItem(KEY_NAME), removeRows(() => true)]);
  }

  return {
    loadKey: () => enqueueOperation(loadKey),
    readRows: (matchesName) => enqueueOperation(() => readRows(matchesName)),
    writeRows: (rows) => enqueueOperation(() => writeRows(rows)),
    removeRows: (matchesName) => enqueueOperation(() => removeRows(matchesName)),
    destroy: () => enqueueOperation(destroyStorage),
  };
}
