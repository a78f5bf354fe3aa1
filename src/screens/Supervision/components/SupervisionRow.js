import AgendaRow from '../../../components/lists/AgendaRow.js';
import { joinParts } from '../../../utils/text.js';
import { useRowDescriber } from '../hooks/useRowDescriber.js';

/** `actions` comes from useSupervisionActions. */
export default function SupervisionRow({ row, now, actions }) {
  const describedRow = useRowDescriber(now)(row);
  const { icon, tone, title, hint, people } = describedRow;
  return (
    <AgendaRow
      {...{ icon, tone, title }}
      hint={joinParts(hint, people)}
      action={actions.getRowButton(describedRow)}
      onPress={() => actions.openRow(describedRow)}
    />
  );
}
