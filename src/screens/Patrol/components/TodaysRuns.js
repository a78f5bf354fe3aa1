import { isManager } from '@estatecrew/domain/core/roles.js';
import { createPatrolRun } from '@estatecrew/domain/patrol/runCommands.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button.js';
import EmptyState from '../../../components/lists/EmptyState.js';
import OptionSheet from '../../../components/sheets/OptionSheet.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useNow } from '../../../hooks/useNow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';
import { useMember, useWorkspace } from '../../../store/context.js';
import RunList from './RunList.js';
import { useStartRun } from '../../../components/records/patrol/useStartRun.js';
import { useTodaysRuns } from '../hooks/useTodaysRuns.js';

/** `screenProps` go to ListScreen. */
export default function TodaysRuns(screenProps) {
  const { t } = useTranslation();
  const member = useMember();
  const workspace = useWorkspace();
  const today = useToday();
  const routes = useRecords('routes', {
    filter: { archivedAt: null },
    sort: ['name', 'id'],
  });
  const hasRoutes = routes.length > 0;
  const [isChoosingRoute, setIsChoosingRoute] = useState(false);
  const addExtraRun = useAction(async routeId => {
    const run = await workspace.dispatch(createPatrolRun, {
      payload: { routeId },
    });
    openRecord('patrolRuns', run.id);
  });
  const { open, past } = useTodaysRuns(useNow());
  const { startRun, permissionSheet } = useStartRun();
  const pastRows =
    past.length > 0
      ? [{ id: 'past', heading: t('patrol.earlier') }, ...past]
      : [];
  const empty = hasRoutes ? (
    <EmptyState
      icon="walk-outline"
      title={t('patrol.emptyToday')}
      hint={t('patrol.emptyTodayHint')}
    />
  ) : (
    <EmptyState icon="map-outline" title={t('routes.empty')}>
      {isManager(member) && (
        <Button
          icon="add"
          label={t('routes.add')}
          onPress={() => openScreen('RouteEditor')}
        />
      )}
    </EmptyState>
  );
  return (
    <RunList
      {...screenProps}
      actions={[
        isManager(member) && {
          icon: 'map-outline',
          label: t('routes.edit'),
          onPress: () => openScreen('Routes'),
        },
      ]}
      addAction={
        hasRoutes && {
          label: t('patrol.addExtra'),
          onPress: () => setIsChoosingRoute(true),
        }
      }
      exportProps={{
        entity: 'patrolRuns',
        parameters: { from: today, to: today },
      }}
      rows={[...open, ...pastRows]}
      empty={empty}
      onStart={startRun}
    >
      {permissionSheet}
      {isChoosingRoute && (
        <OptionSheet
          title={t('patrol.addExtra')}
          subtitle={t('patrol.addExtraHint')}
          options={routes.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={addExtraRun}
          onClose={() => setIsChoosingRoute(false)}
        />
      )}
    </RunList>
  );
}
