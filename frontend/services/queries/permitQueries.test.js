import { waitFor } from '@testing-library/react-native';

import { buildNotification, buildPermit } from '../../../dev/fakeApi/records';
import { createRunningPhone } from '../../tests/support/testPhone';
import { receiveNotifications } from '../push/alerts';
import { refetchQuery } from './cacheUpdates';
import { getCurrentPermitsOptions, getPermitOptions } from './permitQueries';
import { queryKeys } from './queryKeys';

let permit;
let api;
let runtime;

const fetchList = () => refetchQuery(runtime.queryClient, getCurrentPermitsOptions(runtime));
const fetchDetail = () => refetchQuery(runtime.queryClient, getPermitOptions(runtime, permit.id));
const getListState = () => runtime.queryClient.getQueryState(queryKeys.currentPermits);

beforeEach(async () => {
  permit = buildPermit();
  ({ api, runtime } = await createRunningPhone({ permits: [permit] }));
  await fetchList();
});

test('a list response that was in flight during a revocation does not undo it', async () => {
  const releaseResponses = api.holdResponses('GET /permits');
  const staleFetch = fetchList();
  await waitFor(() => expect(api.getRequests('GET /permits')).toHaveLength(2));
  permit.status = 'revoked';
  await fetchDetail();

  releaseResponses();
  await staleFetch;

  expect(getListState().data).toMatchObject([{ status: 'revoked' }]);
});

test.each([
  ['list', fetchList],
  ['detail', fetchDetail],
])('a later %s response that says active does not undo a revocation', async (_name, fetchAgain) => {
  permit.status = 'revoked';
  await fetchList();
  permit.status = 'active';

  const fetchedData = await fetchAgain();

  expect([fetchedData].flat()).toMatchObject([{ status: 'revoked' }]);
});

test('the notification alone marks a permit revoked', async () => {
  await receiveNotifications(runtime, [buildNotification({ eventType: 'revoked', targetId: permit.id })]);

  expect(getListState().data).toMatchObject([{ status: 'revoked' }]);
});

test("fetching one permit does not advance the list's fetch time", async () => {
  runtime.queryClient.setQueryData(queryKeys.currentPermits, [{ ...permit }], { updatedAt: 1000 });
  permit.isRenewed = true;

  await fetchDetail();

  expect(getListState()).toMatchObject({ dataUpdatedAt: 1000, data: [{ isRenewed: true }] });
});
