import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/forms/useAction.js';
import { usePlatform, useProject } from '../../../store/context.js';
import {
  createPrintablePage,
  html,
  renderTable,
} from '../../../utils/printablePage.js';
import { formatRoles } from '../../../utils/roleNames.js';
import { formatDay, formatShiftTimes } from '../utils/shiftText.js';

const STYLE = `
  @page { size: landscape; }
  table { table-layout: fixed; }
  th:first-child { width: 18%; }
  td b, td small { display: block; }
`;

/** Returns `printRota({ rows, dates, subtitle })`. The page hangs on a wall, so sickness prints as a day off. */
export function usePrintRota() {
  const { t } = useTranslation();
  const { documentPrinter } = usePlatform();
  const project = useProject();
  const renderEntry = entry =>
    entry.startTime
      ? html`<b>${entry.name}</b><small>${formatShiftTimes(entry)}</small>`
      : t('rota.off');
  return useAction(({ rows, dates, subtitle }) =>
    documentPrinter.printDocument(
      createPrintablePage({
        title: t('screens.Rota'),
        subtitle,
        project,
        style: STYLE,
        body: renderTable(
          [t('screens.Staff'), ...dates.map(formatDay)].map(label => ({
            label,
          })),
          rows.map(({ member, cells }) => [
            html`<b>${member.name}</b
              ><small>${formatRoles(member.roles)}</small>`,
            ...cells.map(({ entries }) => entries.map(renderEntry)),
          ]),
        ),
      }),
    ),
  );
}
