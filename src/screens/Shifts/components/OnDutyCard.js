import { listDuties } from '@estatecrew/domain/shifts/calendar.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AgendaCard from '../../../components/lists/AgendaCard.js';
import ListRow from '../../../components/lists/ListRow.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import IconButton from '../../../components/ui/IconButton.js';
import { COLORS } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useShiftCalendar } from '../../../hooks/useShiftCalendar.js';
import { useMember } from '../../../store/context.js';
import { formatTime } from '../../../utils/dates.js';
import { openScreen } from '../../../utils/navigate.js';
import { callPhone } from '../../../utils/phoneCalls.js';
import { formatRoles } from '../../../utils/roleNames.js';
import { joinParts } from '../../../utils/text.js';

const COLLAPSED_ROW_COUNT = 5;

function DutyRow({ calendar, duty }) {
  const { t } = useTranslation();
  const { id, name, roles, phone } = calendar.members.get(duty.memberId);
  const canCall = useMember().id !== id && Boolean(phone);
  return (
    <ListRow
      title={name}
      hint={joinParts(
        formatRoles(roles),
        t('duty.until', { time: formatTime(duty.endsAt, calendar.timeZone) }),
      )}
      accessory={
        canCall && (
          <IconButton
            variant="outlined"
            icon="call-outline"
            color={COLORS.action}
            label={t('duty.call', { name })}
            onPress={() => callPhone(phone)}
          />
        )
      }
    />
  );
}

/** Who is on a shift now. A project without a rota has no such card. */
export default function OnDutyCard() {
  const { t } = useTranslation();
  const calendar = useShiftCalendar();
  const duties = listDuties(calendar, useNow());
  const hasRota = useRecords('rotas', { filter: { endDate: null } }).length > 0;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!hasRota && duties.length === 0) {
    return null;
  }
  const shownDuties = isExpanded
    ? duties
    : duties.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <AgendaCard
      title={t('duty.title')}
      link={{ label: t('screens.Rota'), onPress: () => openScreen('Rota') }}
    >
      {shownDuties.map(duty => (
        <DutyRow key={duty.memberId} calendar={calendar} duty={duty} />
      ))}
      {duties.length === 0 && (
        <AppText variant="detail">{t('duty.nobody')}</AppText>
      )}
      {shownDuties.length < duties.length && (
        <Button
          variant="link"
          label={t('common.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </AgendaCard>
  );
}
