import { isManager } from '@estatecrew/domain/core/roles.js';
import {
  canWriteEntry,
  isEntryOpen,
  isNoteOrIncident,
} from '@estatecrew/domain/logbook/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import ListRow from '../../components/lists/ListRow.js';
import PhotoGrid from '../../components/photos/PhotoGrid.js';
import OrderRow from '../../components/records/orders/OrderRow.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import { useMember, useProject, useRecord } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';
import CloseButtons from './components/CloseButtons.js';
import CorrectionSheet from './components/CorrectionSheet.js';
import EntrySummary from './components/EntrySummary.js';
import ReadersCard from './components/ReadersCard.js';
import { EVENT_APPEARANCE } from './utils/appearance.js';
import {
  formatAuthorship,
  formatCorrections,
  formatEvent,
} from './utils/entryText.js';

const SENTENCE_END_PATTERN = /[.!?](?:\s|$)|[。！？\n]/;

const sliceCodePoints = (text, length) => [...text].slice(0, length).join('');

const openOrderForm = incident =>
  openScreen('NewOrder', {
    sourceLogEntryId: incident.id,
    type: incident.unitId ? 'repair' : 'public-area',
    title: sliceCodePoints(incident.text.split(SENTENCE_END_PATTERN)[0], 60),
    description: sliceCodePoints(
      `${incident.text}\n${formatCorrections(incident)}`.trim(),
      1000,
    ),
    unitId: incident.unitId ?? undefined,
    photoKeys: incident.photoKeys.join() || undefined,
  });

function EventRow({ entry, event }) {
  const order = useRecord('orders', event.orderId);
  return (
    <>
      <ListRow
        {...EVENT_APPEARANCE[event.kind]}
        title={formatEvent(entry, event)}
        hint={formatAuthorship(event, useProject().timeZone)}
      />
      <PhotoGrid photoKeys={event.photoKeys} />
      {order && <OrderRow isFilled order={order} />}
    </>
  );
}

function EntryDetail({ entry }) {
  const { t } = useTranslation();
  const member = useMember();
  const [isCorrecting, setIsCorrecting] = useState(false);
  return (
    <Screen
      title={t(`logbook.kinds.${entry.kind}`)}
      footer={
        entry.kind === 'incident' ? (
          <Button
            grow
            icon="clipboard-outline"
            label={t('logbook.raiseOrder')}
            onPress={() => openOrderForm(entry)}
          />
        ) : (
          isEntryOpen(entry) && <CloseButtons entry={entry} />
        )
      }
    >
      <Card
        actions={
          canWriteEntry(entry, member) &&
          !entry.erasedAt && (
            <Button
              grow
              variant="pill"
              {...EVENT_APPEARANCE.correct}
              label={t('logbook.correct')}
              onPress={() => setIsCorrecting(true)}
            />
          )
        }
      >
        <EntrySummary entry={entry} />
        <PhotoGrid photoKeys={entry.photoKeys} />
      </Card>
      {entry.events.length > 0 && (
        <Card title={t('logbook.followUps')} icon="time">
          {entry.events.map(event => (
            <EventRow key={event.id} entry={entry} event={event} />
          ))}
        </Card>
      )}
      {isManager(member) && isNoteOrIncident(entry) && (
        <ReadersCard entry={entry} />
      )}
      {isCorrecting && (
        <CorrectionSheet entry={entry} onClose={() => setIsCorrecting(false)} />
      )}
    </Screen>
  );
}

export default function LogEntryScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="logEntries"
      id={params.id}
      title={t('screens.LogEntry')}
    >
      {entry => <EntryDetail entry={entry} />}
    </RecordLoader>
  );
}
