import { correctLogEntry } from '@estatecrew/domain/logbook/commands.js';
import { listClosings } from '@estatecrew/domain/logbook/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';
import TextField from '../../../components/forms/TextField.js';
import PhotoField from '../../../components/photos/PhotoField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { describeEntry } from '../utils/entryText.js';

export default function CorrectionSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const [seenClosingIds] = useState(() =>
    listClosings(entry).map(({ id }) => id),
  );
  const form = useCommandForm(correctLogEntry, {
    recordId: entry.id,
    // An abandoned draft would outlive the erasure of a visitor's details.
    draftKey: entry.kind !== 'visitor' && `logCorrection:${entry.id}`,
    initialValues: { text: '', photoKeys: [], reopens: false },
    toPayload: ({ reopens, ...content }) => ({
      ...content,
      undoneIds: reopens ? seenClosingIds : [],
    }),
    onDone: () => onClose(),
  });
  return (
    <FormSheet
      title={t('logbook.correct')}
      subtitle={describeEntry(entry).title}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="text"
        label={t('logbook.events.correct')}
        hint={t('logbook.correctionHint')}
        multiline
        autoFocus
      />
      {seenClosingIds.length > 0 && (
        <ChipField
          form={form}
          name="reopens"
          label={t('logbook.columns.status')}
          options={[
            { value: false, label: t(`logbook.closedStates.${entry.kind}`) },
            { value: true, label: t('logbook.reopen') },
          ]}
        />
      )}
      <PhotoField form={form} isOptional />
    </FormSheet>
  );
}
