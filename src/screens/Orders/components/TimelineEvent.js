import { wasReceivedLate } from '@estatecrew/domain/core/time.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import Note from '../../../components/ui/Note.js';
import PhotoGrid from '../../../components/photos/PhotoGrid.js';
import RecentTime from '../../../components/ui/RecentTime.js';
import Row from '../../../components/layout/Row.js';
import {
  COLORS,
  GAP,
  PAGE_PADDING,
  RADII,
  TONES,
} from '../../../constants/theme.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useAppStore, useProject } from '../../../store/context.js';
import { formatRecentTime } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';
import { describeEvent } from '../../../components/records/orders/orderText.js';
import CostLines from './CostLines.js';
import OrderLink from '../../../components/records/orders/OrderLink.js';

const DOT_COLORS = {
  assign: TONES.violet.text,
  accept: COLORS.brandLight,
  start: COLORS.brandLight,
  complete: TONES.green.text,
  verify: TONES.green.text,
  reject: COLORS.danger,
  supervise: COLORS.accent,
};
const NOTE_TONES = { supervise: 'amber', reject: 'red' };

function TimelineEvent({ event, isOldest }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const getMemberName = useMemberName();
  const { kind, text, at, receivedAt } = event;
  const description = useAppStore(({ records }) =>
    describeEvent(event, records),
  );
  return (
    <View role="listitem" style={styles.event}>
      <View style={styles.rail}>
        <View
          style={[
            styles.dot,
            { backgroundColor: DOT_COLORS[kind] ?? COLORS.mutedIcon },
          ]}
        />
        {!isOldest && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isOldest && styles.spaced]}>
        <Row isSpread wraps gap={4}>
          <AppText variant="label">
            {joinParts(
              description,
              event.actorId && getMemberName(event.actorId),
            )}
          </AppText>
          <RecentTime instant={at} />
        </Row>
        <InfoRow icon="person-outline" text={event.residentName} />
        {text &&
          (NOTE_TONES[kind] ? (
            <Note tone={NOTE_TONES[kind]} text={text} />
          ) : (
            <AppText selectable>{text}</AppText>
          ))}
        {event.isFinishedWork && event.costLines?.length > 0 && (
          <CostLines costLines={event.costLines} />
        )}
        {kind === 'repeat' && (
          <OrderLink id={event.linkedOrderId} icon="repeat" />
        )}
        {kind !== 'create' && <PhotoGrid photoKeys={event.photoKeys} />}
        {!receivedAt && (
          <InfoRow
            icon="cloud-upload-outline"
            text={t('orders.eventUnsynced')}
          />
        )}
        {wasReceivedLate(at, receivedAt) && (
          <InfoRow
            icon="cloud-done-outline"
            text={t('orders.receivedAt', {
              time: formatRecentTime(receivedAt, timeZone, at),
            })}
          />
        )}
      </View>
    </View>
  );
}

export default memo(TimelineEvent);

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: GAP },
  rail: { alignItems: 'center', gap: 3, paddingTop: 3 },
  dot: { width: 12, height: 12, borderRadius: RADII.pill },
  line: { flex: 1, width: 2, backgroundColor: COLORS.border },
  content: { flex: 1, gap: 6 },
  spaced: { paddingBottom: PAGE_PADDING },
});
