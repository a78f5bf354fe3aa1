import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import Row from '../../../components/layout/Row.js';
import { formatMeters } from '../../../components/records/patrol/runText.js';

const UNKNOWN_VALUE = '—';

/** `steps` and `distanceM` are null when unknown. */
export default function RunStatistics({
  coveragePct,
  steps,
  distanceM,
  children,
}) {
  const { t } = useTranslation();
  const values = {
    coverage: `${Math.round(coveragePct)}%`,
    steps: steps === null ? UNKNOWN_VALUE : t('patrol.stepCount', { steps }),
    distance: distanceM === null ? UNKNOWN_VALUE : formatMeters(distanceM),
  };
  return (
    <Card>
      <Row>
        {Object.entries(values).map(([name, value]) => (
          <View
            key={name}
            role="group"
            aria-label={t(`patrol.statistics.${name}`)}
            style={styles.statistic}
          >
            <AppText variant="figure" style={styles.value}>
              {value}
            </AppText>
            <AppText variant="overline">
              {t(`patrol.statistics.${name}`)}
            </AppText>
          </View>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  value: { fontSize: 22 },
});
