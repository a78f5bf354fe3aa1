import {
  addDays,
  getDayEnd,
  getDayStart,
  getLatest,
  toLocalDate,
} from '@estatecrew/domain/core/time.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/forms/Field.js';
import FieldRow from '../../../components/forms/FieldRow.js';
import TextField from '../../../components/forms/TextField.js';
import { formatVisit } from '../../../components/records/orders/orderText.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import Note from '../../../components/ui/Note.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProject } from '../../../store/context.js';
import { formatTime } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';
import { useOrderEventForm } from '../hooks/useOrderEventForm.js';
import DeadlinePreview from './DeadlinePreview.js';
import {
  DayField,
  HALF_HOURS,
  TimeField,
  toFormInstant,
} from './LocalTimeFields.js';

const DEFAULT_HALF_HOUR_COUNT = 4;

/** The assignee's other visits on `date`, with a warning for each that overlaps `visit`. */
function OtherVisits({ order, date, visit }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const getMemberName = useMemberName();
  const others = useRecords('orders', {
    filter: {
      id: { ne: order.id },
      assigneeId: order.assigneeId,
      visitFrom: { lt: getDayEnd(date, timeZone) },
      visitTo: { gt: getDayStart(date, timeZone) },
    },
    sort: ['visitFrom', 'id'],
  });
  return (
    <Field
      label={t('orders.otherVisits', { name: getMemberName(order.assigneeId) })}
      hint={others.length === 0 && t('common.none')}
    >
      {others.map(other => {
        const text = joinParts(
          formatVisit(other, timeZone, visit.visitFrom),
          other.title,
          other.locationText,
        );
        return other.visitFrom < visit.visitTo &&
          other.visitTo > visit.visitFrom ? (
          <Note
            key={other.id}
            role="alert"
            text={t('orders.overlap', { text })}
          />
        ) : (
          <InfoRow key={other.id} icon="calendar-outline" text={text} />
        );
      })}
    </Field>
  );
}

const getInitialWindow = ({ visitFrom, visitTo }, today, timeZone) =>
  visitFrom
    ? {
        date: getLatest(today, toLocalDate(visitFrom, timeZone)),
        visitFrom: formatTime(visitFrom, timeZone),
        visitTo: formatTime(visitTo, timeZone),
      }
    : { date: addDays(today, 1), visitFrom: '10:00', visitTo: '12:00' };

export default function VisitSheet({ order, ...sheetProps }) {
  const { t } = useTranslation();
  const project = useProject();
  const today = useToday();
  const toFields = values => ({
    visitFrom: toFormInstant(values, values.visitFrom, project),
    visitTo: toFormInstant(values, values.visitTo, project),
    text: values.text,
  });
  const form = useOrderEventForm(order, 'schedule', {
    initialValues: {
      ...getInitialWindow(order, today, project.timeZone),
      text: '',
    },
    toFields,
  });
  const { date } = form.values;
  const visit = date >= today && toFields(form.values);

  function setStartTime(name, time) {
    form.setValue(name, time);
    form.setValue(
      'visitTo',
      HALF_HOURS[HALF_HOURS.indexOf(time) + DEFAULT_HALF_HOUR_COUNT] ?? '23:59',
    );
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t('orders.submitLabels.schedule')}
    >
      <DayField form={form} label={t('orders.fields.visitDate')} />
      <FieldRow>
        <TimeField
          form={{ ...form, setValue: setStartTime }}
          name="visitFrom"
          label={t('orders.fields.visitFrom')}
        />
        <TimeField
          form={form}
          name="visitTo"
          label={t('orders.fields.visitTo')}
        />
      </FieldRow>
      {visit && order.assigneeId && (
        <OtherVisits order={order} date={date} visit={visit} />
      )}
      {visit && (
        <DeadlinePreview order={order} event={{ kind: 'schedule', ...visit }} />
      )}
      <TextField
        form={form}
        name="text"
        isOptional
        label={t('orders.textLabels.note')}
      />
    </FormSheet>
  );
}
