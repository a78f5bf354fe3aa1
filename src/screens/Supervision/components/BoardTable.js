import { includesFolded } from '@estatecrew/domain/core/text.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListScreen from '../../../components/lists/ListScreen.js';
import Badge from '../../../components/ui/Badge.js';
import Button from '../../../components/ui/Button.js';
import { useProject } from '../../../store/context.js';
import { formatDate, formatRecentTime } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';
import { useRowDescriber } from '../hooks/useRowDescriber.js';
import { useSupervisionActions } from '../hooks/useSupervisionActions.js';

function formatSince({ since }, timeZone, now) {
  return (
    since &&
    (since.includes('T')
      ? formatRecentTime(since, timeZone, now)
      : formatDate(since))
  );
}

const createColumns = ({ t, timeZone, now, actions, describeRow }) => [
  {
    name: 'title',
    label: t('desk.board.subject'),
    width: 200,
    grow: 8,
    priority: 4,
    getText: row => describeRow(row).title,
    getHint: row => describeRow(row).hint,
  },
  {
    name: 'reason',
    label: t('desk.board.reason'),
    width: 210,
    priority: 2,
    getSortValue: ({ section }) => t(section.titleKey),
    render: ({ section }) => (
      <Badge
        icon={section.icon}
        tone={section.tone}
        label={t(section.titleKey)}
      />
    ),
  },
  {
    name: 'people',
    label: t('desk.board.people'),
    width: 130,
    priority: 1,
    getText: row => describeRow(row).people,
  },
  {
    name: 'time',
    label: t('desk.board.time'),
    width: 135,
    getSortValue: row => {
      const { since } = describeRow(row);
      return since && Date.parse(since);
    },
    getText: row => formatSince(describeRow(row), timeZone, now),
  },
  {
    name: 'action',
    label: t('desk.board.action'),
    width: 135,
    grow: 0,
    priority: 3,
    getSortValue: row => actions.getRowButton(row).label,
    render: row => (
      <Button
        variant="cell"
        tabIndex={-1}
        {...actions.getRowButton(describeRow(row))}
      />
    ),
  },
];

/** The board at a desk: one table of all sections, beside the open record. Other props go to ListScreen. */
export default function BoardTable({ sections, now, ...screenProps }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const { setParams } = useNavigation();
  const { params } = useRoute();
  const actions = useSupervisionActions((entity, id) =>
    setParams({ entity, id }),
  );
  const { search = '' } = screenProps.list.parameters;
  // Only a search or a sort needs the texts of the rows that are out of view.
  const describeRow = useRowDescriber(now);
  const matchesSearch = ({ title, hint, people }) =>
    includesFolded(joinParts(title, hint, people), search);
  const rows = sections
    .flatMap(section => section.rows)
    .filter(row => !search || matchesSearch(describeRow(row)));
  const openRow =
    params?.id && rows.find(row => describeRow(row).recordId === params.id);
  return (
    <ListScreen
      {...screenProps}
      searchPlaceholder={t('desk.board.search')}
      data={rows}
      table={{
        label: screenProps.title,
        columns: createColumns({ t, timeZone, now, actions, describeRow }),
        bulkActions: actions.bulkActions,
        openId: openRow?.id ?? params?.id,
        onOpen: row => actions.openRow(describeRow(row)),
      }}
    >
      {actions.sheet}
    </ListScreen>
  );
}
