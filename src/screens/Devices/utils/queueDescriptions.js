import { t } from 'i18next';
import { formatDate } from '../../../utils/dates.js';
import { openScreen } from '../../../utils/navigate.js';
import { formatDevice } from '../../../components/records/checks/checkText.js';

const PLAIN_FIELDS = [
  'code',
  'name',
  'category',
  'locationText',
  'make',
  'model',
  'serialNo',
  'maintIntervalDays',
];

export const QUEUE_DESCRIPTIONS = [
  {
    entity: 'devices',
    describeItem: ({ payload, seenRecord }) => ({
      subtitle: formatDevice({ ...seenRecord, ...payload }),
      lines: [
        payload.category,
        payload.locationText,
        payload.maintIntervalDays &&
          t('devices.interval', { count: payload.maintIntervalDays }),
        payload.status && t(`devices.statuses.${payload.status}`),
      ],
    }),
    describeRecord: (device, { records }) => ({
      ...Object.fromEntries(
        PLAIN_FIELDS.map(field => [
          t(`devices.fields.${field}`),
          String(device[field] ?? ''),
        ]),
      ),
      [t('devices.fields.areaId')]: records.areas.get(device.areaId)?.name,
      [t('devices.fields.warrantyEndsOn')]:
        device.warrantyEndsOn && formatDate(device.warrantyEndsOn),
      [t('devices.fields.contractorId')]: records.contractors.get(
        device.contractorId,
      )?.name,
      [t('devices.fields.status')]: t(`devices.statuses.${device.status}`),
      [t('devices.fields.maintTemplateId')]: records.templates.get(
        device.maintTemplateId,
      )?.name,
      [t('devices.fields.maintAssigneeId')]: records.members.get(
        device.maintAssigneeId,
      )?.name,
    }),
    editItem: ({ localId }) => openScreen('DeviceForm', { localId }),
  },
];
