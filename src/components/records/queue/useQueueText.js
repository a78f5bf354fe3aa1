import { useTranslation } from 'react-i18next';
import { useContributions } from '../../../hooks/useContributions.js';
import { useAppStore } from '../../../store/context.js';
import { selectProject } from '../../../store/selectors.js';
import {
  formatLabelledTexts,
  listRecordChanges,
} from '../../../utils/recordChanges.js';

/** The payload fields that hold typed text. Each has a label under `sync.fields`. */
export const TEXT_FIELDS = [
  'code',
  'name',
  'title',
  'description',
  'locationText',
  'text',
  'note',
  'reason',
  'reference',
];

// A removed member's cache is empty, but their list of projects still has this one's settings.
const selectKnownProject = state =>
  selectProject(state) ??
  state.projects?.find(({ id }) => id === state.projectId);

/** Describes queue items through the areas' `queueDescriptions`. */
export function useQueueText() {
  const { t } = useTranslation();
  const descriptions = useContributions('queueDescriptions');
  const records = useAppStore(state => state.records);
  const project = useAppStore(selectKnownProject);
  const userId = useAppStore(state => state.session?.user.id);
  const scope = { records, project, userId };
  const findEntry = item =>
    descriptions.find(({ entity }) => entity === item.entity);

  return {
    timeZone: project?.timeZone ?? 'UTC',
    getEditor: item => findEntry(item)?.editItem,

    describeItem(item) {
      const description = findEntry(item)?.describeItem(item, scope) ?? {
        lines: TEXT_FIELDS.map(field => item.payload[field]),
      };
      return {
        ...description,
        title: description.title ?? t([`commands.${item.op}`, 'sync.change']),
      };
    },

    listChanges: item =>
      listRecordChanges(findEntry(item)?.describeRecord, item, scope),

    /** Returns `describeFields(fields)`, which formats fields of the item's record as lines of text. */
    getFieldDescriber: item => fields =>
      formatLabelledTexts(findEntry(item).describeRecord(fields, scope)),
  };
}
