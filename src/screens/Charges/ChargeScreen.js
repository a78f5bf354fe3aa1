import { editCharge } from '@estatecrew/domain/charges/charges.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import FactList from '../../components/lists/FactList.js';
import ListRow from '../../components/lists/ListRow.js';
import PagedCard from '../../components/lists/PagedCard.js';
import { describeOverride } from '../../components/records/charges/overrideText.js';
import { findUnitLabel } from '../../components/records/fees/feeText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import IconButton from '../../components/ui/IconButton.js';
import Note from '../../components/ui/Note.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useDispatchEach } from '../../hooks/forms/useDispatchEach.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useProject, useRecordMap } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';
import { joinParts } from '../../utils/text.js';
import StopChargeSheet from './components/StopChargeSheet.js';
import { listRateFacts, listTermFacts } from './utils/chargeText.js';

function OverridesCard({ chargeId }) {
  const { t } = useTranslation();
  const units = useRecordMap('units');
  return (
    <PagedCard
      title={t('charges.overrides')}
      icon="options"
      accessory={
        <IconButton
          variant="outlined"
          icon="add"
          label={t('commands.createChargeOverride')}
          onPress={() => openScreen('OverrideForm', { chargeId })}
        />
      }
      rows={useRecords('chargeOverrides', {
        filter: { chargeId, closedAt: null },
        sort: ['createdAt', 'id'],
        isDescending: true,
      })}
      histories={[]}
      emptyText={t('charges.noOverrides')}
      renderRow={override => (
        <ListRow
          key={override.id}
          title={findUnitLabel({ units }, override.unitId)}
          hint={joinParts(override.reason, describeOverride(override))}
          onPress={() => openScreen('OverrideForm', { id: override.id })}
        />
      )}
    />
  );
}

function Charge({ charge }) {
  const { t } = useTranslation();
  const project = useProject();
  const dispatchEach = useDispatchEach();
  const [isStopping, setIsStopping] = useState(false);
  const resumeCharge = useAction(() =>
    dispatchEach(editCharge, [charge], { isArchived: false }),
  );
  return (
    <Screen
      title={charge.name}
      subtitle={t('screens.Charge')}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={charge.archivedAt ? t('charges.resume') : t('charges.stop')}
            onPress={
              charge.archivedAt ? resumeCharge : () => setIsStopping(true)
            }
          />
          <Button
            grow
            icon="create-outline"
            label={t('commands.editCharge')}
            onPress={() => openScreen('ChargeForm', { id: charge.id })}
          />
        </>
      }
    >
      {charge.archivedAt && <Note text={t('charges.stopMessage')} />}
      <Card title={t('charges.fields.rates')} icon="pricetag">
        <FactList facts={listRateFacts(charge, project).reverse()} />
      </Card>
      <Card>
        <FactList facts={listTermFacts(charge)} />
      </Card>
      <OverridesCard chargeId={charge.id} />
      {isStopping && (
        <StopChargeSheet
          records={[charge]}
          onClose={() => setIsStopping(false)}
        />
      )}
    </Screen>
  );
}

export default function ChargeScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="charges" id={params.id} title={t('screens.Charge')}>
      {charge => <Charge charge={charge} />}
    </RecordLoader>
  );
}
