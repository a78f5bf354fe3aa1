import { getDayStart } from '@estatecrew/domain/core/time.js';
import { documents } from '@estatecrew/domain/documents/entity.js';
import { t } from 'i18next';
import { useCallback } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import { formatDate } from '../../../utils/dates.js';
import { openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import { formatDevice } from '../checks/checkText.js';

/** The local documents that `GET /documents` lists for `parameters`. */
export function useDocuments(parameters) {
  const project = useProject();
  const now = getDayStart(useToday(), project.timeZone);
  return useRecords(
    'documents',
    documents.buildListQuery(parameters, { project, now }),
  );
}

export const useExpiredDocuments = () => useDocuments({ status: 'expired' });

export const formatOwner = (
  { deviceId, contractorId },
  { devices, contractors },
) =>
  joinParts(
    formatDevice(devices.get(deviceId)),
    contractors.get(contractorId)?.name,
  ) || t('documents.community');

/** Returns `formatOwner` for the local records. */
export function useOwnerFormatter() {
  const devices = useRecordMap('devices');
  const contractors = useRecordMap('contractors');
  return useCallback(
    document => formatOwner(document, { devices, contractors }),
    [devices, contractors],
  );
}

export function formatExpiry({ expiresOn }, today) {
  if (!expiresOn) {
    return t('documents.noExpiry');
  }
  const date = formatDate(expiresOn);
  return expiresOn < today
    ? t('documents.expiredOn', { date })
    : t('documents.validUntil', { date });
}

export const openRenewal = ({ id }) =>
  openScreen('DocumentForm', { renewsId: id });
