import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Row from '../../../components/layout/Row.js';
import { COLORS, GAP } from '../../../constants/theme.js';
import { useProject } from '../../../store/context.js';
import { joinParts } from '../../../utils/text.js';
import { OUTCOME_TONES } from '../utils/appearance.js';
import { describeRowError, formatFieldValue } from '../utils/importText.js';

const ADDRESS_FIELDS = ['building', 'entrance', 'room'];

function describeRejection({ errors, label }, getColumn) {
  const describeCell = ({ field, columnName, text }) => {
    const column =
      columnName === field ? t(getColumn(field).titleKey) : columnName;
    return text ? `${column}: ${text}` : column;
  };
  return {
    title: joinParts(...errors.map(describeCell), label),
    lines: errors.map(describeRowError),
  };
}

function describeRow(
  { label, values = {}, previous, note },
  getColumn,
  project,
) {
  const formatValue = (field, record) =>
    formatFieldValue(getColumn(field), record[field], project);
  const describeChange = field =>
    `${t(getColumn(field).titleKey)}: ${formatValue(field, previous)} → ${formatValue(field, values)}`;
  const shownFields = Object.keys(values).filter(
    field =>
      (values[field] ?? null) !== null &&
      values[field] !== label &&
      !ADDRESS_FIELDS.includes(field),
  );
  const lines = previous
    ? Object.keys(previous).map(describeChange)
    : [joinParts(...shownFields.map(field => formatValue(field, values)))];
  return {
    title: label,
    lines: [...lines, note && t(`imports.notes.${note}`)],
  };
}

/** `row` is one of the preview's `samples` of `outcome`, and `fields` are those of its layout. */
export default function PreviewRow({ row, outcome, fields }) {
  const project = useProject();
  const getColumn = field =>
    fields.find(each => each.field === field) ?? {
      field,
      titleKey: `columns.${field}`,
    };
  const { title, lines } = row.errors
    ? describeRejection(row, getColumn)
    : describeRow(row, getColumn, project);
  return (
    <Row gap={GAP} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {[...new Set(lines.filter(Boolean))].map(line => (
          <AppText key={line} variant="detail">
            {line}
          </AppText>
        ))}
      </View>
      <Badge
        tone={OUTCOME_TONES[outcome]}
        label={t('imports.row', { rowNumber: row.rowNumber })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    paddingTop: GAP,
    borderTopWidth: 1,
    borderTopColor: COLORS.fill,
  },
  texts: { flex: 1, gap: 2 },
});
