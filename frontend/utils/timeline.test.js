import { buildApplication, buildApplicationEvent } from '../../dev/fakeApi/records';
import i18n from '../locales/i18n';
import { buildTimeline } from './timeline';

const PAID_STATUSES = ['awaiting_payment', 'under_review'];
const PAID_ENTRIES = ['Submitted: done', 'Paid R\u00A01,500.00: done'];

/** Returns "title: state" for each entry of an application that went through `statuses`. */
function describeTimeline(statuses) {
  const events = statuses.map((status) => buildApplicationEvent({ status }));
  const entries = buildTimeline(buildApplication({ status: statuses.at(-1), events }), i18n.getFixedT('en'));
  return entries.map(({ title, state }) => `${title}: ${state}`);
}

test('an unpaid application waits at the payment', () => {
  expect(describeTimeline(['awaiting_payment'])).toEqual(['Submitted: done', 'Payment: current', 'Decision: upcoming']);
});

test('a paid application waits at the review', () => {
  expect(describeTimeline(PAID_STATUSES)).toEqual([...PAID_ENTRIES, 'Agency review: current', 'Decision: upcoming']);
});

test('a request for information is the current entry', () => {
  expect(describeTimeline([...PAID_STATUSES, 'info_requested'])).toEqual([
    ...PAID_ENTRIES,
    'Info requested: current',
    'Decision: upcoming',
  ]);
});

test('a return to review is a resubmission, not a second payment', () => {
  expect(describeTimeline([...PAID_STATUSES, 'info_requested', 'under_review'])[3]).toBe('Resubmitted: done');
});

test.each([
  ['approved', 'Approved: approved'],
  ['rejected', 'Rejected: stopped'],
  ['cancelled', 'Cancelled: stopped'],
])('%s is the last entry', (status, expectedEntry) => {
  expect(describeTimeline([...PAID_STATUSES, status])).toEqual([...PAID_ENTRIES, expectedEntry]);
});
