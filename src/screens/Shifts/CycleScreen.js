import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { addDays, getLatest } from '@estatecrew/domain/core/time.js';
import { getWeekday } from '@estatecrew/domain/patrol/rules.js';
import {
  getCycleShiftId,
  MAX_CYCLE_DAY_COUNT,
} from '@estatecrew/domain/shifts/calendar.js';
import { createRota, endRota } from '@estatecrew/domain/shifts/rotaCommands.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipField from '../../components/forms/ChipField.js';
import DateField from '../../components/forms/DateField.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import TextField from '../../components/forms/TextField.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import ConfirmSheet from '../../components/sheets/ConfirmSheet.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import { useCommandForm } from '../../hooks/forms/useCommandForm.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useShiftCalendar } from '../../hooks/useShiftCalendar.js';
import { useToday } from '../../hooks/useToday.js';
import { useWorkspace } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import { goBack } from '../../utils/navigate.js';
import CycleDaysField from './components/CycleDaysField.js';
import { listCurrentShifts } from './utils/shiftText.js';

const PATTERNS = {
  mondayToFriday: {
    dayCount: 7,
    isWorkday: (index, startDate) => getWeekday(addDays(startDate, index)) <= 5,
  },
  fourOnTwoOff: { dayCount: 6, isWorkday: index => index < 4 },
};

function parseDayCount(text) {
  const dayCount = Number(text.normalize('NFKC'));
  return Number.isInteger(dayCount) &&
    dayCount > 0 &&
    dayCount <= MAX_CYCLE_DAY_COUNT
    ? dayCount
    : 0;
}

/** The cycle that the form's values give. It is empty while `dayCount` is invalid. */
function listShiftIds(
  { pattern, shiftId, startDate, dayCount, shiftIds },
  today,
) {
  const preset = PATTERNS[pattern];
  return preset
    ? Array.from({ length: preset.dayCount }, (_value, index) =>
        preset.isWorkday(index, startDate ?? today) ? shiftId : null,
      )
    : Array.from(
        { length: parseDayCount(dayCount) },
        (_value, index) => shiftIds[index] ?? null,
      );
}

/** A running `rota` is rotated to start today, so that saving it changes no past date. */
function toValues(rota, today, defaultShiftId) {
  const startDate = getLatest(rota?.startDate, today);
  const shiftIds =
    rota?.shiftIds.map((_shiftId, index) =>
      getCycleShiftId(rota, addDays(startDate, index)),
    ) ?? [];
  return {
    pattern: rota ? 'custom' : 'mondayToFriday',
    shiftId: shiftIds.find(Boolean) ?? defaultShiftId ?? null,
    dayCount: String(shiftIds.length || 7),
    startDate,
    shiftIds,
  };
}

function CycleForm({ member }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const today = useToday();
  const calendar = useShiftCalendar();
  const shifts = listCurrentShifts(calendar);
  const [rota] = useRecords('rotas', {
    filter: { memberId: member.id, endDate: null },
  });
  const [endedRota, setEndedRota] = useState(null);
  const form = useCommandForm(createRota, {
    draftKey: `rota:${member.id}`,
    initialValues: toValues(rota, today, shifts[0]?.id),
    toPayload(values) {
      const shiftIds = listShiftIds(values, today);
      if (shiftIds.length === 0) {
        throw createFieldError(
          'cycle_length_invalid',
          'dayCount',
          `dayCount ${values.dayCount} is not an integer from 1 to ${MAX_CYCLE_DAY_COUNT}`,
        );
      }
      return { memberId: member.id, startDate: values.startDate, shiftIds };
    },
    onDone() {
      showToast(t('rota.cycle.saved'));
      goBack();
    },
  });
  const { pattern, shiftId, startDate } = form.values;
  const shiftIds = listShiftIds(form.values, today);

  function toggleDay(index) {
    const toggled = [...shiftIds];
    toggled[index] = shiftIds[index] === shiftId ? null : shiftId;
    form.setValue('shiftIds', toggled);
    form.setValue('dayCount', String(toggled.length));
    form.setValue('pattern', 'custom');
  }

  return (
    <RecordFormScreen
      title={t('screens.RotaCycle')}
      subtitle={member.name}
      form={form}
    >
      <Card>
        <ChipField
          form={form}
          name="pattern"
          label={t('rota.cycle.pattern')}
          options={[...Object.keys(PATTERNS), 'custom'].map(value => ({
            value,
            label: t(`rota.cycle.patterns.${value}`),
          }))}
        />
        {pattern === 'custom' && (
          <TextField
            form={form}
            name="dayCount"
            label={t('rota.cycle.dayCount')}
            hint={t('errors.cycle_length_invalid')}
            keyboardType="number-pad"
          />
        )}
        <DateField
          form={form}
          name="startDate"
          label={t('rota.cycle.startDate')}
          hint={t('rota.cycle.startHint')}
        />
        <ChipField
          form={form}
          name="shiftId"
          label={t('rota.cycle.shift')}
          options={shifts.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <CycleDaysField
          {...{ calendar, startDate, shiftIds }}
          error={form.getError('shiftIds')}
          onToggle={toggleDay}
        />
      </Card>
      {rota && (
        <Button
          variant="link"
          label={t('commands.endRota')}
          onPress={() => setEndedRota(rota)}
        />
      )}
      {endedRota && (
        <ConfirmSheet
          isDestructive
          title={t('commands.endRota')}
          message={t('rota.cycle.endHint')}
          confirmLabel={t('commands.endRota')}
          onConfirm={() =>
            workspace
              .dispatch(endRota, {
                recordId: endedRota.id,
                payload: { endDate: today },
              })
              .then(goBack)
          }
          onClose={() => setEndedRota(null)}
        />
      )}
    </RecordFormScreen>
  );
}

/** Edits the repeating cycle of the member `id`. */
export default function CycleScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="members"
      id={params.id}
      title={t('screens.RotaCycle')}
    >
      {member => <CycleForm member={member} />}
    </RecordLoader>
  );
}
