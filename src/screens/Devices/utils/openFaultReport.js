import { openScreen } from '../../../utils/navigate.js';

export const openFaultReport = ({ id, areaId, locationText }) =>
  openScreen('NewOrder', {
    type: 'equipment-repair',
    deviceId: id,
    ...(areaId && { areaId }),
    ...(locationText && { locationText }),
  });
