import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import ListRow from '../../../components/lists/ListRow.js';
import { openScreen } from '../../../utils/navigate.js';
import { useMember } from '../../../store/context.js';
import { ACTION_APPEARANCE } from '../../../components/records/orders/appearance.js';
import { useOrderCount } from '../hooks/useOrderView.js';

/** Counts the orders that the member has to assign, claim, verify, bill or call back, if there are any. */
export default function PendingStepsCard() {
  const { t } = useTranslation();
  const member = useMember();
  const counts = {
    unassigned: useOrderCount('unassigned'),
    unverified: useOrderCount('unverified'),
    unbilled: useOrderCount('unbilled'),
    'call-backs': useOrderCount('call-backs'),
    unreached: useOrderCount('unreached'),
  };
  const rows = [
    { view: 'unassigned', action: 'assign', roles: ['service', 'repair'] },
    { view: 'unverified', action: 'verify' },
    { view: 'unbilled', action: 'confirm-charge', roles: ['service'] },
    {
      view: counts['call-backs'] > 0 ? 'call-backs' : 'unreached',
      action: 'rate',
      roles: ['service'],
      screen: 'CallBacks',
    },
  ].filter(
    ({ view, roles }) =>
      counts[view] > 0 && (!roles || hasAnyRole(member, roles)),
  );
  return (
    rows.length > 0 && (
      <Card>
        {rows.map(({ view, action, screen }) => (
          <ListRow
            key={view}
            {...ACTION_APPEARANCE[action]}
            title={t(`orders.views.${view}`)}
            accessory={<AppText variant="heading">{counts[view]}</AppText>}
            onPress={() =>
              screen
                ? openScreen(screen, { tab: view })
                : openScreen('OrderView', { view })
            }
          />
        ))}
      </Card>
    )
  );
}
