import { assignCollector } from '@estatecrew/domain/fees/collectors.js';
import { FEE_ROLES } from '@estatecrew/domain/fees/rules.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../components/ChipField.js';
import FormSheet from '../../components/FormSheet.js';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions.js';
import { useCommandForm } from '../../hooks/useCommandForm.js';
import { showToast } from '../../store/toasts.js';
import { useBuildingOptions } from './useBuildingOptions.js';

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
