import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Row from '../../../components/layout/Row.js';
import { COLORS, GAP } from '../../../constants/theme.js';
import { useProject } from '../../../store/context.js';
import { OUTCOME_TONES } from '../utils/appearance.js';
import {
  describeRowError,
  formatFieldValue,
  getFieldLabel,
} from '../utils/importText.js';

const ADDRESS_FIELDS = ['building', 'entrance', 'room'];

function describeRejection(error) {
  const { field, columnName, text } = error;
  const column = columnName === field ? getFieldLabel(field) : columnName;
  return {
    title: text ? `${column}: ${text}` : column,
    lines: [describeRowError(error)],
  };
}

function describeSample({ label, values, previous }, project) {
  const formatValue = (field, record) =>
    formatFieldValue(field, record[field], project);
  const lines = previous
    ? Object.keys(previous).map(
        field =>
          `${getFieldLabel(field)}: ${formatValue(field, previous)} → ${formatValue(field, values)}`,
      )
    : [
        Object.keys(values)
          .filter(
            field =>
              values[field] !== null &&
              values[field] !== label &&
              !ADDRESS_FIELDS.includes(field),
          )
          .map(field => formatValue(field, values))
          .join(' · '),
      ];
  return { title: label, lines: lines.filter(Boolean) };
}

/** `row` is an error of the preview if `outcome` is `refused`, and otherwise one of its samples. */
export default function PreviewRow({ row, outcome }) {
  const { t } = useTranslation();
  const project = useProject();
  const { title, lines } =
    outcome === 'refused'
      ? describeRejection(row)
      : describeSample(row, project);
  return (
    <Row gap={GAP} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {lines.map(line => (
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
