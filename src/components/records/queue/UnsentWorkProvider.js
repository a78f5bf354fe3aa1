import { useMemo } from 'react';
import { UnsentWorkContext } from '../../layout/Screen.js';
import FailureActions from './FailureActions.js';
import QueueGroupCard from './QueueGroupCard.js';
import { useRemedy } from './useRemedy.js';
import { useUnsentWork } from './useUnsentWork.js';

const MAIN_REMEDIES = ['reapply', 'postAsNote'];

function UnsentWorkCard({ group, mayUseFooter }) {
  const isMainAction = MAIN_REMEDIES.includes(useRemedy(group));
  return (
    <QueueGroupCard
      isOnRecord
      group={group}
      hasActions={!(mayUseFooter && isMainAction)}
    />
  );
}

function UnsentWorkFooter({ group, children }) {
  const remedy = useRemedy(group);
  return MAIN_REMEDIES.includes(remedy) ? (
    <FailureActions isMainAction causes={group.causes} remedy={remedy} />
  ) : (
    children
  );
}

/**
 * Makes the Screen in `children` show the user's failed work on the record `recordId`.
 * Unless that screen is a form, Reapply or Post as a note replaces its footer.
 */
export default function UnsentWorkProvider({ recordId, children }) {
  const groups = useUnsentWork(recordId);
  const unsentWork = useMemo(
    () =>
      groups.length > 0
        ? {
            renderCards: mayUseFooter =>
              groups.map((group, index) => (
                <UnsentWorkCard
                  key={group.id}
                  group={group}
                  mayUseFooter={mayUseFooter && index === 0}
                />
              )),
            renderFooter: footer => (
              <UnsentWorkFooter group={groups[0]}>{footer}</UnsentWorkFooter>
            ),
          }
        : null,
    [groups],
  );
  return <UnsentWorkContext value={unsentWork}>{children}</UnsentWorkContext>;
}
