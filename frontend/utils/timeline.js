import { formatCurrency } from './formatting';

// How the last event is drawn, and the steps that still follow it.
const ENDINGS = {
  awaiting_payment: { lastState: 'done', currentKey: 'payment', upcomingKeys: ['decision'] },
  under_review: { lastState: 'done', currentKey: 'review', upcomingKeys: ['decision'] },
  info_requested: { lastState: 'current', upcomingKeys: ['decision'] },
  approved: { lastState: 'approved', upcomingKeys: [] },
  rejected: { lastState: 'stopped', upcomingKeys: [] },
  cancelled: { lastState: 'stopped', upcomingKeys: [] },
};

function getEventTitle(event, previousEvent, feeCents, t) {
  if (event.status === 'awaiting_payment') return t('timeline.submitted');
  if (event.status !== 'under_review') return t(`statuses.${event.status}`);
  if (previousEvent?.status === 'info_requested') return t('timeline.resubmitted');
  return t('timeline.paid', { amount: formatCurrency(feeCents) });
}

/** Returns the past events of a submitted application, followed by the steps that remain. */
export function buildTimeline({ status, events, feeCents }, t) {
  const { lastState, currentKey, upcomingKeys } = ENDINGS[status];
  const pastEntries = events.map((event, index) => ({
    id: event.id,
    title: getEventTitle(event, events[index - 1], feeCents, t),
    createdAt: event.createdAt,
    state: index === events.length - 1 ? lastState : 'done',
  }));
  const buildEntry = (key, state) => ({ id: key, title: t(`timeline.${key}`), state });

  return [
    ...pastEntries,
    ...(currentKey ? [buildEntry(currentKey, 'current')] : []),
    ...upcomingKeys.map((key) => buildEntry(key, 'upcoming')),
  ];
}
