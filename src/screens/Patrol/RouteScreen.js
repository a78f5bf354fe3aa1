import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import ListRow from '../../components/lists/ListRow.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import { openRecord } from '../../utils/navigate.js';
import RouteMap from './components/RouteMap.js';
import RouteFacts from './components/routes/RouteFacts.js';
import { hasLabels, usePrintLabels } from './hooks/usePrintLabels.js';

function RouteOverview({ route }) {
  const { t } = useTranslation();
  const printLabels = usePrintLabels();
  return (
    <Screen
      title={route.name}
      subtitle={t(route.archivedAt ? 'routes.archived' : 'screens.Route')}
      footer={
        <>
          {hasLabels(route) && (
            <Button
              grow
              variant="secondary"
              icon="print-outline"
              label={t('routes.labels.print')}
              onPress={() => printLabels(route)}
            />
          )}
          <Button
            grow
            icon="create-outline"
            label={t('screens.RouteEditor')}
            onPress={() => openRecord('routes', route.id)}
          />
        </>
      }
    >
      <Card>
        <RouteFacts route={route} />
      </Card>
      <RouteMap checkpoints={route.checkpoints} />
      <Card icon="location" title={t('routes.checkpoints')}>
        {route.checkpoints.map(({ name, isIndoor }, index) => (
          <ListRow
            key={index}
            title={`${index + 1}. ${name}`}
            hint={t(isIndoor ? 'routes.indoor' : 'routes.outdoor')}
          />
        ))}
      </Card>
    </Screen>
  );
}

export default function RouteScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="routes" id={params.id} title={t('screens.Route')}>
      {route => <RouteOverview route={route} />}
    </RecordLoader>
  );
}
