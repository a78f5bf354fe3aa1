import {
  formatReading,
  getLimitTexts,
  isWithinLimits,
} from '@estatecrew/domain/checks/answers.js';
import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Row from '../../../components/layout/Row.js';
import TrendChart from '../../../components/charts/TrendChart.js';
import { useProject } from '../../../store/context.js';
import { formatDayAndMonth } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';
import { RESULT_APPEARANCE } from '../../../components/records/checks/appearance.js';
import { describeLimits } from '../../../components/records/checks/checkText.js';

/** One quantity's `readings`, oldest first, against the limits of the latest. */
export default function ReadingChart({ readings }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const latest = readings[readings.length - 1];
  const latestText = t('devices.latestReading', {
    reading: formatReading(latest.value, latest.unit),
  });
  const result = isWithinLimits(latest, Number(latest.value)) ? 'pass' : 'fail';
  const title =
    latest.ordinal > 1 ? `${latest.label} (${latest.ordinal})` : latest.label;
  return (
    <View>
      <Row isSpread wraps>
        <AppText variant="strong">{title}</AppText>
        <Badge label={latestText} {...RESULT_APPEARANCE[result]} />
      </Row>
      <TrendChart
        label={joinParts(title, latestText, describeLimits(latest))}
        points={readings.map(({ value, at }) => ({
          value: Number(value),
          label: formatDayAndMonth(toLocalDate(at, timeZone)),
        }))}
        limits={['min', 'max']
          .filter(bound => latest[bound] !== null)
          .map(bound => ({
            value: latest[bound],
            label: `${t(`templates.fields.${bound}`)} ${getLimitTexts(latest)[bound]}`,
          }))}
      />
    </View>
  );
}
