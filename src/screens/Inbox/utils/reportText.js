import { openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

/** The name of the device or area of a poster, or of a report's poster. */
export const findSubject = ({ deviceId, areaId }, { devices, areas }) =>
  (devices.get(deviceId) ?? areas.get(areaId))?.name;

export const formatLocation = (report, records) =>
  joinParts(findSubject(report, records), report.locationText);

export const formatReporter = ({ residentName, residentPhone }) =>
  joinParts(residentName, residentPhone);

export const openNewOrder = ({ id }) =>
  openScreen('NewOrder', { sourceReportId: id });
