import OptionSheet from '../../../components/sheets/OptionSheet.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useAssigneeOptions } from '../../../hooks/forms/useAssigneeOptions.js';
import { useOrderAssignees } from '../hooks/useOrderAssignees.js';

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
