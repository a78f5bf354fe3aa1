import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import ListRow from '../../../components/lists/ListRow.js';
import { openScreen } from '../../../utils/navigate.js';
import { useMember } from '../../../store/context.js';
import { ACTION_APPEARANCE } from '../../../components/records/orders/appearance.js';
import { useOrderCount } from '../hooks/useOrderView.js';

/** The orders that wait for the member to assign, claim or verify them, if there are any. */
export default function WaitingOrdersCard() {
  const { t } = useTranslation();
  const canDispatch = hasAnyRole(useMember(), ['service', 'repair']);
  const unassignedCount = useOrderCount('unassigned');
  const rows = [
    {
      view: 'unassigned',
      action: 'assign',
      orderCount: canDispatch ? unassignedCount : 0,
    },
    {
      view: 'unverified',
      action: 'verify',
      orderCount: useOrderCount('unverified'),
    },
  ].filter(({ orderCount }) => orderCount > 0);
  return (
    rows.length > 0 && (
      <Card>
        {rows.map(({ view, action, orderCount }) => (
          <ListRow
            key={view}
            {...ACTION_APPEARANCE[action]}
            title={t(`orders.views.${view}`)}
            accessory={<AppText variant="heading">{orderCount}</AppText>}
            onPress={() => openScreen('OrderView', { view })}
          />
        ))}
      </Card>
    )
  );
}
