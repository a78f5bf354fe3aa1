import {
  findAnswer,
  listFailedItems,
} from '@estatecrew/domain/checks/answers.js';
import { findItemOrder } from '@estatecrew/domain/checks/itemOrders.js';
import { sortInWalkingOrder } from '@estatecrew/domain/checks/rounds/progress.js';
import { t } from 'i18next';
import {
  formatPassRate,
  formatPlace,
  listAnswerLines,
} from '../../../components/records/checks/checkText.js';
import { COLORS } from '../../../constants/theme.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import {
  usePlatform,
  useProject,
  useWorkspace,
} from '../../../store/context.js';
import { formatDateRange, formatDateTime } from '../../../utils/dates.js';
import {
  createPrintablePage,
  html,
  renderFacts,
  renderSignatures,
  renderTable,
} from '../../../utils/printablePage.js';
import { joinParts } from '../../../utils/text.js';

const COLUMN_NAMES = ['device', 'place', 'result', 'findings', 'checkedBy'];
const STYLE = `
  table { table-layout: fixed; }
  th:nth-child(3) { width: 13%; }
  td { font-size: 12px; overflow-wrap: break-word; }
  .fail { color: ${COLORS.danger}; font-weight: 700; }
  footer { flex-wrap: wrap; row-gap: 13mm; }
  footer div { min-width: 45mm; }
`;

const renderLines = lines =>
  lines.filter(Boolean).map(line => html`<div>${line}</div>`);

function formatResult({ doneAt, failCount, obstacle }) {
  if (doneAt) {
    return failCount > 0 ? t('checks.results.fail') : t('checks.results.pass');
  }
  return obstacle ? t(`checks.obstacles.${obstacle}`) : t('rounds.unchecked');
}

/** Every answer except a plain pass, then the task's orders and its note. */
function listFindings(task) {
  const answers = task.items
    .map(({ id }) => findAnswer(task, id))
    .filter(answer => answer && (answer.value !== 'pass' || answer.note));
  return [
    ...listAnswerLines(task.items, answers),
    ...listFailedItems(task)
      .map(({ id }) => findItemOrder(task, id)?.number)
      .map(number => number && t('checks.orderNumber', { number })),
    task.doneAt ? task.note : task.attempts.at(-1)?.note,
  ];
}

function getLastVisit({ doneAt, doneById, attempts }) {
  return doneAt ? { actorId: doneById, at: doneAt } : attempts.at(-1);
}

function renderRow(task, getMemberName, timeZone) {
  const visit = getLastVisit(task);
  const isPassed = task.doneAt && task.failCount === 0;
  return [
    renderLines([html`<b>${task.deviceCode}</b>`, task.deviceName]),
    formatPlace(task),
    html`<span class="${!isPassed && 'fail'}">${formatResult(task)}</span>`,
    renderLines(listFindings(task)),
    visit &&
      renderLines([
        getMemberName(visit.actorId),
        formatDateTime(visit.at, timeZone),
        task.isLabelScanned && t('checks.labelScanned'),
      ]),
  ];
}

function renderTotals(tasks) {
  const countTasks = isCounted => tasks.filter(isCounted).length;
  const sumField = field => tasks.reduce((sum, task) => sum + task[field], 0);
  return renderFacts([
    [
      t('rounds.checked'),
      t('rounds.progress', {
        doneCount: countTasks(({ doneAt }) => doneAt),
        taskCount: tasks.length,
      }),
    ],
    [t('rounds.failed'), countTasks(({ failCount }) => failCount > 0)],
    [t('checks.obstructedSection'), countTasks(({ obstacle }) => obstacle)],
    [
      t('checks.passRate'),
      formatPassRate({
        passCount: sumField('passCount'),
        failCount: sumField('failCount'),
      }),
    ],
  ]);
}

/** Adds the round's tasks that have left the cache to `localTasks`. */
async function loadAllTasks(api, round, localTasks) {
  const tasks =
    localTasks.length < round.taskCount
      ? (await api.getPages('/check-tasks', { roundId: round.id })).data
      : [];
  const entries = [...tasks, ...localTasks].map(task => [task.id, task]);
  return [...new Map(entries).values()];
}

export function usePrintRegister(round, localTasks) {
  const { documentPrinter } = usePlatform();
  const { api } = useWorkspace();
  const project = useProject();
  const getMemberName = useMemberName();
  return useAction(async () => {
    const tasks = sortInWalkingOrder(
      await loadAllTasks(api, round, localTasks),
    );
    const signerIds = [
      ...new Set(tasks.map(task => getLastVisit(task)?.actorId)),
    ].filter(Boolean);
    const body = [
      renderTotals(tasks),
      renderTable(
        COLUMN_NAMES.map(name => ({ label: t(`rounds.columns.${name}`) })),
        tasks.map(task => renderRow(task, getMemberName, project.timeZone)),
        renderSignatures([
          ...(signerIds.length > 0 ? signerIds : [null]).map(id =>
            joinParts(t('checks.fields.doneById'), id && getMemberName(id)),
          ),
          t('checks.reviewedBy'),
        ]),
      ),
    ];
    await documentPrinter.printDocument(
      createPrintablePage({
        project,
        title: round.name,
        subtitle: joinParts(
          t('rounds.register'),
          formatDateRange(round.startDate, round.dueDate),
        ),
        style: STYLE,
        body,
      }),
    );
  });
}
