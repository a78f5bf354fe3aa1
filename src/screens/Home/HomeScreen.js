import { findCurrentDuty } from '@estatecrew/domain/shifts/calendar.js';
import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen.js';
import { useContributions } from '../../hooks/useContributions.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useNow } from '../../hooks/useNow.js';
import { useShiftCalendar } from '../../hooks/useShiftCalendar.js';
import { useMember, useProject, useRecord } from '../../store/context.js';
import { formatTime, formatWeekdayDate } from '../../utils/dates.js';
import { openScreen } from '../../utils/navigate.js';
import { formatRoles } from '../../utils/roleNames.js';
import { joinParts } from '../../utils/text.js';
import HomeContent from './components/HomeContent.js';

/** The name and end of the member's shift at `now`, or null. */
function useShiftText(now) {
  const { t } = useTranslation();
  const calendar = useShiftCalendar();
  const duty = findCurrentDuty(calendar, useMember().id, now);
  const shift = useRecord('shifts', duty?.shiftId);
  return shift
    ? t('desk.home.shift', {
        name: shift.name,
        time: formatTime(duty.endsAt, calendar.timeZone),
      })
    : null;
}

export default function HomeScreen() {
  const { t } = useTranslation();
  const project = useProject();
  const { roles } = useMember();
  const isWide = useIsWide();
  const now = useNow();
  const date = formatWeekdayDate(now, project.timeZone);
  const shiftText = useShiftText(now);
  const [sheet, setSheet] = useState(null);
  const deskActions = useContributions('homeActions').map(action => ({
    icon: action.icon,
    label: t(action.labelKey),
    onPress: () => setSheet(action),
  }));
  const newOrderAction = {
    icon: 'add',
    label: t('screens.NewOrder'),
    onPress: () => openScreen('NewOrder'),
  };
  const headerProps = isWide
    ? {
        title: date,
        subtitle: shiftText,
        actions: [newOrderAction, ...deskActions],
      }
    : {
        title: project.name,
        subtitle: joinParts(formatRoles(roles), shiftText ?? date),
        actions: [
          {
            icon: 'search',
            label: t('common.search'),
            onPress: () => openScreen('Search'),
          },
          newOrderAction,
        ],
      };
  return (
    <Screen overlapsHeader width="table" {...headerProps}>
      <HomeContent />
      {sheet && (
        <Suspense>
          <sheet.Component onClose={() => setSheet(null)} />
        </Suspense>
      )}
    </Screen>
  );
}
