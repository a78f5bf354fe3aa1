import { charges } from '@estatecrew/domain/charges/charges.js';
import { toMonth } from '@estatecrew/domain/core/months.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useProject } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';
import ChargeCard from './components/ChargeCard.js';
import { useChargeTable } from './hooks/useChargeTable.js';

const TABS = ['active', 'archived'];

export default function ChargesScreen() {
  const { t } = useTranslation();
  const period = toMonth(useToday());
  const list = useListState({ tabs: TABS });
  return (
    <ListScreen
      title={t('screens.Charges')}
      subtitle={useProject().name}
      list={list}
      tabs={TABS.map(value => ({ value, label: t(`charges.tabs.${value}`) }))}
      data={useRecords('charges', charges.buildListQuery({ status: list.tab }))}
      renderItem={({ item }) => <ChargeCard charge={item} period={period} />}
      table={useChargeTable(period)}
      empty={
        <EmptyState
          icon="pricetags-outline"
          title={t(`charges.empty.${list.tab}`)}
          hint={t('charges.emptyHint')}
        />
      }
      addAction={{
        label: t('commands.createCharge'),
        onPress: () => openScreen('ChargeForm'),
      }}
    />
  );
}
