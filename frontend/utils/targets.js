/** Returns the route name and params that open the record behind an alert, a deep link or a camera restart. */
export function getTargetRoute({ type, id, notification, returnRoute }, role) {
  if (role === 'reviewer') return ['Review', { applicationId: id }];
  if (type === 'permit')
    return ['PermitDisplay', { permitId: id, isFromReminder: notification?.eventType === 'expiring' }];
  if (type === 'payment') return ['Payment', { applicationId: id }];
  if (type === 'cameraRecovery') return [returnRoute, { applicationId: id }];
  return ['ApplicationDetail', { applicationId: id }];
}
