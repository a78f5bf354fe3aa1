import { listRecipients } from '@estatecrew/domain/mail/recipients.js';
import { useEffect, useState } from 'react';
import { useRecordMap, useWorkspace } from '../../../store/context.js';

/** Returns `{ mailCount, printCount }` or `{ error }` for a `createMailing` payload, from the local records. It is null at first. */
export function useRecipientCounts(selection) {
  const workspace = useWorkspace();
  const residents = useRecordMap('residents');
  const selectionText = JSON.stringify(selection);
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    const settleCounts = fields =>
      isCurrent && setOutcome({ selectionText, ...fields });
    workspace
      .previewOperation(context =>
        listRecipients(context, JSON.parse(selectionText)),
      )
      .then(
        recipients => {
          const mailCount = recipients.filter(({ email }) => email).length;
          settleCounts({
            mailCount,
            printCount: recipients.length - mailCount,
          });
        },
        error => settleCounts({ error }),
      );
    return () => {
      isCurrent = false;
    };
  }, [workspace, selectionText, residents]);
  return outcome?.selectionText === selectionText ? outcome : null;
}
