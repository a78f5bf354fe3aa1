import {
  getCalendarPeriod,
  isSamePeriod,
} from '@estatecrew/domain/reports/periods.js';
import { useTranslation } from 'react-i18next';
import { formatPeriod } from '../../../components/periods/periodText.js';
import ChipField from '../../../components/forms/ChipField.js';
import DraftNote from '../../../components/forms/DraftNote.js';
import TextField from '../../../components/forms/TextField.js';
import CheckboxRow from '../../../components/forms/CheckboxRow.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useToday } from '../../../hooks/useToday.js';
import {
  usePlatform,
  useProject,
  useStoreApi,
  useWorkspace,
} from '../../../store/context.js';
import { createReportPage } from '../utils/printedReport.js';
import { listReportNames, SECTION_NAMES } from '../utils/sections.js';
import { fetchReports } from '../hooks/useReports.js';

const MONTH_OFFSETS = [0, -1, -2, -3];

const getPeriodKey = ({ from, to }) => `${from}/${to}`;

/** Prints all sections for the screen's `period`, or for one of the latest months. It calls `onPrinted(comment)`. */
export default function PrintSheet({
  period,
  initialComment,
  onPrinted,
  onClose,
}) {
  const { t } = useTranslation();
  const { documentPrinter } = usePlatform();
  const { api } = useWorkspace();
  const store = useStoreApi();
  const project = useProject();
  const today = useToday();
  const months = MONTH_OFFSETS.map(offset =>
    getCalendarPeriod(today, { unit: 'month', offset }),
  );
  const periods = months.some(month => isSamePeriod(month, period))
    ? months
    : [period, ...months];
  const form = useForm({
    draftKey: 'reportComment',
    initialValues: { comment: initialComment, showsNames: false },
    prefill: { periodKey: getPeriodKey(period) },
    hasChanges: ({ comment }) => comment !== initialComment,
    async onSubmit({ periodKey, comment, showsNames }) {
      const [from, to] = periodKey.split('/');
      const reports = await fetchReports(
        api,
        SECTION_NAMES.flatMap(listReportNames),
        { from, to, include: 'previous' },
      );
      await store.getState().workspace.loadEntities();
      const { records } = store.getState();
      await documentPrinter.printDocument(
        createReportPage({
          project,
          reports,
          records,
          showsNames,
          comment: comment.trim(),
        }),
      );
      onPrinted(comment);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('reports.print.action')}
      subtitle={t('reports.print.hint')}
      submitLabel={t('reports.print.submit')}
      form={form}
      onClose={onClose}
    >
      <DraftNote form={form} />
      <ChipField
        form={form}
        name="periodKey"
        label={t('reports.period')}
        options={periods.map(option => ({
          value: getPeriodKey(option),
          label: formatPeriod(option),
        }))}
      />
      <TextField
        multiline
        isOptional
        form={form}
        name="comment"
        label={t('reports.print.comment')}
      />
      <CheckboxRow
        label={t('reports.print.names')}
        hint={t('reports.print.namesHint')}
        isChecked={form.values.showsNames}
        onPress={() => form.setValue('showsNames', !form.values.showsNames)}
      />
    </FormSheet>
  );
}
