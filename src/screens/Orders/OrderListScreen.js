import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import PhotoGrid from '../../components/PhotoGrid.js';
import RecordList from '../../components/RecordList.js';
import Screen from '../../components/Screen.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openScreen } from '../../navigation/navigate.js';

export default function OrderListScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('orders.listTitle')}
      scrolls={false}
      addAction={{
        label: t('screens.NewOrder'),
        onPress: () => openScreen('NewOrder'),
      }}
    >
      <RecordList
        data={useRecords('orders', { sort: ['dueAt', 'id'] })}
        empty={
          <EmptyState icon="clipboard-outline" title={t('orders.empty')} />
        }
        renderItem={({ item }) => (
          <Card>
            <AppText variant="detail">
              {item.number ??
                t('orders.draftNumber', { number: item.draftNumber })}
            </AppText>
            <AppText variant="title">{item.title}</AppText>
            <PhotoGrid photoKeys={item.photoKeys} />
          </Card>
        )}
      />
    </Screen>
  );
}
