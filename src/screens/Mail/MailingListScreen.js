import { MAIL_ROLES, mailings } from '@estatecrew/domain/mail/entities.js';
import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import NewMailingSheet from '../../components/records/mail/NewMailingSheet.js';
import { useListHistory } from '../../hooks/lists/useListHistory.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useMember, useProject } from '../../store/context.js';
import MailingCard from './components/MailingCard.js';
import { useMailingTable } from './hooks/useMailingTable.js';

const renderMailing = ({ item }) => <MailingCard mailing={item} />;

export default function MailingListScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const list = useListState({ entity: mailings, filterNames: ['kind'] });
  const [isAdding, setIsAdding] = useState(false);
  return (
    <ListScreen
      title={t('screens.Mailings')}
      subtitle={useProject().name}
      list={list}
      filters={[
        {
          name: 'kind',
          label: t('mail.fields.kind'),
          options: Object.keys(MAIL_ROLES)
            .filter(kind => hasAnyRole(member, MAIL_ROLES[kind]))
            .map(value => ({ value, label: t(`mail.kinds.${value}`) })),
        },
      ]}
      data={useRecords('mailings', mailings.buildListQuery(list.parameters))}
      history={useListHistory('mailings', list.parameters)}
      renderItem={renderMailing}
      table={useMailingTable()}
      empty={
        <EmptyState
          icon="mail-outline"
          title={t('mail.empty')}
          hint={t('mail.emptyHint')}
        />
      }
      addAction={{ label: t('mail.new'), onPress: () => setIsAdding(true) }}
    >
      {isAdding && <NewMailingSheet onClose={() => setIsAdding(false)} />}
    </ListScreen>
  );
}
