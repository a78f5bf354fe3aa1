import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AmountRow from '../../../components/lists/AmountRow.js';
import { useFormats } from '../../../hooks/useFormats.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import { useIsWide } from '../../../hooks/useIsWide.js';

const FIGURE_NAMES = [
  'createdCount',
  'totalCents',
  'billedCents',
  'previousCents',
];

/** The totals of a billing `preview` by charge, beside those that the interval before had. */
export default function PreviewCard({ preview }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const isWide = useIsWide();
  const { charges, lateFees } = preview;
  const lines = [
    ...charges,
    FIGURE_NAMES.some(name => lateFees[name] > 0) && {
      ...lateFees,
      name: t('monthEnd.billing.lateFees'),
    },
    { ...preview, name: t('fees.fields.total'), isTotal: true },
  ].filter(Boolean);
  const names = FIGURE_NAMES.filter(
    name => name !== 'billedCents' || preview.billedCents > 0,
  );
  const getLabel = name => t(`monthEnd.billing.columns.${name}`);
  const formatFigure = (line, name) =>
    (name === 'createdCount' ? formats.formatNumber : formats.formatAmount)(
      line[name],
    );
  const renderCells = (key, texts, variant, role = 'cell') => (
    <Row key={key} role="row" style={styles.line}>
      {texts.map((text, index) => (
        <AppText
          key={index}
          role={role}
          variant={variant}
          style={index > 0 ? styles.figure : styles.name}
        >
          {text}
        </AppText>
      ))}
    </Row>
  );
  return isWide ? (
    <Card role="table" aria-label={t('fees.generation.preview')}>
      {renderCells(
        'header',
        [t('screens.Charge'), ...names.map(getLabel)],
        'overline',
        'columnheader',
      )}
      {lines.map((line, index) =>
        renderCells(
          index,
          [line.name, ...names.map(name => formatFigure(line, name))],
          line.isTotal ? 'title' : 'body',
        ),
      )}
    </Card>
  ) : (
    <Card title={t('fees.generation.preview')} icon="eye">
      {lines.map((line, index) => (
        <View key={index}>
          <AmountRow
            isHeading={line.isTotal}
            label={line.name}
            value={formatFigure(line, 'totalCents')}
          />
          <AppText variant="detail">
            {names
              .filter(name => name !== 'totalCents')
              .map(name => `${getLabel(name)}: ${formatFigure(line, name)}`)
              .join('\n')}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 2 },
  name: { flex: 2 },
  figure: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
