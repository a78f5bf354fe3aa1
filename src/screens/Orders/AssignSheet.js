import OptionSheet from '../../components/OptionSheet.js';
import { useAction } from '../../hooks/useAction.js';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions.js';
import { useOrderAssignees } from './useOrderAssignees.js';

export default function AssignSheet({ order, onSubmit, ...sheetProps }) {
  const assignOrder = useAction(
    assigneeId =>
      assigneeId !== order.assigneeId &&
      onSubmit({ kind: 'assign', assigneeId }),
  );
  return (
    <OptionSheet
      {...sheetProps}
      options={useAssigneeOptions(useOrderAssignees(order.type))}
      value={order.assigneeId}
      onChange={assignOrder}
    />
  );
}
