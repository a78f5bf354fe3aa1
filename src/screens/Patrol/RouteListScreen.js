import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import EmptyState from '../../components/lists/EmptyState.js';
import ListRow from '../../components/lists/ListRow.js';
import ListScreen from '../../components/lists/ListScreen.js';
import Row from '../../components/layout/Row.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openRecord, openScreen } from '../../utils/navigate.js';
import { useProject } from '../../store/context.js';
import RouteFacts from './components/routes/RouteFacts.js';
import { hasLabels, usePrintLabels } from './hooks/usePrintLabels.js';
import { useRouteTable } from './hooks/useRouteTable.js';

function RouteCard({ route }) {
  const { t } = useTranslation();
  const printLabels = usePrintLabels();
  return (
    <Card
      onPress={() => openRecord('routes', route.id)}
      actions={
        hasLabels(route) && (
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
      <RouteFacts route={route} />
    </Card>
  );
}

const renderRoute = ({ item }) => <RouteCard route={item} />;

export default function RouteListScreen() {
  const { t } = useTranslation();
  const routes = useRecords('routes', { sort: ['name', 'id'] });
  const isWide = useIsWide();
  const openSitePlan = () => openScreen('SitePlan');
  return (
    <ListScreen
      title={t('screens.Routes')}
      subtitle={useProject().name}
      actions={[
        isWide && {
          icon: 'image-outline',
          label: t('screens.SitePlan'),
          onPress: openSitePlan,
        },
      ]}
      addAction={{
        label: t('routes.add'),
        onPress: () => openScreen('RouteEditor'),
      }}
      list={useListState({})}
      data={[
        ...routes.filter(({ archivedAt }) => !archivedAt),
        ...routes.filter(({ archivedAt }) => archivedAt),
      ]}
      renderItem={renderRoute}
      table={useRouteTable()}
      header={
        !isWide && (
          <Card>
            <ListRow
              icon="image-outline"
              tone="violet"
              title={t('screens.SitePlan')}
              hint={t('sitePlan.hint')}
              onPress={openSitePlan}
            />
          </Card>
        )
      }
      empty={
        <EmptyState
          icon="map-outline"
          title={t('routes.empty')}
          hint={t('routes.emptyHint')}
        />
      }
    />
  );
}
