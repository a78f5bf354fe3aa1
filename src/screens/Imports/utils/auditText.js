import { t } from 'i18next';
import { formatRoles } from '../../../utils/roleNames.js';
import { toTextOptions } from '../../../utils/storedDetails.js';
import { formatTimeZone } from '../../../utils/timeZoneNames.js';
import { formatSheetName } from './importText.js';

const SETTING_LABEL_KEYS = {
  name: 'projects.name',
  addressText: 'projects.address',
  orderPrefix: 'projects.orderPrefix',
  timeZone: 'projects.timeZone',
  currency: 'projects.currency',
  country: 'projects.country',
  trackRetentionDays: 'projects.trackRetention',
  visitorRetentionDays: 'logbook.retention',
  usesGcj02: 'projects.map',
};

const SETTING_FORMATTERS = {
  timeZone: formatTimeZone,
  usesGcj02: value =>
    value ? t('projects.mapChina') : t('projects.mapStandard'),
};

const describeDueHours = ([priority, hourCount]) =>
  `${t('orders.dueHours.label', { priority: t(`orders.priorities.${priority}`) })}: ${hourCount}`;

function describeSetting([field, value]) {
  if (field === 'dueHours') {
    return Object.entries(value).map(describeDueHours).join('\n');
  }
  return `${t(SETTING_LABEL_KEYS[field])}: ${SETTING_FORMATTERS[field]?.(value) ?? value}`;
}

const describeRoles = ({ roles }) => formatRoles(roles);

const DESCRIBERS = {
  memberAdded: describeRoles,
  memberApproved: describeRoles,
  memberRestored: describeRoles,
  memberRemoved: ({ previousRoles }) => formatRoles(previousRoles),
  rolesChanged: ({ previousRoles, roles }) =>
    `${formatRoles(previousRoles)} → ${formatRoles(roles)}`,
  projectSettingsChanged: ({ changes }) =>
    Object.entries(changes).map(describeSetting).join('\n'),
  recordsImported: ({ refused, skipped = 0, ...details }) =>
    t('audit.importCounts', {
      replace: { ...details, refused: refused + skipped },
    }),
  recordsExported: ({ isFiltered }) =>
    isFiltered ? t('audit.filteredList') : t('audit.wholeList'),
};

export const describeAuditAction = ({ action, details }) =>
  t(
    `auditActions.${action}`,
    toTextOptions({
      ...details,
      entityName: details.entity && formatSheetName(details.entity),
    }),
  );

export const formatActor = ({ actorId, actorName }) =>
  actorName ?? t(actorId ? 'memberNames.unknown' : 'memberNames.system');

/** What an audit entry records beyond the sentence of its action, if anything. */
export const describeAuditDetails = ({ action, details }) =>
  DESCRIBERS[action]?.(details);
