export const VEHICLE_ICONS = {
  truck: 'truck-outline',
  bus: 'bus-outline',
  minibus: 'minibus-outline',
  car: 'car-outline',
};

export const PERMIT_TYPE_ICONS = { goods: 'truck-outline', passenger: 'bus-outline', tourist: 'briefcase-outline' };

export const DOCUMENT_ICONS = {
  vehicle_registration: 'document-text-outline',
  roadworthy: 'construct-outline',
  id_copy: 'id-card-outline',
  operating_licence: 'ribbon-outline',
  insurance: 'shield-checkmark-outline',
};

export const VALIDITY_ICONS = {
  valid: 'checkmark-circle',
  notYetValid: 'time',
  expired: 'close-circle',
  revoked: 'ban',
};
