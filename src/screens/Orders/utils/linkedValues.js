import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { getReportTitle } from '@estatecrew/domain/inbox/rules.js';
import { findDefaultAreaId } from '@estatecrew/domain/orders/locations.js';
import { canReadAllResidents } from '@estatecrew/domain/orders/rules.js';
import { selectMember } from '../../../store/selectors.js';

/** The values that an order's unit and device fill in. Only the office gets the resident, by default the owner. */
export function getLinkedValues(state, { unitId, deviceId, callerResidentId }) {
  const { units, devices, areas } = state.records;
  const unit = units.get(unitId);
  const device = devices.get(deviceId);
  const resident =
    unit && canReadAllResidents(selectMember(state))
      ? state.records.residents.get(callerResidentId ?? unit.ownerId)
      : null;
  return {
    locationText: unit ? formatUnitLabel(unit) : null,
    areaId: findDefaultAreaId({ device, unit }, [...areas.values()]),
    residentName: resident?.name ?? null,
    residentPhone: resident?.phone ?? null,
  };
}

/** The values of an order made from the resident's report `reportId`, if there is one. */
export function getReportValues({ records }, reportId) {
  const report = records.residentReports.get(reportId);
  if (!report) {
    return undefined;
  }
  const device = records.devices.get(report.deviceId);
  const area = records.areas.get(report.areaId);
  return {
    ...report,
    type: (device && 'equipment-repair') ?? (area && 'public-area') ?? 'repair',
    title: getReportTitle(report),
    locationText: report.locationText ?? device?.locationText ?? area?.name,
    areaId: report.areaId ?? device?.areaId,
  };
}

/** Replaces the `previousValues` that were filled in, and keeps what the user typed. */
export function replaceFilledValues(form, previousValues, nextValues) {
  for (const [name, value] of Object.entries(nextValues)) {
    if (!form.values[name] || form.values[name] === previousValues[name]) {
      form.setValue(name, value);
    }
  }
}
