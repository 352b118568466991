import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildApplication, buildPermit } from '../../../dev/fakeApi/records';
import { createRunningPhone } from '../../tests/support/testPhone';
import { updatePermitList } from '../queries/permitQueries';
import { queryKeys } from '../queries/queryKeys';
import { MAX_STORED_DETAIL_COUNT } from './queryRows';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const PERMIT_ROW_PREFIX = 'tsela.cache.v1/query/permits/current/';

const buildPermits = (count) => Array.from({ length: count }, () => buildPermit());

async function storePermits(phone, permits) {
  phone.runtime.queryClient.setQueryData(queryKeys.currentPermits, permits);
  await phone.runtime.persister.waitForSave();
}

async function readPermitsAfterRestart(phone) {
  await phone.startProcess();
  await phone.runtime.session.restoreSession();
  return phone.runtime.queryClient.getQueryData(queryKeys.currentPermits);
}

test("5,000 permits are stored in rows below Android's limit, and restored in order", async () => {
  const phone = await createRunningPhone();
  const permits = buildPermits(5000);

  await storePermits(phone, permits);

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...rows.map(([, text]) => text.length))).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  expect(await readPermitsAfterRestart(phone)).toEqual(permits);
});

test('a corrupt row loses only its own permits', async () => {
  const phone = await createRunningPhone();
  const permits = buildPermits(250);
  await storePermits(phone, permits);

  await AsyncStorage.setItem(`${PERMIT_ROW_PREFIX}0000`, 'corrupt');

  expect(await readPermitsAfterRestart(phone)).toEqual(permits.slice(100));
});

test('a list that shrinks leaves no old rows', async () => {
  const phone = await createRunningPhone();
  const permits = buildPermits(250);
  await storePermits(phone, permits);

  await storePermits(phone, permits.slice(0, 3));

  expect(await readPermitsAfterRestart(phone)).toEqual(permits.slice(0, 3));
});

test('a change to one permit encrypts one row', async () => {
  const phone = await createRunningPhone();
  const permits = buildPermits(500);
  await storePermits(phone, permits);
  AsyncStorage.multiSet.mockClear();

  updatePermitList(phone.runtime.queryClient, { ...permits[250], status: 'revoked' });
  await phone.runtime.persister.waitForSave();

  expect(AsyncStorage.multiSet.mock.calls.flat(2).map(([key]) => key)).toEqual([`${PERMIT_ROW_PREFIX}0002`]);
});

test('a failed write is reported, and repeated with the next change', async () => {
  const phone = await createRunningPhone();
  const permits = buildPermits(2);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Database or disk is full'));
  await storePermits(phone, permits);
  expect(phone.services.crashReporter.recordError).toHaveBeenCalledTimes(1);

  phone.runtime.queryClient.setQueryData(queryKeys.vehicleList, []);

  expect(await readPermitsAfterRestart(phone)).toEqual(permits);
});

test('the number of stored application details is bounded', async () => {
  const { runtime } = await createRunningPhone();

  for (let index = 0; index < MAX_STORED_DETAIL_COUNT + 5; index += 1) {
    const application = buildApplication();
    runtime.queryClient.setQueryData(queryKeys.application(application.id), application, { updatedAt: index + 1 });
    await runtime.persister.waitForSave();
  }

  expect(await AsyncStorage.getAllKeys()).toHaveLength(MAX_STORED_DETAIL_COUNT);
});
