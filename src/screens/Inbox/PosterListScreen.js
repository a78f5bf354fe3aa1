import { reportLinks } from '@estatecrew/domain/inbox/reportLinks.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useHistoryPages } from '../../hooks/lists/useHistoryPages.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useProject } from '../../store/context.js';
import { openRecord } from '../../utils/navigate.js';
import MissingPhoneNote from './components/MissingPhoneNote.js';
import NewPosterSheet from './components/NewPosterSheet.js';
import PosterCard from './components/PosterCard.js';
import SettingsSheet from './components/SettingsSheet.js';
import { usePosterTable } from './hooks/usePosterTable.js';

const TABS = ['active', 'revoked'];

const renderPoster = ({ item }) => (
  <PosterCard link={item} onPress={() => openRecord('reportLinks', item.id)} />
);

export default function PosterListScreen() {
  const { t } = useTranslation();
  const list = useListState({ tabs: TABS });
  const parameters = { status: list.tab };
  const isRevoked = list.tab === 'revoked';
  const history = useHistoryPages('reportLinks', parameters, isRevoked);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  return (
    <ListScreen
      title={t('screens.Posters')}
      subtitle={useProject().name}
      actions={[
        {
          icon: 'settings-outline',
          label: t('commands.setResidentSettings'),
          onPress: () => setSheet('settings'),
        },
      ]}
      header={<MissingPhoneNote />}
      list={list}
      tabs={TABS.map(value => ({ value, label: t(`posters.tabs.${value}`) }))}
      data={useRecords('reportLinks', reportLinks.buildListQuery(parameters))}
      history={isRevoked ? history : undefined}
      renderItem={renderPoster}
      table={usePosterTable()}
      empty={
        <EmptyState
          icon="qr-code-outline"
          title={t(`posters.empty.${list.tab}`)}
          hint={t('posters.emptyHint')}
        />
      }
      addAction={{
        label: t('commands.createReportLink'),
        onPress: () => setSheet('new'),
      }}
    >
      {sheet === 'new' && <NewPosterSheet onClose={closeSheet} />}
      {sheet === 'settings' && <SettingsSheet onClose={closeSheet} />}
    </ListScreen>
  );
}
