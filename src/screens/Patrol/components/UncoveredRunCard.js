import { isOffSick } from '@estatecrew/domain/shifts/cover.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/lists/ListRow.js';
import AssignRunSheet from '../../../components/records/patrol/AssignRunSheet.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { useShiftCalendar } from '../../../hooks/useShiftCalendar.js';
import { formatTime, formatWeekdayDate } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';

export default function UncoveredRunCard({ item: run }) {
  const { t } = useTranslation();
  const calendar = useShiftCalendar();
  const { timeZone, members } = calendar;
  const sickId = run.guardIds.find(id =>
    isOffSick(calendar, id, run.scheduledAt),
  );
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
          sickId &&
            t('patrol.uncovered.sick', { name: members.get(sickId).name }),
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
