import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button.js';
import ReviewSheet from './ReviewSheet.js';

/** Reviews the missed and incomplete runs among the board's `items`. A flag needs a note of its own. */
export default function ReviewAllButton({ items }) {
  const { t } = useTranslation();
  const [chosenRuns, setChosenRuns] = useState(null);
  const runs = items.filter(({ flagged }) => !flagged);
  return (
    <>
      {runs.length > 0 && (
        <Button
          variant="pill"
          tone="green"
          icon="checkmark-done"
          label={t('patrol.review.all')}
          onPress={() => setChosenRuns(runs)}
        />
      )}
      {chosenRuns && (
        <ReviewSheet runs={chosenRuns} onClose={() => setChosenRuns(null)} />
      )}
    </>
  );
}
