import { acknowledgeLog } from '@estatecrew/domain/logbook/acknowledgements.js';
import {
  getLastSerial,
  listBriefingEntries,
} from '@estatecrew/domain/logbook/briefing.js';
import {
  canUseLogbook,
  isNoteOrIncident,
} from '@estatecrew/domain/logbook/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AgendaCard from '../../../components/lists/AgendaCard.js';
import Button from '../../../components/ui/Button.js';
import { GAP } from '../../../constants/theme.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useNow } from '../../../hooks/useNow.js';
import { useMember, useWorkspace } from '../../../store/context.js';
import { openScreen } from '../../../utils/navigate.js';
import { useBriefingSources } from '../hooks/useBriefingSources.js';
import BriefingRow from './BriefingRow.js';

const COLLAPSED_ROW_COUNT = 2;
const PAGE_SIZE = 30;

/** What the member has to acknowledge. Notes and incidents are never collapsed. */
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
  const shown = entries.slice(
    0,
    Math.max(rowCount, entries.filter(isNoteOrIncident).length + 1),
  );
  const link = canUseLogbook(member) && {
    label: t('logbook.entryCount', { count: entries.length }),
    onPress: () => openScreen('Logbook'),
  };
  return (
    <AgendaCard title={t('logbook.briefing')} link={link}>
      <View style={styles.rows}>
        {shown.map(entry => (
          <BriefingRow key={entry.id} entry={entry} now={now} />
        ))}
        {shown.length < entries.length && (
          <Button
            variant="link"
            label={t('logbook.showMore', {
              remainder: entries.length - shown.length,
            })}
            onPress={() => setRowCount(shown.length + PAGE_SIZE)}
            style={styles.moreLink}
          />
        )}
        <Button
          variant="pill"
          icon="checkmark"
          label={t('logbook.acknowledge')}
          onPress={acknowledgeEntries}
        />
      </View>
    </AgendaCard>
  );
}

const styles = StyleSheet.create({
  rows: { gap: GAP },
  moreLink: { marginVertical: -GAP },
});
