import { isManager } from '@estatecrew/domain/core/roles.js';
import { canStartRun } from '@estatecrew/domain/patrol/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button.js';
import EmptyState from '../../../components/lists/EmptyState.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useNow } from '../../../hooks/useNow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { openScreen } from '../../../utils/navigate.js';
import { useAppStore, useMember } from '../../../store/context.js';
import { selectActiveRun } from '../../../store/patrolSelectors.js';
import ExtraRunSheet from './ExtraRunSheet.js';
import RunList from './RunList.js';
import { useStartRun } from '../../../components/records/patrol/useStartRun.js';
import { useTodaysRuns } from '../hooks/useTodaysRuns.js';

const addHeading = (heading, runs) =>
  runs.length > 0 ? [{ id: heading, heading }, ...runs] : [];

function NoRuns({ hasRoutes }) {
  const { t } = useTranslation();
  const canManage = isManager(useMember());
  if (hasRoutes) {
    return (
      <EmptyState
        icon="walk-outline"
        title={t('patrol.emptyToday')}
        hint={t('patrol.emptyTodayHint')}
      />
    );
  }
  return canManage ? (
    <EmptyState icon="map-outline" title={t('routes.empty')}>
      <Button
        icon="add"
        label={t('routes.add')}
        onPress={() => openScreen('RouteEditor')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="map-outline"
      title={t('patrol.notOnRoute')}
      hint={t('patrol.notOnRouteHint')}
    />
  );
}

/** `screenProps` go to ListScreen. */
export default function TodaysRuns(screenProps) {
  const { t } = useTranslation();
  const member = useMember();
  const routes = useRecords('routes', {
    filter: { archivedAt: null },
    sort: ['name', 'id'],
  }).filter(route => canStartRun(route, member));
  const isWide = useIsWide();
  const hasRoutes = routes.length > 0;
  const isWalking = useAppStore(state => Boolean(selectActiveRun(state)));
  const [isChoosingRoute, setIsChoosingRoute] = useState(false);
  const { open, colleagues, past } = useTodaysRuns(useNow());
  const { startRun, permissionSheet } = useStartRun();
  return (
    <RunList
      {...screenProps}
      actions={[
        !isWide &&
          isManager(member) && {
            icon: 'map-outline',
            label: t('routes.edit'),
            onPress: () => openScreen('Routes'),
          },
      ]}
      addAction={
        hasRoutes &&
        !isWalking && {
          label: t('patrol.addExtra'),
          onPress: () => setIsChoosingRoute(true),
        }
      }
      exportProps={{
        entity: 'patrolRuns',
        parameters: { view: 'today' },
      }}
      rows={[
        ...open,
        ...addHeading(t('patrol.colleagues'), colleagues),
        ...addHeading(t('patrol.earlier'), past),
      ]}
      empty={<NoRuns hasRoutes={hasRoutes} />}
      onStart={startRun}
    >
      {permissionSheet}
      {isChoosingRoute && hasRoutes && (
        <ExtraRunSheet
          routes={routes}
          onClose={() => setIsChoosingRoute(false)}
        />
      )}
    </RunList>
  );
}
