import { isManager } from '@estatecrew/domain/core/roles.js';
import { isForStaff } from '@estatecrew/domain/documents/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import PagedCard from '../../components/lists/PagedCard.js';
import { formatDevice } from '../../components/records/checks/checkText.js';
import DocumentBadge from '../../components/records/documents/DocumentBadge.js';
import DocumentRow from '../../components/records/documents/DocumentRow.js';
import {
  formatExpiry,
  openRenewal,
  useDocuments,
} from '../../components/records/documents/useDocuments.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import InfoRow from '../../components/ui/InfoRow.js';
import { useHistoryPages } from '../../hooks/lists/useHistoryPages.js';
import { useMemberName } from '../../hooks/useMemberName.js';
import { useToday } from '../../hooks/useToday.js';
import { useMember, useProject, useRecord } from '../../store/context.js';
import { formatDateTime } from '../../utils/dates.js';
import { openRecord, openScreen } from '../../utils/navigate.js';
import { joinParts } from '../../utils/text.js';
import DocumentFiles from './components/DocumentFiles.js';
import WithdrawSheet from './components/WithdrawSheet.js';

const renderVersion = document => (
  <DocumentRow key={document.id} document={document} />
);

function DocumentDetail({ document }) {
  const { t } = useTranslation();
  const { id, deviceId, contractorId, seriesId } = document;
  const canManage = isManager(useMember()) && !document.closedAt;
  const getMemberName = useMemberName();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  return (
    <Screen
      title={document.title}
      actions={[
        canManage && {
          icon: 'create-outline',
          label: t('devices.actions.edit'),
          onPress: () => openScreen('DocumentForm', { id }),
        },
      ]}
      footer={
        canManage && (
          <>
            <Button
              grow
              variant="secondary"
              label={t('documents.withdraw')}
              onPress={() => setIsWithdrawing(true)}
            />
            <Button
              grow={2}
              icon="refresh"
              label={t('documents.renew')}
              onPress={() => openRenewal(document)}
            />
          </>
        )
      }
    >
      <Card>
        <Row isSpread wraps>
          <DocumentBadge document={document} />
          <AppText variant="detail">
            {formatExpiry(document, useToday())}
          </AppText>
        </Row>
        <InfoRow
          icon="hardware-chip-outline"
          text={formatDevice(useRecord('devices', deviceId))}
          onPress={() => openRecord('devices', deviceId)}
        />
        <InfoRow
          icon="business-outline"
          text={useRecord('contractors', contractorId)?.name}
          onPress={() => openRecord('contractors', contractorId)}
        />
        <InfoRow
          icon="person-outline"
          text={joinParts(
            getMemberName(document.creatorId),
            formatDateTime(document.createdAt, useProject().timeZone),
          )}
        />
        <InfoRow
          icon="eye-outline"
          text={!isForStaff(document) && t('documents.forManagers')}
        />
        <DocumentFiles document={document} />
      </Card>
      <PagedCard
        title={t('documents.otherVersions')}
        icon="time"
        rows={useDocuments({ seriesId }).filter(version => version.id !== id)}
        histories={[useHistoryPages('documents', { seriesId })]}
        renderRow={renderVersion}
      />
      {isWithdrawing && (
        <WithdrawSheet
          records={[document]}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </Screen>
  );
}

export default function DocumentScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="documents"
      id={params.id}
      title={t('screens.Document')}
    >
      {document => <DocumentDetail document={document} />}
    </RecordLoader>
  );
}
