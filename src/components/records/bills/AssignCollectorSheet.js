import { assignCollector } from '@estatecrew/domain/billing/collectors.js';
import { FEE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../forms/ChipField.js';
import FormSheet from '../../sheets/FormSheet.js';
import { useAssigneeOptions } from '../../../hooks/forms/useAssigneeOptions.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { showToast } from '../../../store/toasts.js';
import { useBuildingOptions } from '../units/useBuildingOptions.js';

/** Assigns the bills `billIds` or the units `unitIds`, or else the buildings that the user picks. */
export default function AssignCollectorSheet({
  billIds,
  unitIds,
  onAssigned,
  onClose,
}) {
  const { t } = useTranslation();
  const buildingOptions = useBuildingOptions();
  const collectorOptions = useAssigneeOptions({
    roles: FEE_ROLES,
    preferredRole: 'service',
  });
  const hasSelection = Boolean(billIds ?? unitIds);
  const form = useCommandForm(assignCollector, {
    initialValues: hasSelection ? { billIds, unitIds } : { buildings: [] },
    onDone({ billCount }) {
      showToast(
        unitIds
          ? t('desk.units.assigned', { count: unitIds.length })
          : t('fees.bills.assigned', { count: billCount }),
      );
      onAssigned?.();
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('commands.assignCollector')}
      subtitle={
        (billIds && t('fees.bills.count', { count: billIds.length })) ||
        (unitIds && t('desk.units.assignHint', { count: unitIds.length })) ||
        t('fees.bills.actionHints.byBuilding')
      }
      form={form}
      onClose={onClose}
    >
      {!hasSelection && (
        <ChipField
          form={form}
          name="buildings"
          label={t('fees.fields.buildings')}
          options={buildingOptions}
        />
      )}
      <ChipField
        form={form}
        name="collectorId"
        label={t('fees.fields.collector')}
        options={[
          ...collectorOptions,
          { value: null, label: t('fees.bills.unassigned') },
        ]}
      />
    </FormSheet>
  );
}
