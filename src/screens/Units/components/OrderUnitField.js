import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { useEffect, useEffectEvent } from 'react';
import { useRecordMap } from '../../../store/context.js';
import UnitField from '../../../components/records/units/UnitField.js';

// A unit's owner is null for a member who may not read it.
const getOrderValues = unit => ({
  locationText: unit ? formatUnitLabel(unit) : null,
  residentName: unit?.ownerName ?? null,
  residentPhone: unit?.ownerPhone ?? null,
});

export default function OrderUnitField({ form }) {
  const units = useRecordMap('units');

  // Replaces what the previous unit filled in, and keeps what the user typed.
  function fillFromUnit(unitId) {
    const previousValues = getOrderValues(units.get(form.values.unitId));
    for (const [name, value] of Object.entries(
      getOrderValues(units.get(unitId)),
    )) {
      if (!form.values[name] || form.values[name] === previousValues[name]) {
        form.setValue(name, value);
      }
    }
  }

  // A link to the form carries only `unitId`, which keeps the resident's details out of URLs.
  const fillFromLink = useEffectEvent(() => {
    if (form.values.unitId && !form.values.title && !form.values.locationText) {
      fillFromUnit(form.values.unitId);
    }
  });
  useEffect(() => fillFromLink(), []);

  return (
    units.size > 0 && (
      <UnitField form={form} isOptional onSelect={fillFromUnit} />
    )
  );
}
