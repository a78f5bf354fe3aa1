import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import EmptyState from '../../components/lists/EmptyState.js';
import InfoRow from '../../components/ui/InfoRow.js';
import ListRow from '../../components/lists/ListRow.js';
import RecordList from '../../components/lists/RecordList.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openRecord, openScreen } from '../../utils/navigate.js';
import { useProject } from '../../store/context.js';
import { formatList } from '../../utils/text.js';
import GuardNames from '../../components/records/patrol/GuardNames.js';
import { formatWeekdays } from '../../components/records/patrol/runText.js';
import { usePrintLabels } from './hooks/usePrintLabels.js';

function RouteCard({ route }) {
  const { t } = useTranslation();
  const printLabels = usePrintLabels();
  return (
    <Card
      onPress={() => openRecord('routes', route.id)}
      actions={
        !route.archivedAt &&
        route.checkpoints.some(({ isIndoor }) => isIndoor) && (
          <Button
            grow
            variant="pill"
            tone="blue"
            icon="print-outline"
            label={t('routes.labels.print')}
            onPress={() => printLabels(route)}
          />
        )
      }
    >
      {route.archivedAt && (
        <Row>
          <Badge
            isUpperCase
            icon="archive-outline"
            label={t('routes.archived')}
          />
        </Row>
      )}
      <AppText variant="title">{route.name}</AppText>
      <InfoRow
        icon="location-outline"
        text={t('routes.checkpointCount', { count: route.checkpoints.length })}
      />
      <InfoRow
        icon="time-outline"
        text={formatList(route.times) || t('routes.noTimes')}
      />
      {route.times.length > 0 && (
        <InfoRow
          icon="calendar-outline"
          text={formatWeekdays(route.weekdays)}
        />
      )}
      <GuardNames guardIds={route.guardIds} />
    </Card>
  );
}

const renderRoute = ({ item }) => <RouteCard route={item} />;

export default function RouteListScreen() {
  const { t } = useTranslation();
  const routes = useRecords('routes', { sort: ['name', 'id'] });
  return (
    <Screen
      title={t('screens.Routes')}
      subtitle={useProject().name}
      scrolls={false}
      width="wide"
      addAction={{
        label: t('routes.add'),
        onPress: () => openScreen('RouteEditor'),
      }}
    >
      <RecordList
        isGrid
        data={[
          ...routes.filter(({ archivedAt }) => !archivedAt),
          ...routes.filter(({ archivedAt }) => archivedAt),
        ]}
        renderItem={renderRoute}
        header={
          <Card>
            <ListRow
              icon="image-outline"
              tone="violet"
              title={t('screens.SitePlan')}
              hint={t('sitePlan.hint')}
              onPress={() => openScreen('SitePlan')}
            />
          </Card>
        }
        empty={
          <EmptyState
            icon="map-outline"
            title={t('routes.empty')}
            hint={t('routes.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
