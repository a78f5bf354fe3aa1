import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { t } from 'i18next';
import { formatDateTime } from '../../../utils/dates.js';
import { openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import { describeEntry } from './entryText.js';

export const QUEUE_DESCRIPTIONS = [
  {
    entity: 'logEntries',
    describeItem({ payload, seenRecord }, { records }) {
      const unit = payload.unitId && records.units.get(payload.unitId);
      const entry = seenRecord ?? {
        ...payload,
        unitLabel: unit && formatUnitLabel(unit),
      };
      const { title, details } = describeEntry(entry);
      return {
        subtitle: joinParts(t(`logbook.kinds.${entry.kind}`), title),
        lines: [seenRecord ? payload.text : details].filter(Boolean),
      };
    },
    editItem({ localId, seenRecord }) {
      if (!seenRecord) {
        openScreen('NewLogEntry', { localId });
      }
      return !seenRecord;
    },
  },
  {
    entity: 'logAcknowledgements',
    describeItem: ({ occurredAt }, { project }) => ({
      subtitle: formatDateTime(occurredAt, project.timeZone),
      lines: [],
    }),
  },
];
