import { editContractor } from '@estatecrew/domain/contractors/contractors.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import FactList from '../../components/lists/FactList.js';
import ListRow from '../../components/lists/ListRow.js';
import PagedCard from '../../components/lists/PagedCard.js';
import { formatDevice } from '../../components/records/checks/checkText.js';
import DocumentsCard from '../../components/records/documents/DocumentsCard.js';
import OrderRow from '../../components/records/orders/OrderRow.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useHistoryPages } from '../../hooks/lists/useHistoryPages.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useMember, useWorkspace } from '../../store/context.js';
import { openRecord, openScreen } from '../../utils/navigate.js';
import { callPhone } from '../../utils/phoneCalls.js';
import ArchiveSheet from './components/ArchiveSheet.js';
import { useContractorDevices } from './hooks/useContractorDevices.js';

const renderDevice = device => (
  <ListRow
    key={device.id}
    title={formatDevice(device)}
    hint={device.locationText}
    onPress={() => openRecord('devices', device.id)}
  />
);
const renderOrder = order => <OrderRow key={order.id} order={order} />;

function ContractorDetail({ contractor }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const canManage = isManager(useMember());
  const { id, name, trade, phone, email, archivedAt } = contractor;
  const [isArchiving, setIsArchiving] = useState(false);
  const restoreContractor = useAction(() =>
    workspace.dispatch(editContractor, {
      recordId: id,
      payload: { isArchived: false },
    }),
  );
  const filter = { contractorId: id };
  return (
    <Screen
      title={name}
      subtitle={trade}
      actions={[
        canManage && {
          icon: 'create-outline',
          label: t('devices.actions.edit'),
          onPress: () => openScreen('ContractorForm', { id }),
        },
      ]}
      footer={
        phone && (
          <Button
            grow
            icon="call"
            label={t('contractors.call')}
            onPress={() => callPhone(phone)}
          />
        )
      }
    >
      <Card
        actions={
          canManage && (
            <>
              <Button
                grow
                variant="pill"
                label={t('devices.actions.addDocument')}
                onPress={() => openScreen('DocumentForm', filter)}
              />
              <Button
                grow
                variant="pill"
                label={
                  archivedAt
                    ? t('contractors.restore')
                    : t('contractors.archive')
                }
                onPress={
                  archivedAt ? restoreContractor : () => setIsArchiving(true)
                }
              />
            </>
          )
        }
      >
        <FactList
          facts={[
            [
              t('checks.fields.status'),
              t(`contractors.tabs.${archivedAt ? 'archived' : 'active'}`),
            ],
            [t('contractors.fields.phone'), phone],
            [t('contractors.fields.email'), email],
          ]}
        />
      </Card>
      <DocumentsCard contractorId={id} />
      <PagedCard
        title={t('contractors.fields.deviceIds')}
        icon="hardware-chip"
        rows={useContractorDevices(id)}
        histories={[]}
        renderRow={renderDevice}
      />
      <PagedCard
        title={t('contractors.calls')}
        icon="call"
        rows={useRecords('orders', {
          filter,
          sort: ['createdAt', 'id'],
          isDescending: true,
        })}
        histories={[useHistoryPages('orders', filter)]}
        renderRow={renderOrder}
      />
      {isArchiving && (
        <ArchiveSheet
          records={[contractor]}
          onClose={() => setIsArchiving(false)}
        />
      )}
    </Screen>
  );
}

export default function ContractorScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="contractors"
      id={params.id}
      title={t('screens.Contractor')}
    >
      {contractor => <ContractorDetail contractor={contractor} />}
    </RecordLoader>
  );
}
