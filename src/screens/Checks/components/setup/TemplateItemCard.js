import { ANSWER_TYPES } from '@estatecrew/domain/checks/rules.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../../components/ui/Card.js';
import ChipField from '../../../../components/forms/ChipField.js';
import FieldRow from '../../../../components/forms/FieldRow.js';
import IconButton from '../../../../components/ui/IconButton.js';
import Row from '../../../../components/layout/Row.js';
import TextField from '../../../../components/forms/TextField.js';
import { COLORS } from '../../../../constants/theme.js';
import { moveItem } from '../../../../utils/lists.js';
import DecimalField from '../DecimalField.js';

export default function TemplateItemCard({ form, index }) {
  const { t } = useTranslation();
  const { items } = form.values;
  const title = t('templates.itemNumber', { number: index + 1 });
  const moveBy = offset =>
    form.setValue('items', moveItem(items, index, index + offset));
  const bindField = field => ({
    form,
    name: `items[${index}].${field}`,
    label: t(`templates.fields.${field}`),
  });
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      accessory={
        <Row gap={0} style={styles.buttons}>
          <IconButton
            icon="arrow-up"
            label={t('templates.moveUp')}
            disabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('templates.moveDown')}
            disabled={index === items.length - 1}
            onPress={() => moveBy(1)}
          />
          <IconButton
            icon="trash-outline"
            color={COLORS.danger}
            label={t('templates.removeItem')}
            disabled={items.length === 1}
            onPress={() =>
              form.setValue(
                'items',
                items.filter(item => item !== items[index]),
              )
            }
          />
        </Row>
      }
    >
      <TextField {...bindField('label')} />
      <ChipField
        {...bindField('answer')}
        options={ANSWER_TYPES.map(value => ({
          value,
          label: t(`templates.answerTypes.${value}`),
        }))}
      />
      {items[index].answer === 'number' && (
        <FieldRow>
          <DecimalField {...bindField('min')} isOptional />
          <DecimalField {...bindField('max')} isOptional />
          <TextField {...bindField('unit')} isOptional autoCapitalize="none" />
        </FieldRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { margin: -9 },
});
