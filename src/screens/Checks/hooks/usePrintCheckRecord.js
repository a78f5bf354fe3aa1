import { findAnswer, formatLimits } from '@estatecrew/domain/checks/answers.js';
import { findItemOrder } from '@estatecrew/domain/checks/itemOrders.js';
import { collectPhotoKeys } from '@estatecrew/domain/core/command.js';
import { t } from 'i18next';
import { COLORS } from '../../../constants/theme.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import {
  usePlatform,
  useProject,
  useWorkspace,
} from '../../../store/context.js';
import { formatDate } from '../../../utils/dates.js';
import {
  createPrintablePage,
  html,
  renderFacts,
  renderSignatures,
  renderTable,
} from '../../../utils/printablePage.js';
import {
  loadPrintablePhotos,
  PHOTO_STYLE,
} from '../../../utils/printablePhotos.js';
import {
  formatAnswerValue,
  formatPassRate,
} from '../../../components/records/checks/checkText.js';
import { useTaskText } from '../../../components/records/checks/useTaskText.js';

const COLUMN_NAMES = ['item', 'reading', 'result', 'notes'];
const STYLE = `${PHOTO_STYLE}
  .pass, .fail { white-space: nowrap; }
  .fail { color: ${COLORS.danger}; font-weight: 700; }
`;

function renderItemRow(task, item, number, renderPhotos) {
  const { value, pass, note, photoKeys } = findAnswer(task, item.id);
  const result = pass ? 'pass' : 'fail';
  const limits = formatLimits(item);
  const orderNumber = findItemOrder(task, item.id)?.number;
  return [
    `${number}. ${item.label}`,
    item.answer !== 'passfail' &&
      value && [formatAnswerValue(item, value), limits && ` (${limits})`],
    pass === null
      ? t('checks.notApplicable')
      : item.answer !== 'text' &&
        html`<span class="${result}">${t(`checks.results.${result}`)}</span>`,
    html`${note}
      <div>
        ${orderNumber && t('checks.orderNumber', { number: orderNumber })}
      </div>
      ${renderPhotos(photoKeys)}`,
  ];
}

export function usePrintCheckRecord(task) {
  const { documentPrinter, photoStore } = usePlatform();
  const { api } = useWorkspace();
  const project = useProject();
  const text = useTaskText(task);
  return useAction(async () => {
    const renderPhotos = await loadPrintablePhotos(collectPhotoKeys(task), {
      photoStore,
      api,
    });
    const body = [
      renderFacts([
        [t('checks.fields.deviceId'), text.device],
        [t('devices.fields.locationText'), text.location],
        [t('checks.fields.dueDate'), formatDate(task.dueDate)],
        [t('checks.fields.doneAt'), text.time],
        [t('checks.fields.doneById'), text.person],
        [
          t('checks.label'),
          task.deviceId &&
            (task.isLabelScanned
              ? t('checks.labelScanned')
              : t('checks.labelNotScanned')),
        ],
        [t('checks.passRate'), formatPassRate(task)],
        [t('checks.fields.note'), task.note],
      ]),
      renderTable(
        COLUMN_NAMES.map(name => ({ label: t(`checks.columns.${name}`) })),
        task.items.map((item, index) =>
          renderItemRow(task, item, index + 1, renderPhotos),
        ),
        [
          renderPhotos(task.photoKeys),
          renderSignatures([
            t('checks.fields.doneById'),
            t('checks.reviewedBy'),
          ]),
        ],
      ),
    ];
    await documentPrinter.printDocument(
      createPrintablePage({
        project,
        title: task.name,
        subtitle: t(`checks.kinds.${task.kind}`),
        style: STYLE,
        body,
      }),
    );
  });
}
