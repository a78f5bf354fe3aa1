import { listRelatedOrders } from '@estatecrew/domain/orders/locations.js';
import { canAddEvent, isOrderOpen } from '@estatecrew/domain/orders/rules.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Note from '../../../components/ui/Note.js';
import Touchable from '../../../components/ui/Touchable.js';
import { MIN_TARGET_SIZE } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import {
  useMember,
  useProject,
  useRecord,
  useRecordMap,
} from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

const INITIAL_ROW_COUNT = 2;
const RELATION_TONES = { same: 'amber', building: 'grey', recent: 'grey' };

function RelatedRow({ order, action }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  return (
    <Row wraps role="group" aria-label={order.title}>
      <Touchable
        style={styles.order}
        onPress={() => openRecord('orders', order.id)}
      >
        <AppText variant="strong">{order.title}</AppText>
        <AppText variant="caption">
          {joinParts(
            t(`orders.statuses.${order.status}`),
            isOrderOpen(order)
              ? order.locationText
              : formatDateTime(order.statusChangedAt, timeZone),
          )}
        </AppText>
      </Touchable>
      {action && <Button grow variant="pill" {...action} />}
    </Row>
  );
}

function RelatedGroup({ relation, orders, getAction }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Note
      role="status"
      tone={RELATION_TONES[relation]}
      text={t(`orders.related.${relation}`, { count: orders.length })}
    >
      {orders.slice(0, rowCount).map(order => (
        <RelatedRow key={order.id} order={order} action={getAction(order)} />
      ))}
      {orders.length > rowCount && (
        <Button
          variant="link"
          style={styles.more}
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount * 4)}
        />
      )}
    </Note>
  );
}

/**
 * The orders that the new order in `form` may duplicate or repeat: by its unit if `anchor` is 'unit',
 * and otherwise by its device or location. `onJoin(order)` adds its caller to an open one.
 */
export default function RelatedOrders({ form, anchor, onJoin }) {
  const { t } = useTranslation();
  const member = useMember();
  const { timeZone } = useProject();
  const now = useNow();
  const units = useRecordMap('units');
  const orders = useRecords('orders');
  const { values } = form;
  const { locationText, deviceId, unitId, areaId } = values;
  const faultReportedAt = useRecord('devices', deviceId)?.faultReportedAt;
  const allMatches = useMemo(
    () =>
      listRelatedOrders(
        orders,
        { locationText, deviceId, unitId, areaId },
        { units, now },
      ),
    [orders, locationText, deviceId, unitId, areaId, units, now],
  );

  const getAnchor = order =>
    !unitId || (deviceId && order.deviceId === deviceId) ? 'location' : 'unit';
  const matches = allMatches.filter(({ order }) => getAnchor(order) === anchor);

  function markAsRepeat(order) {
    form.setValue('repeatOfId', order.id);
    form.setValue('type', order.type);
    form.setValue('title', values.title || order.title);
  }

  function getAction(order) {
    if (!isOrderOpen(order)) {
      return (
        values.repeatOfId !== order.id && {
          label: t('orders.actions.repeat'),
          onPress: () => markAsRepeat(order),
        }
      );
    }
    return (
      Boolean(values.residentName || values.residentPhone || unitId) &&
      canAddEvent(order, member, { kind: 'add-caller' }) && {
        label: t('orders.addThisCaller'),
        onPress: () => onJoin(order),
      }
    );
  }

  return (
    <>
      {anchor === 'location' &&
        faultReportedAt &&
        !matches.some(({ order }) => order.deviceId === deviceId) && (
          <Note
            role="status"
            text={t('orders.knownFault', {
              time: formatDateTime(faultReportedAt, timeZone),
            })}
          />
        )}
      {[...new Set(matches.map(({ relation }) => relation))].map(relation => (
        <RelatedGroup
          key={relation}
          relation={relation}
          orders={matches
            .filter(match => match.relation === relation)
            .map(({ order }) => order)}
          getAction={getAction}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  order: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 150,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
  },
  more: { marginVertical: -8 },
});
