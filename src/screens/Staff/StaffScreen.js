import { foldText } from '@estatecrew/domain/core/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openRecord } from '../../utils/navigate.js';
import { useProject } from '../../store/context.js';
import { formatRoles } from '../../utils/roleNames.js';
import InviteCard from './components/InviteCard.js';
import ManagedMemberSheet from './components/ManagedMemberSheet.js';
import MemberSummary from '../../components/account/MemberSummary.js';
import RemovalSheet from './components/RemovalSheet.js';
import RolesSheet from './components/RolesSheet.js';
import { useStaffTable } from './hooks/useStaffTable.js';

const TAB_STATUSES = { current: ['pending', 'active'], removed: ['removed'] };
const TABS = Object.keys(TAB_STATUSES);

const normalizeSearch = text => foldText(text).replace(/[\s()-]/g, '');

const matchesSearch = ({ name, email, phone, roles }, search) =>
  normalizeSearch([name, email, phone, formatRoles(roles)].join()).includes(
    normalizeSearch(search),
  );

export default function StaffScreen() {
  const { t } = useTranslation();
  const list = useListState({ tabs: TABS });
  const [sheet, setSheet] = useState(null);
  const members = useRecords('members', { sort: ['name', 'id'] }).filter(
    member =>
      (member.joinedAt || member.status === 'pending') &&
      matchesSearch(member, list.search),
  );
  const listTab = name =>
    TAB_STATUSES[name].flatMap(status =>
      members.filter(member => member.status === status),
    );

  const renderMember = ({ item: member }) => (
    <Card
      onPress={() => openRecord('members', member.id)}
      actions={
        member.status === 'pending' && (
          <>
            <Button
              grow
              variant="pill"
              tone="green"
              icon="checkmark"
              label={t('staff.roleActions.pending')}
              onPress={() => setSheet({ Component: RolesSheet, member })}
            />
            <Button
              grow
              variant="pill"
              tone="red"
              icon="close"
              label={t('staff.removalActions.pending')}
              onPress={() => setSheet({ Component: RemovalSheet, member })}
            />
          </>
        )
      }
    >
      <MemberSummary member={member} />
    </Card>
  );

  return (
    <ListScreen
      title={t('screens.Staff')}
      subtitle={useProject().name}
      addAction={{
        label: t('staff.add'),
        onPress: () => setSheet({ Component: ManagedMemberSheet }),
      }}
      list={list}
      header={<InviteCard />}
      searchPlaceholder={t('staff.search')}
      tabs={TABS.map(value => ({
        value,
        label:
          `${t(`staff.tabs.${value}`)} ${listTab(value).length || ''}`.trim(),
      }))}
      data={listTab(list.tab)}
      renderItem={renderMember}
      table={useStaffTable(list.tab)}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('staff.noneRemoved')}
          hint={t('staff.noneRemovedHint')}
        />
      }
    >
      {sheet && (
        <sheet.Component member={sheet.member} onClose={() => setSheet(null)} />
      )}
    </ListScreen>
  );
}
