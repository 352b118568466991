import { Buffer } from 'node:buffer';

import { applicationRoutes } from './applicationRoutes';
import { deleteRecord, findRecord, getPage, insertRecord } from './collections';
import { buildMessage, buildProfile, buildVehicle, getRelativeDate } from './records';

function countUnread({ notifications }) {
  return { unreadCount: notifications.filter(({ readAt }) => readAt === null).length };
}

function endPermit(records, permitId, revocationReason) {
  const revocation = { status: 'revoked', revokedAt: new Date().toISOString(), revocationReason };
  const permit = Object.assign(findRecord(records.permits, permitId), revocation);
  const application = records.applications.find(({ id }) => id === permit.applicationId);
  if (application) application.permit = permit;
  return permit;
}

export const CREATING_ROUTES = [
  'POST /session',
  'POST /vehicles',
  'POST /applications',
  'POST /documents',
  'POST /messages',
];

/** Each handler takes `{records, params, query, body, serverUrl}` and returns the response's body; none means 204. */
export const routes = {
  'POST /session': ({ records }) => ({ token: records.token, user: records.user }),
  'DELETE /session': () => {},
  'GET /me': ({ records }) => records.user,
  'PUT /me/push-token': ({ records, body }) => {
    records.pushToken = body.pushToken;
  },
  'PUT /profile': ({ records, body }) => {
    records.user.profile = buildProfile({ ...records.user.profile, ...body, taxNumber: body.taxNumber || null });
    return records.user.profile;
  },
  'POST /deletion-request': ({ records }) => {
    records.user.profile.deletionRequestedAt = new Date().toISOString();
    return { deletionRequestedAt: records.user.profile.deletionRequestedAt };
  },
  'GET /catalog': ({ records }) => records.catalog,

  'GET /vehicles': ({ records, query }) => getPage(records.vehicles, query),
  'POST /vehicles': ({ records, body }) => insertRecord(records.vehicles, buildVehicle(body)),
  'GET /vehicles/:id': ({ records, params }) => findRecord(records.vehicles, params.id),
  'PUT /vehicles/:id': ({ records, params, body }) => Object.assign(findRecord(records.vehicles, params.id), body),
  'DELETE /vehicles/:id': ({ records, params }) => deleteRecord(records.vehicles, params.id),

  'GET /permits': ({ records, query }) => {
    const today = getRelativeDate(0);
    const isInScope = ({ validTo }) => !query.scope || validTo >= today === (query.scope === 'current');
    return getPage(records.permits.filter(isInScope), query);
  },
  'GET /permits/:id': ({ records, params }) => findRecord(records.permits, params.id),
  'GET /permits/:id/pdf': ({ records, params }) =>
    Buffer.from(`%PDF-1.4 ${findRecord(records.permits, params.id).number}`),
  'POST /permits/:id/revoke': ({ records, params, body }) => endPermit(records, params.id, body.reason),
  'POST /permits/:id/surrender': ({ records, params }) => endPermit(records, params.id, 'Surrendered by the holder'),

  ...applicationRoutes,

  'GET /messages': ({ records, query }) =>
    getPage(
      records.messages.filter(({ applicationId }) => applicationId === query.applicationId),
      query,
    ),
  'POST /messages': ({ records, body }) =>
    insertRecord(records.messages, buildMessage({ ...body, senderRole: records.user.role })),
  'POST /messages/read': ({ records, body }) => {
    findRecord(records.applications, body.applicationId).hasUnreadMessages = false;
  },

  'GET /notifications': ({ records, query }) =>
    getPage(
      records.notifications.filter(({ readAt }) => query.unread !== 'true' || readAt === null),
      query,
    ),
  'GET /notifications/unread-count': ({ records }) => countUnread(records),
  'POST /notifications/read': ({ records, body }) => {
    for (const notification of records.notifications) {
      if (body.notificationIds?.includes(notification.id) ?? true) notification.readAt ??= new Date().toISOString();
    }
    return countUnread(records);
  },
  'GET /prefs': ({ records }) => records.prefs,
  'PUT /prefs': ({ records, body }) => Object.assign(records.prefs, body),
};
