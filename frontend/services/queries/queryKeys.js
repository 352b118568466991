export const queryKeys = {
  me: ['me'],
  catalog: ['catalog'],

  vehicles: ['vehicles'],
  vehicleList: ['vehicles', 'list'],
  allVehicleChoices: ['vehicles', 'choices'],
  vehicleChoices: (applicationId) => ['vehicles', 'choices', applicationId],

  permits: ['permits'],
  currentPermits: ['permits', 'current'],
  pastPermits: ['permits', 'past'],
  permitDetails: ['permits', 'detail'],
  permit: (permitId) => ['permits', 'detail', permitId],

  applications: ['applications'],
  currentApplications: ['applications', 'current'],
  pastApplications: ['applications', 'past'],
  applicationDetails: ['applications', 'detail'],
  application: (applicationId) => ['applications', 'detail', applicationId],

  queue: ['queue'],
  queueRows: (filters) => ['queue', 'rows', filters],
  queueCounts: ['queue', 'counts'],

  documentLink: (documentId) => ['documentLinks', documentId],
  allMessages: ['messages'],
  messages: (applicationId) => ['messages', applicationId],

  notifications: ['notifications'],
  notificationList: ['notifications', 'list'],
  unreadCount: ['notifications', 'unreadCount'],
  prefs: ['prefs'],
  alertPermission: ['alertPermission'],
};
