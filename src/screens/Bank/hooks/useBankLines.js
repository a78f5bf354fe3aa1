import { bankLines } from '@estatecrew/domain/bank/entities.js';
import { useEffect, useState } from 'react';
import { useHistoryPages } from '../../../hooks/lists/useHistoryPages.js';
import { useRecords } from '../../../hooks/useRecords.js';

export const RECENT_FILES = 'recent';

/**
 * The `lines` of one of the `statements`, all of them loaded so that they add up to its total.
 * It starts at the latest, or at RECENT_FILES if an earlier one still has open lines.
 */
export function useBankLines() {
  const statements = useRecords('bankStatements', {
    sort: ['createdAt', 'id'],
    isDescending: true,
  });
  const latestId = statements[0]?.id;
  const hasEarlierLines = useRecords('bankLines', {
    filter: { closedAt: null },
  }).some(({ statementIds }) => !statementIds.includes(latestId));
  const initialSelection = {
    latestId,
    id: hasEarlierLines ? RECENT_FILES : latestId,
  };
  const [selection, setSelection] = useState(initialSelection);
  if (selection.latestId !== latestId) {
    setSelection(initialSelection);
  }
  const statement = statements.find(({ id }) => id === selection.id);
  const parameters = { statementId: statement?.id };
  const lines = useRecords('bankLines', bankLines.buildListQuery(parameters));
  const isIncomplete = lines.length < statement?.lineCount;
  const history = useHistoryPages('bankLines', parameters, isIncomplete);
  useEffect(() => {
    if (history.hasMore) {
      history.loadMore();
    }
  });
  return {
    statements,
    statement,
    lines,
    history: isIncomplete ? history : undefined,
    selectStatement: id => setSelection({ latestId, id }),
  };
}
