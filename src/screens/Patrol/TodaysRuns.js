import { isManager } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import { useNow } from '../../hooks/useNow.js';
import { openScreen } from '../../navigation/navigate.js';
import { useMember } from '../../store/context.js';
import RunList from './RunList.js';
import { useStartRun } from './useStartRun.js';
import { useTodaysRuns } from './useTodaysRuns.js';

export default function TodaysRuns({ header, hasRoutes }) {
  const { t } = useTranslation();
  const member = useMember();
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
    <>
      <RunList
        rows={[...open, ...pastRows]}
        header={header}
        empty={empty}
        onStart={startRun}
      />
      {permissionSheet}
    </>
  );
}
