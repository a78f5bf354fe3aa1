import { runQuery } from '@estatecrew/domain/core/query.js';
import { logEntries } from '@estatecrew/domain/logbook/entities.js';
import { t } from 'i18next';
import { useAction } from '../../../hooks/forms/useAction.js';
import {
  usePlatform,
  useProject,
  useWorkspace,
} from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import {
  createPrintablePage,
  html,
  renderTable,
} from '../../../utils/printablePage.js';
import { joinParts } from '../../../utils/text.js';
import {
  describeEntry,
  formatAddressees,
  formatEntryStatus,
  formatEvent,
} from '../utils/entryText.js';

const MAX_ENTRY_COUNT = 2000;
const COLUMN_NAMES = ['createdAt', 'kind', 'text', 'status'];
const STYLE = `
  table { table-layout: fixed; }
  th:nth-child(1) { width: 22%; }
  th:nth-child(2), th:nth-child(4) { width: 10%; }
  td div, td small { display: block; white-space: pre-line; }
`;

/** Fetches the newest matches, more than MAX_ENTRY_COUNT if there are that many. Resolves to null offline. */
const fetchEntries = (api, parameters) =>
  api.getPages(logEntries.path, parameters, MAX_ENTRY_COUNT + 1).then(
    ({ data }) => data,
    error => (error.code === 'offline' ? null : Promise.reject(error)),
  );

function renderCells(entry, timeZone, now) {
  const { title, details } = describeEntry(entry);
  const formatTime = instant => formatDateTime(instant, timeZone);
  const dueText =
    entry.dueAt && t('logbook.due', { time: formatTime(entry.dueAt) });
  const text = joinParts(title, details, dueText, formatAddressees(entry));
  const eventLines = entry.events.map(event =>
    joinParts(formatEvent(entry, event), event.actorName, formatTime(event.at)),
  );
  return [
    html`${formatTime(entry.createdAt)}<small>${entry.authorName}</small>`,
    t(`logbook.kinds.${entry.kind}`),
    [
      html`<div>${text}</div>`,
      eventLines.map(line => html`<small>${line}</small>`),
    ],
    formatEntryStatus(entry, now),
  ];
}

/** Returns `printLogbook({ parameters, localEntries, subtitle })`, which prints the list with its older pages. */
export function usePrintLogbook() {
  const { documentPrinter } = usePlatform();
  const { api, getNow } = useWorkspace();
  const project = useProject();
  return useAction(async ({ parameters, localEntries, subtitle }) => {
    const fetched = await fetchEntries(api, parameters);
    const entries = runQuery(
      new Map(
        [...(fetched ?? []), ...localEntries].map(entry => [entry.id, entry]),
      ).values(),
      { sort: ['createdAt', 'id'] },
    );
    await documentPrinter.printDocument(
      createPrintablePage({
        title: t('screens.Logbook'),
        subtitle: joinParts(
          subtitle,
          !fetched && t('logbook.printedOffline'),
          entries.length > MAX_ENTRY_COUNT &&
            t('logbook.printedNewest', { max: MAX_ENTRY_COUNT }),
        ),
        project,
        style: STYLE,
        body: renderTable(
          COLUMN_NAMES.map(name => ({ label: t(`logbook.columns.${name}`) })),
          entries
            .slice(-MAX_ENTRY_COUNT)
            .map(entry => renderCells(entry, project.timeZone, getNow())),
        ),
      }),
    );
  });
}
