import { CHECK_KINDS } from '@estatecrew/domain/checks/rules.js';
import {
  createTemplate,
  editTemplate,
  MAX_ITEM_COUNT,
} from '@estatecrew/domain/checks/templates.js';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import ChipField from '../../components/forms/ChipField.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import TextField from '../../components/forms/TextField.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useRecord } from '../../store/context.js';
import { createLocalId } from '../../utils/localIds.js';
import { parseNumberText, toNumberText } from '../../utils/formNumbers.js';
import TemplateItemCard from './components/setup/TemplateItemCard.js';

const createItem = () => ({
  id: createLocalId(),
  label: '',
  answer: 'passfail',
});

const toValues = ({
  kind = CHECK_KINDS[0],
  name = '',
  items = [createItem()],
}) => ({
  kind,
  name,
  items: items.map(item => ({
    ...item,
    min: toNumberText(item.min),
    max: toNumberText(item.max),
  })),
});

const toPayload = values => ({
  ...values,
  items: values.items.map(({ min, max, unit, ...item }, index) =>
    item.answer === 'number'
      ? {
          ...item,
          unit,
          min: parseNumberText(min, `items[${index}].min`),
          max: parseNumberText(max, `items[${index}].max`),
        }
      : item,
  ),
});

/** Edits the template `id`, or creates one, as a copy of `sourceId` if that is given. */
export default function TemplateFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const source = useRecord('templates', params.sourceId);
  const form = useRecordForm({
    createCommand: createTemplate,
    editCommand: editTemplate,
    id: params.id,
    localId: params.localId,
    draftId: source && `copy:${source.id}`,
    toValues: fields =>
      toValues(
        source
          ? { ...source, name: t('templates.copyName', { name: source.name }) }
          : fields,
      ),
    toPayload,
  });
  const { kind, items } = form.values;
  return (
    <RecordFormScreen
      form={form}
      title={form.record ? t('templates.edit') : t('templates.new')}
      subtitle={t(`checks.kinds.${kind}`)}
    >
      <Card>
        <TextField
          form={form}
          name="name"
          label={t('templates.fields.name')}
          hint={form.record && t('templates.editHint')}
        />
        {!form.record && (
          <ChipField
            form={form}
            name="kind"
            label={t('templates.fields.kind')}
            options={CHECK_KINDS.map(value => ({
              value,
              label: t(`checks.kinds.${value}`),
            }))}
          />
        )}
      </Card>
      {items.map(({ id }, index) => (
        <TemplateItemCard key={id} form={form} index={index} />
      ))}
      {items.length < MAX_ITEM_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('templates.addItem')}
          onPress={() => form.setValue('items', [...items, createItem()])}
        />
      )}
    </RecordFormScreen>
  );
}
