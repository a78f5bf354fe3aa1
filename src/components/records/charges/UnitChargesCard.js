import { canManageFees } from '@estatecrew/domain/billing/rules.js';
import { chargeOverrides } from '@estatecrew/domain/charges/overrides.js';
import { meters } from '@estatecrew/domain/meters/entities.js';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember, useRecordMap } from '../../../store/context.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import ListRow from '../../lists/ListRow.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import { describeOverride } from './overrideText.js';

/** A unit's own quantities and discounts, and its meters. It is hidden in a community without charges. */
export default function UnitChargesCard({ unitId }) {
  const { t } = useTranslation();
  const canManage = canManageFees(useMember());
  const charges = useRecordMap('charges');
  const overrides = useRecords(
    'chargeOverrides',
    chargeOverrides.buildListQuery({ unitId }),
  );
  const unitMeters = useRecords('meters', meters.buildListQuery({ unitId }));
  if (
    overrides.length + unitMeters.length === 0 &&
    !(canManage && charges.size > 0)
  ) {
    return null;
  }
  return (
    <Card title={t('charges.ofUnit')} icon="pricetags">
      {overrides.map(override => (
        <ListRow
          key={override.id}
          title={joinParts(
            charges.get(override.chargeId)?.name,
            override.reason,
          )}
          hint={describeOverride(override)}
          onPress={
            canManage
              ? () => openScreen('OverrideForm', { id: override.id })
              : undefined
          }
        />
      ))}
      {unitMeters.map(({ id, name, serialNo }) => (
        <ListRow
          key={id}
          title={name}
          hint={t('meters.named', { serialNo })}
          onPress={() => openRecord('meters', id)}
        />
      ))}
      {canManage && (
        <Button
          variant="pill"
          icon="add"
          label={t('commands.createChargeOverride')}
          onPress={() => openScreen('OverrideForm', { unitId })}
        />
      )}
    </Card>
  );
}
