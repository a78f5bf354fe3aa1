import { formatMeasure } from '@estatecrew/domain/charges/descriptions.js';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import { useFormats } from '../../../hooks/useFormats.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { useRecordMap } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import { getMeterTitle } from '../utils/meterText.js';
import MeterBadge from './MeterBadge.js';

export default function MeterCard({ meter, state }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const units = useRecordMap('units');
  const { id, serialNo, lastValue, lastReadAt, measureUnit } = meter;
  return (
    <Card onPress={() => openRecord('meters', id)}>
      <Row isSpread wraps>
        <AppText variant="title">{getMeterTitle({ units }, meter)}</AppText>
        <MeterBadge state={state} />
      </Row>
      <InfoRow icon="barcode-outline" text={t('meters.named', { serialNo })} />
      <InfoRow
        icon="speedometer-outline"
        text={joinParts(
          formatMeasure(formats, lastValue, measureUnit),
          lastReadAt && formats.formatDateTime(lastReadAt),
        )}
      />
    </Card>
  );
}
