import { acknowledgeLog } from '@estatecrew/domain/logbook/acknowledgements.js';
import {
  getLastSerial,
  listBriefingEntries,
} from '@estatecrew/domain/logbook/briefing.js';
import {
  canUseLogbook,
  isAddressed,
} from '@estatecrew/domain/logbook/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMember, useWorkspace } from '../../../store/context.js';
import { useBriefingSources } from '../hooks/useBriefingSources.js';
import BriefingRow from './BriefingRow.js';
import LogbookLink from './LogbookLink.js';

const COLLAPSED_ROW_COUNT = 3;
const PAGE_SIZE = 30;

/** What the member has to acknowledge. Addressed notes are never collapsed. */
export default function BriefingCard() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const member = useMember();
  const now = useNow();
  const entries = listBriefingEntries(useBriefingSources(), member, now);
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const acknowledgeEntries = useAction(async () => {
    await workspace.dispatch(acknowledgeLog, {
      payload: { lastSerial: getLastSerial(entries) },
    });
    setRowCount(COLLAPSED_ROW_COUNT);
  });
  if (entries.length === 0) {
    return null;
  }
  const shown = entries.slice(0, entries.filter(isAddressed).length + rowCount);
  const countText = t('logbook.entryCount', { count: entries.length });
  return (
    <Card
      role="group"
      aria-label={t('logbook.briefing')}
      title={t('logbook.briefing')}
      accessory={
        canUseLogbook(member) ? (
          <LogbookLink label={countText} params={{ tab: 'all' }} />
        ) : (
          <AppText variant="detail">{countText}</AppText>
        )
      }
    >
      {shown.map(entry => (
        <BriefingRow key={entry.id} entry={entry} now={now} />
      ))}
      {shown.length < entries.length && (
        <Button
          variant="link"
          label={t('logbook.showMore', {
            remainder: entries.length - shown.length,
          })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      <Button
        variant="pill"
        icon="checkmark"
        label={t('logbook.acknowledge')}
        onPress={acknowledgeEntries}
      />
    </Card>
  );
}
