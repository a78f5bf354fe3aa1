import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useContributions } from '../../../hooks/useContributions.js';
import { useWorkspace } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';

const appliesToRow = ({ sections, isAllowed }, { section, item }) =>
  sections.includes(section.name) && (isAllowed?.(item) ?? true);

// Two sections may list the same item.
const listItems = rows => [
  ...new Map(rows.map(({ item }) => [item.id, item])).values(),
];

/** The `supervisionActions` as buttons. `showRecord(entity, id)` opens a row's record. Render `sheet`. */
export function useSupervisionActions(showRecord = openRecord) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const actions = useContributions('supervisionActions');
  const [request, setRequest] = useState(null);
  const listActions = scope =>
    actions.filter(({ scopes = ['row', 'selection'] }) =>
      scopes.includes(scope),
    );

  const startAction = useAction((action, rows) =>
    action.run
      ? action.run(listItems(rows), workspace)
      : setRequest({ Sheet: action.Component, records: listItems(rows) }),
  );
  const openRow = useAction(({ section, item, entity, recordId }) => {
    showRecord(entity, recordId);
    return section.onOpen?.(item, workspace);
  });

  function findButton(scope, rows) {
    const action = listActions(scope).find(candidate =>
      rows.some(row => appliesToRow(candidate, row)),
    );
    return (
      action && {
        label: t(action.labelKey),
        onPress: () =>
          startAction(
            action,
            rows.filter(row => appliesToRow(action, row)),
          ),
      }
    );
  }

  const toBulkAction = ({ Component, run, ...action }) => ({
    label: t(action.labelKey),
    requirement: t(action.requirementKey ?? 'desk.board.requirement'),
    isHiddenIfInapplicable: true,
    isAllowed: row => appliesToRow(action, row),
    run: rows => run(listItems(rows), workspace),
    renderSheet:
      Component &&
      (props => <Component {...props} records={listItems(props.records)} />),
  });

  return {
    openRow,
    getRowButton: row =>
      findButton('row', [row]) ?? {
        label: t(row.section.openLabelKey ?? 'desk.board.open'),
        onPress: () => openRow(row),
      },
    findButton,
    bulkActions: listActions('selection').map(toBulkAction),
    sheet: request && (
      <request.Sheet
        records={request.records}
        onClose={() => setRequest(null)}
      />
    ),
  };
}
