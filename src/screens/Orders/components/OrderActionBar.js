import { STEP_ACTIONS } from '@estatecrew/domain/orders/actions.js';
import Button from '../../../components/ui/Button.js';
import { useOrderActions } from '../../../components/records/orders/useOrderActions.js';

/** The order's next step for the member, beside Reject or Add note. With no step, a manager supervises. */
export default function OrderActionBar({ order }) {
  const actions = useOrderActions(order);
  const findAction = names => actions.find(({ name }) => names.includes(name));
  const step = findAction(STEP_ACTIONS);
  const buttons = step
    ? [findAction(['reject', 'note']), step]
    : [
        findAction(['supervise']) ?? findAction(['note']),
        findAction(['reassign']),
      ];
  return buttons
    .filter(Boolean)
    .map(({ name, label, icon, onPress }) => (
      <Button
        key={name}
        grow={name === step?.name ? 3 : 1}
        variant={name === step?.name ? 'primary' : 'secondary'}
        label={label}
        icon={icon}
        onPress={onPress}
      />
    ));
}
