import { listBriefingEntries } from '@estatecrew/domain/logbook/briefing.js';
import { isGuardOrClerk } from '@estatecrew/domain/logbook/rules.js';
import {
  findCurrentDuty,
  isOffDuty,
} from '@estatecrew/domain/shifts/calendar.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListRow from '../../components/lists/ListRow.js';
import ListScreen from '../../components/lists/ListScreen.js';
import Badge from '../../components/ui/Badge.js';
import Card from '../../components/ui/Card.js';
import InfoRow from '../../components/ui/InfoRow.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useNow } from '../../hooks/useNow.js';
import { formatDateTime } from '../../utils/dates.js';
import { openScreen } from '../../utils/navigate.js';
import { formatRoles } from '../../utils/roleNames.js';
import { joinParts } from '../../utils/text.js';
import { useBriefingSources } from './hooks/useBriefingSources.js';

/** Guards, clerks and the addressees of notes, with those on duty first. */
function useReaders() {
  const { t } = useTranslation();
  const sources = useBriefingSources();
  const now = useNow();
  return useMemo(() => {
    const { calendar, acknowledgements, entries } = sources;
    return [...calendar.members.values()]
      .filter(({ status }) => status === 'active' && entries.length > 0)
      .map(member => {
        const duty = findCurrentDuty(calendar, member.id, now);
        const isOff = isOffDuty(calendar, member.id, now);
        const acknowledgedAt = acknowledgements.find(
          ({ memberId }) => memberId === member.id,
        )?.createdAt;
        return {
          ...member,
          isOff,
          acknowledgedAt,
          acknowledgedText:
            acknowledgedAt && formatDateTime(acknowledgedAt, calendar.timeZone),
          dutyText: isOff
            ? t('rota.off')
            : calendar.shifts.get(duty?.shiftId)?.name,
          unreadCount: listBriefingEntries(sources, member, now).length,
        };
      })
      .filter(
        reader =>
          isGuardOrClerk(reader) ||
          reader.acknowledgedAt ||
          reader.unreadCount > 0,
      )
      .sort((first, second) => first.isOff - second.isOff);
  }, [t, sources, now]);
}

function ReaderBadge({ reader: { unreadCount, isOff } }) {
  const { t } = useTranslation();
  return unreadCount > 0 ? (
    <Badge
      tone={isOff ? 'grey' : 'amber'}
      label={t('logbook.readers.unread', { unreadCount })}
    />
  ) : (
    <Badge tone="green" label={t('logbook.readers.current')} />
  );
}

function ReaderCard({ reader }) {
  const { t } = useTranslation();
  return (
    <Card onPress={() => openScreen('LogReader', { id: reader.id })}>
      <ListRow
        wraps
        title={reader.name}
        hint={joinParts(formatRoles(reader.roles), reader.dutyText)}
        accessory={<ReaderBadge reader={reader} />}
      />
      <InfoRow
        icon="checkmark-done-outline"
        text={
          reader.acknowledgedText &&
          joinParts(
            t('logbook.readers.acknowledgedAt'),
            reader.acknowledgedText,
          )
        }
      />
    </Card>
  );
}

const renderReader = ({ item }) => <ReaderCard reader={item} />;

const COLUMNS = [
  {
    name: 'name',
    width: 180,
    grow: 3,
    priority: 3,
    getText: ({ name }) => name,
    getHint: ({ roles }) => formatRoles(roles),
  },
  { name: 'duty', width: 120, grow: 1, getText: ({ dutyText }) => dutyText },
  {
    name: 'acknowledgedAt',
    width: 190,
    grow: 1,
    priority: 1,
    getText: ({ acknowledgedText }) => acknowledgedText,
    getSortValue: ({ acknowledgedAt }) => acknowledgedAt,
  },
  {
    name: 'status',
    width: 130,
    priority: 2,
    getSortValue: ({ unreadCount }) => unreadCount,
    render: reader => <ReaderBadge reader={reader} />,
  },
];

export default function LogReadersScreen() {
  const { t } = useTranslation();
  const columns = useMemo(
    () =>
      COLUMNS.map(column => ({
        ...column,
        label: t(`logbook.readers.${column.name}`),
      })),
    [t],
  );
  return (
    <ListScreen
      title={t('screens.LogReaders')}
      list={useListState({})}
      data={useReaders()}
      renderItem={renderReader}
      table={{ label: t('screens.LogReaders'), columns }}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('logbook.readers.empty')}
          hint={t('logbook.readers.emptyHint')}
        />
      }
    />
  );
}
