import { SIGNATURE_SIZE } from '@estatecrew/domain/orders/costs.js';
import { t } from 'i18next';
import { COLORS } from '../../../constants/theme.js';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { selectProject } from '../../../store/selectors.js';
import { formatDateTime } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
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
import { joinParts } from '../../../utils/text.js';
import {
  describeEvent,
  describeUnlinked,
  formatLocation,
  formatVisit,
} from './orderText.js';

const SIGNERS = ['assignee', 'resident', 'verifier'];
const SHEET_STYLE = `
  td { white-space: pre-line; }
  td:first-child { white-space: nowrap; }
  td:not(:last-child) { min-width: 26mm; }
  ${PHOTO_STYLE}
  .photos img { max-width: 58mm; max-height: 44mm; }
  figure { display: inline-block; margin: 0 2mm 3mm 0; vertical-align: top; break-inside: avoid; }
  .signature { display: block; width: 70mm; border-bottom: 1px solid ${COLORS.detail}; fill: none; stroke: ${COLORS.title}; stroke-width: 4; stroke-linecap: round; stroke-linejoin: round; }
  .costs { break-inside: avoid; }
  .costs td:first-child { white-space: normal; }
  .costs tr:last-child td { font-weight: 700; }
  figcaption { font-size: 11px; color: ${COLORS.detail}; }
`;

const renderSignature = ({ signature }) =>
  html`<figure>
    <svg
      class="signature"
      viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}"
    >
      <path d="${signature}" />
    </svg>
    <figcaption>${t('orders.workSheet.signatures.resident')}</figcaption>
  </figure>`;

function renderCosts(order, project) {
  const totalLabel = order.isChargeable
    ? t('orders.costs.chargedTotal')
    : t('orders.costs.total');
  const lines = [
    ...order.costLines,
    { label: totalLabel, amountCents: order.costCents },
  ];
  return html`<section class="costs">
    <h2>${t('orders.costs.title')}</h2>
    ${renderTable(
      [
        { label: t('orders.costs.label') },
        { label: t('orders.costs.amount'), isNumeric: true },
      ],
      lines.map(({ label, amountCents }) => [
        label,
        formatAmount(amountCents, project),
      ]),
    )}
    ${order.signature && renderSignature(order)}
  </section>`;
}

function createWorkSheet(order, { project, records, renderPhotos }) {
  const getName = id => id && formatMemberName(records.members.get(id));
  const formatInstant = instant =>
    instant && formatDateTime(instant, project.timeZone);
  const device = order.deviceId && records.devices.get(order.deviceId);
  const facts = {
    type: t(`orders.types.${order.type}`),
    priority: t(`orders.priorities.${order.priority}`),
    status: t(`orders.statuses.${order.status}`),
    locationText: formatLocation(order, records.areas.get(order.areaId)),
    deviceId: device && `${device.code} · ${device.name}`,
    residentName: order.residentName,
    residentPhone: order.residentPhone,
    assignee: getName(order.assigneeId),
    visit: order.visitFrom && formatVisit(order, project.timeZone),
    dueAt: formatInstant(order.dueAt),
    description: joinParts(order.description, ...describeUnlinked(order)),
    resultNote: order.resultNote,
  };
  const formatCaption = event =>
    [
      describeEvent(event, records),
      formatInstant(event.at),
      t('orders.workSheet.photoCount', { count: event.photoKeys.length }),
    ].join(' · ');
  const photos = order.events
    .filter(({ photoKeys }) => photoKeys.length > 0)
    .map(
      event =>
        html`<figure>
          <figcaption>${formatCaption(event)}</figcaption>
          ${renderPhotos(event.photoKeys)}
        </figure>`,
    );
  const signatures = renderSignatures(
    SIGNERS.filter(name => name !== 'resident' || !order.signature).map(name =>
      t(`orders.workSheet.signatures.${name}`),
    ),
  );
  return createPrintablePage({
    project,
    title: t('orders.workSheet.title', { number: formatOrderNumber(order) }),
    subtitle: order.title,
    style: SHEET_STYLE,
    body: html`${renderFacts(Object.entries(facts).map(([name, value]) => [t(`orders.fields.${name}`), value]))}
      ${order.costLines.length > 0 && renderCosts(order, project)}
      <h2>${t('orders.timeline')}</h2>
      ${renderTable(
        ['time', 'step', 'actor', 'text'].map(name => ({
          label: t(`orders.workSheet.columns.${name}`),
        })),
        order.events.map(event => [
          formatInstant(event.at),
          describeEvent(event, records),
          getName(event.actorId),
          event.text,
        ]),
        photos.length === 0 && signatures,
      )}
      ${photos.length > 0 && [html`<h2>${t('photos.label')}</h2>`, photos, signatures]}`,
  });
}

/** Prints `order` from the app's `state`. */
export async function printWorkSheet(
  order,
  state,
  { photoStore, documentPrinter },
) {
  await state.workspace.loadEntities();
  const renderPhotos = await loadPrintablePhotos(
    order.events.flatMap(event => event.photoKeys),
    { photoStore, api: state.workspace.api },
  );
  await documentPrinter.printDocument(
    createWorkSheet(order, {
      project: selectProject(state),
      records: state.records,
      renderPhotos,
    }),
  );
}
