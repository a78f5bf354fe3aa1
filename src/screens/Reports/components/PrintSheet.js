import { REPORTS } from '@estatecrew/domain/reports/catalog.js';
import {
  getCalendarPeriod,
  isSamePeriod,
} from '@estatecrew/domain/reports/periods.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';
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
import { formatPeriod } from '../utils/reportText.js';
import { fetchReports } from '../hooks/useReports.js';

const MONTH_OFFSETS = [0, -1, -2, -3];

/** Prints all sections for the screen's `period`, or for one of the latest months. */
export default function PrintSheet({ period, onClose }) {
  const { t } = useTranslation();
  const { documentPrinter } = usePlatform();
  const { api } = useWorkspace();
  const store = useStoreApi();
  const project = useProject();
  const today = useToday();
  const months = MONTH_OFFSETS.map(offset =>
    getCalendarPeriod(today, { unit: 'month', offset }),
  );
  const monthIndex = months.findIndex(month => isSamePeriod(month, period));
  const periods = monthIndex < 0 ? [period, ...months] : months;
  const form = useForm({
    initialValues: { periodIndex: Math.max(0, monthIndex) },
    async onSubmit({ periodIndex }) {
      const reports = await fetchReports(
        api,
        Object.keys(REPORTS),
        periods[periodIndex],
      );
      await store.getState().workspace.loadEntities();
      const { records } = store.getState();
      await documentPrinter.printDocument(
        createReportPage({ project, reports, records }),
      );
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
      <ChipField
        form={form}
        name="periodIndex"
        label={t('reports.period')}
        options={periods.map((option, index) => ({
          value: index,
          label: formatPeriod(option),
        }))}
      />
    </FormSheet>
  );
}
