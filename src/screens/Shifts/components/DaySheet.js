import {
  findReplacement,
  listDayDuties,
} from '@estatecrew/domain/shifts/calendar.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';
import SelectField from '../../../components/forms/SelectField.js';
import ListRow from '../../../components/lists/ListRow.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import Button from '../../../components/ui/Button.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useAssigneeOptions } from '../../../hooks/forms/useAssigneeOptions.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { formatList, joinParts } from '../../../utils/text.js';
import { useDayChange } from '../hooks/useDayChange.js';
import { formatDay, listCurrentShifts } from '../utils/shiftText.js';

const ABSENCES = ['dayOff', 'sick'];
const MAX_CHIP_COUNT = 8;

const toPayload = ({ choice, isAdditional, coverMemberId }) =>
  ABSENCES.includes(choice)
    ? { shiftId: null, isSick: choice === 'sick', coverMemberId }
    : { shiftId: choice, isAdditional };

function OverrideRow({ calendar, override, covers, onUndo }) {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const { id, shiftId, isSick, coveredMemberIds } = override;
  const cover = covers.find(({ absenceId }) => absenceId === id);
  const absence = isSick ? t('rota.sick') : t('rota.dayOff');
  return (
    <ListRow
      isFilled
      wraps
      title={calendar.shifts.get(shiftId)?.name ?? absence}
      hint={
        (cover &&
          t('rota.cover.coveredBy', { name: getMemberName(cover.memberId) })) ||
        (coveredMemberIds[0] &&
          t('rota.cover.covering', {
            name: getMemberName(coveredMemberIds[0]),
          })) ||
        t('rota.changed')
      }
      accessory={
        <Button
          variant="pill"
          icon="arrow-undo-outline"
          label={t('rota.undo')}
          onPress={() => onUndo(override)}
        />
      }
    />
  );
}

/** Offers the colleagues who share a role with `member`, and the managers, unless they are absent too. */
function CoverField({ form, calendar, member, date, change }) {
  const { t } = useTranslation();
  const { duties, runs, tasks } = change;
  const options = useAssigneeOptions({
    roles: [...member.roles, 'manager'],
    preferredRole: member.roles[0],
    dutyAt: duties[0]?.startsAt,
  }).filter(
    ({ value }) =>
      value !== member.id &&
      findReplacement(calendar, value, date)?.shiftId !== null,
  );
  const work = [
    ...duties.map(({ shiftId }) => calendar.shifts.get(shiftId).name),
    runs.length > 0 && t('patrol.count', { count: runs.length }),
    tasks.length > 0 && t('rota.cover.checkCount', { count: tasks.length }),
  ].filter(Boolean);
  const fieldProps = {
    form,
    name: 'coverMemberId',
    label: t('rota.cover.label'),
    hint: t('rota.cover.hint', { work: formatList(work) }),
  };
  if (work.length === 0) {
    return null;
  }
  return options.length > MAX_CHIP_COUNT ? (
    <SelectField {...fieldProps} isOptional options={options} />
  ) : (
    <ChipField
      {...fieldProps}
      options={[...options, { value: null, label: t('rota.cover.nobody') }]}
    />
  );
}

/** Changes one `date` of `member`: another shift, a second one, or an absence with its cover. */
export default function DaySheet({ calendar, member, date, onClose }) {
  const { t } = useTranslation();
  const change = useDayChange(calendar, member.id, date);
  const shiftIds = listDayDuties(calendar, member.id, date).map(
    ({ shiftId }) => shiftId,
  );
  const shiftNames = formatList(
    shiftIds.map(id => calendar.shifts.get(id).name),
  );
  const replacement = findReplacement(calendar, member.id, date);
  const currentAbsence =
    replacement &&
    shiftIds.length === 0 &&
    ABSENCES[Number(replacement.isSick)];
  const form = useForm({
    initialValues: {
      choice: currentAbsence || null,
      isAdditional: false,
      coverMemberId: change.covers[0]?.memberId ?? null,
    },
    toPayload,
    onSubmit: fields => change.saveOverride(fields).then(onClose),
  });
  const undoOverride = useAction(override =>
    change.undoOverride(override).then(onClose),
  );
  const { choice } = form.values;
  const isAbsence = ABSENCES.includes(choice);
  return (
    <FormSheet
      title={member.name}
      subtitle={joinParts(formatDay(date), shiftNames)}
      form={form}
      canSubmit={form.isDirty}
      onClose={onClose}
    >
      {change.overrides.map(override => (
        <OverrideRow
          key={override.id}
          calendar={calendar}
          override={override}
          covers={change.covers}
          onUndo={undoOverride}
        />
      ))}
      <ChipField
        form={form}
        name="choice"
        label={t('rota.changeTo')}
        options={[
          { value: 'dayOff', label: t('rota.dayOff') },
          { value: 'sick', label: t('rota.sick') },
          ...listCurrentShifts(calendar)
            .filter(({ id }) => !shiftIds.includes(id))
            .map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      {isAbsence && (
        <CoverField {...{ form, calendar, member, date, change }} />
      )}
      {choice && !isAbsence && shiftIds.length > 0 && (
        <ChipField
          form={form}
          name="isAdditional"
          label={t('rota.mode.label')}
          options={[
            {
              value: false,
              label: t('rota.mode.replace', { name: shiftNames }),
            },
            { value: true, label: t('rota.mode.add') },
          ]}
        />
      )}
    </FormSheet>
  );
}
