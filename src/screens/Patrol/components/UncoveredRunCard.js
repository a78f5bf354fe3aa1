import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/lists/ListRow.js';
import AssignRunSheet from '../../../components/records/patrol/AssignRunSheet.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { useProject } from '../../../store/context.js';
import { formatTime, formatWeekdayDate } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';

export default function UncoveredRunCard({ item: run }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  // The board recycles this card, so the sheet keeps the run that it was opened for.
  const [chosenRun, setChosenRun] = useState(null);
  return (
    <Card>
      <ListRow
        wraps
        icon="walk-outline"
        tone="amber"
        title={t('patrol.uncovered.title', {
          time: formatTime(run.scheduledAt, timeZone),
        })}
        hint={joinParts(
          run.routeName,
          formatWeekdayDate(run.scheduledAt, timeZone),
        )}
        accessory={
          <Button
            variant="pill"
            label={t('patrol.uncovered.action')}
            onPress={() => setChosenRun(run)}
          />
        }
      />
      {chosenRun && (
        <AssignRunSheet runs={[chosenRun]} onClose={() => setChosenRun(null)} />
      )}
    </Card>
  );
}
