import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { foldText } from '@estatecrew/domain/core/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';
import { goBack } from '../../../utils/navigate.js';
import ChangeOwnerSheet from './ChangeOwnerSheet.js';

const EDIT_KINDS = ['correction', 'sale'];

function isNameReplaced(values, nameField) {
  const previousName = values.seenRecord?.[nameField];
  return (
    Boolean(previousName) &&
    foldText(values[nameField] ?? '') !== foldText(previousName)
  );
}

/** Throws unless the user has called a replaced name in `values[nameField]` a correction. */
export function assertOwnerEditChosen(values, nameField) {
  if (isNameReplaced(values, nameField) && !values.ownerEdit) {
    throw createFieldError(
      'owner_edit_unanswered',
      'ownerEdit',
      `ownerEdit is required when ${nameField} changes`,
    );
  }
}

/**
 * Asks whether a replaced name in the useRecordForm `form` corrects the owner of `unit` or
 * is a buyer's. `fields` maps `name`, `phone` and `email` to the form's fields.
 */
export default function OwnerEditQuestion({ form, unit, fields }) {
  const { t } = useTranslation();
  const [buyer, setBuyer] = useState(null);
  const { values } = form;

  // The typed details move to the buyer, and the seller keeps their own.
  function startSale() {
    const changes = Object.entries(fields).filter(
      ([, field]) => values[field] !== values.seenRecord[field],
    );
    setBuyer(
      Object.fromEntries(changes.map(([key, field]) => [key, values[field]])),
    );
    form.setValue('ownerEdit', undefined);
    changes.forEach(([, field]) =>
      form.setValue(field, values.seenRecord[field]),
    );
  }

  return (
    <>
      {isNameReplaced(values, fields.name) && (
        <ChipField
          form={{
            ...form,
            setValue: (name, kind) =>
              kind === 'sale' ? startSale() : form.setValue(name, kind),
          }}
          name="ownerEdit"
          label={t('unitResidents.editQuestion')}
          hint={t('unitResidents.editHint')}
          options={EDIT_KINDS.map(value => ({
            value,
            label: t(`unitResidents.editKinds.${value}`),
          }))}
        />
      )}
      {buyer && (
        <ChangeOwnerSheet
          unit={unit}
          prefill={buyer}
          onDone={() => !form.isDirty && goBack()}
          onClose={() => setBuyer(null)}
        />
      )}
    </>
  );
}
