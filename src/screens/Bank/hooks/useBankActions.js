import {
  ignoreBankLines,
  postBankLines,
} from '@estatecrew/domain/bank/commands.js';
import { useTranslation } from 'react-i18next';
import { useServerCommand } from '../../../hooks/forms/useServerCommand.js';
import { useProject, useWorkspace } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';

// One request of this size ends well within its timeout.
const REQUEST_LINE_COUNT = 500;

export function useBankActions() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const project = useProject();
  const sendLines = useServerCommand(postBankLines);

  /** `requests` are the `lines` of `postBankLines`. */
  async function postLines(requests) {
    const summaries = [];
    for (let index = 0; index < requests.length; index += REQUEST_LINE_COUNT) {
      const lines = requests.slice(index, index + REQUEST_LINE_COUNT);
      summaries.push(await sendLines({ payload: { lines } }));
    }
    const sumField = field =>
      summaries.reduce((total, summary) => total + summary[field], 0);
    const amount = formatAmount(sumField('totalCents'), project);
    showToast(
      joinParts(
        ...['postedCount', 'linkedCount', 'alreadyPostedCount']
          .filter(sumField)
          .map(field =>
            t(`bank.summary.${field}`, { count: sumField(field), amount }),
          ),
      ),
    );
  }

  return {
    postLines,
    postMatchedLines: lines =>
      postLines(lines.map(({ id, version }) => ({ id, version }))),
    setIgnored: (lines, isIgnored) =>
      workspace.runOnServer(ignoreBankLines, {
        payload: { lineIds: lines.map(({ id }) => id), isIgnored },
      }),
  };
}
