import { useTranslation } from 'react-i18next';
import Field, { getInputStyle } from '../../../components/forms/Field.js';
import CheckboxRow from '../../../components/forms/CheckboxRow.js';
import Card from '../../../components/ui/Card.js';
import ChipGroup from '../../../components/ui/ChipGroup.js';
import Note from '../../../components/ui/Note.js';
import { useToday } from '../../../hooks/useToday.js';
import { usePlatform } from '../../../store/context.js';
import { toggleItem } from '../../../utils/lists.js';

const NOTES = ['nameCorrected', 'personReplaced'];
const NAME_FIELDS = ['ownerName', 'tenantName'];
const CHOICES = {
  correction: { nameChanges: 'correction', replacementRows: undefined },
  replacement: { nameChanges: 'replacement', replacementRows: undefined },
  mixed: { nameChanges: 'correction', replacementRows: [] },
};

const countNameChanges = preview =>
  NOTES.reduce((sum, note) => sum + (preview?.noteCounts[note] ?? 0), 0);

/** Whether the file replaces a name, and the user has not said what that means. */
export const hasUndecidedNames = ({ preview, options }) =>
  countNameChanges(preview) > 0 && !options.nameChanges;

const describeNames = ({ previous, values }) =>
  NAME_FIELDS.filter(field => previous[field] && values[field])
    .map(field => `${previous[field]} → ${values[field]}`)
    .join('\n');

/** Asks whether the names that a file of units replaces are corrections or other people. */
export default function NameChangesCard({ importState }) {
  const { t } = useTranslation();
  const { DateInput } = usePlatform();
  const today = useToday();
  const { preview, options, changeOptions } = importState;
  const { nameChanges, replacementRows, replacementDate } = options;
  const count = countNameChanges(preview);
  const choice = replacementRows ? 'mixed' : nameChanges;
  if (count === 0) {
    return null;
  }
  return (
    <Card>
      <Note text={t('unitResidents.import.question', { count })}>
        <ChipGroup
          label={t('unitResidents.editQuestion')}
          options={Object.keys(CHOICES).map(value => ({
            value,
            label: t(`unitResidents.import.choices.${value}`),
          }))}
          value={choice}
          onChange={value => changeOptions(CHOICES[value])}
        />
      </Note>
      {choice && choice !== 'correction' && (
        <Field
          label={t('unitResidents.import.date')}
          hint={t('unitResidents.import.dateHint')}
        >
          <DateInput
            label={t('unitResidents.import.date')}
            value={replacementDate ?? today}
            maximumDate={today}
            onChange={date => changeOptions({ replacementDate: date })}
            style={getInputStyle()}
          />
        </Field>
      )}
      {replacementRows && (
        <Field label={t('unitResidents.import.tickRows')}>
          {preview.samples.updated
            .filter(({ note }) => NOTES.includes(note))
            .map(row => (
              <CheckboxRow
                key={row.rowNumber}
                isChecked={replacementRows.includes(row.rowNumber)}
                label={row.label}
                hint={describeNames(row)}
                onPress={() =>
                  changeOptions({
                    replacementRows: toggleItem(replacementRows, row.rowNumber),
                  })
                }
              />
            ))}
        </Field>
      )}
    </Card>
  );
}
