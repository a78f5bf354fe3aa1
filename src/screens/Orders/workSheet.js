import { t } from 'i18next';
import { COLORS } from '../../constants/theme.js';
import { formatMemberName } from '../../hooks/useMemberName.js';
import { selectProject } from '../../store/selectors.js';
import { formatDateTime } from '../../utils/dates.js';
import { formatOrderNumber } from '../../utils/orderNumber.js';
import {
  createPrintablePage,
  html,
  renderFacts,
  renderTable,
} from '../../utils/printablePage.js';
import { describeEvent, formatLocation } from './orderText.js';

const SIGNERS = ['assignee', 'resident', 'verifier'];
const SHEET_STYLE = `
  td { white-space: pre-line; }
  td:first-child { white-space: nowrap; }
  td:not(:last-child) { min-width: 26mm; }
  figure { display: inline-block; box-sizing: border-box; width: 33.3%; margin: 0; padding: 0 2mm 3mm 0; vertical-align: top; break-inside: avoid; }
  figure img, figure p { display: block; width: 100%; height: 44mm; margin: 0; object-fit: contain; background: ${COLORS.fill}; }
  figure p { align-content: center; text-align: center; }
  figcaption { font-size: 11px; color: ${COLORS.detail}; }
  footer { display: flex; gap: 8mm; padding-top: 16mm; break-inside: avoid; }
  footer div { flex: 1; padding-top: 4px; border-top: 1px solid ${COLORS.detail}; }
`;

function createWorkSheet(order, { project, records, photoUrls }) {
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
    dueAt: formatInstant(order.dueAt),
    description: order.description,
    resultNote: order.resultNote,
  };
  const renderPhoto = (event, url) =>
    html`<figure>
      ${url ? html`<img src="${url}" alt="" />` : html`<p>${t('orders.workSheet.photoUnavailable')}</p>`}
      <figcaption>
        ${describeEvent(event, getName)} · ${formatInstant(event.at)}
      </figcaption>
    </figure>`;
  const photos = order.events.flatMap(event =>
    event.photoKeys.map(key => renderPhoto(event, photoUrls.get(key))),
  );
  return createPrintablePage({
    project,
    title: t('orders.workSheet.title', { number: formatOrderNumber(order) }),
    subtitle: order.title,
    style: SHEET_STYLE,
    body: html`${renderFacts(Object.entries(facts).map(([name, value]) => [t(`orders.fields.${name}`), value]))}
      <h2>${t('orders.timeline')}</h2>
      ${renderTable(
        ['time', 'step', 'actor', 'text'].map(name => ({
          label: t(`orders.workSheet.columns.${name}`),
        })),
        order.events.map(event => [
          formatInstant(event.at),
          describeEvent(event, getName),
          getName(event.actorId),
          event.text,
        ]),
      )}
      ${photos.length > 0 && html`<h2>${t('photos.label')}</h2>`} ${photos}
      <footer>
        ${SIGNERS.map(name => html`<div>${t(`orders.workSheet.signatures.${name}`)}</div>`)}
      </footer>`,
  });
}

/** Prints `order` from the app's `state`. A photo that cannot be loaded leaves a labelled frame. */
export async function printWorkSheet(
  order,
  state,
  { photoStore, documentPrinter },
) {
  const { api } = state.workspace;
  const loadPhoto = async key => [
    key,
    await photoStore.getDataUrl(key, {
      uri: `${api.serverUrl}/media/${key}?size=full`,
      headers: api.headers,
    }),
  ];
  const photoUrls = new Map(
    await Promise.all(
      order.events.flatMap(event => event.photoKeys).map(loadPhoto),
    ),
  );
  await documentPrinter.printDocument(
    createWorkSheet(order, {
      project: selectProject(state),
      records: state.records,
      photoUrls,
    }),
  );
}
