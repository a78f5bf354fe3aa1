import { createPatrolRun } from '@estatecrew/domain/patrol/runCommands.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartRun } from '../../../components/records/patrol/useStartRun.js';
import Sheet from '../../../components/sheets/Sheet.js';
import Button from '../../../components/ui/Button.js';
import ChipGroup from '../../../components/ui/ChipGroup.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useMember, useWorkspace } from '../../../store/context.js';
import { createLocalId } from '../../../utils/localIds.js';
import { openRecord } from '../../../utils/navigate.js';

/**
 * Picks one of `routes` for an extra run, which exists only once it starts. A manager
 * who is not a guard of the route may send it to its guards instead.
 */
export default function ExtraRunSheet({ routes, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const member = useMember();
  const { startRun, permissionSheet } = useStartRun(onClose);
  const [routeId, setRouteId] = useState(null);
  const route = routes.find(({ id }) => id === routeId) ?? routes[0];
  const payload = { routeId: route.id, routeVersion: route.version };

  function startExtraRun() {
    const id = createLocalId();
    return startRun({ id, routeVersion: route.version }, [
      {
        command: createPatrolRun,
        recordId: id,
        payload: { ...payload, isVoluntary: true },
      },
    ]);
  }

  const sendToGuards = useAction(async () => {
    const { id } = await workspace.dispatch(createPatrolRun, { payload });
    onClose();
    openRecord('patrolRuns', id);
  });

  return (
    <Sheet
      title={t('patrol.addExtra')}
      subtitle={t('patrol.addExtraHint')}
      onClose={onClose}
      footer={
        <>
          {route.guardIds.length > 0 && !route.guardIds.includes(member.id) && (
            <Button
              grow
              variant="secondary"
              label={t('patrol.sendToGuards')}
              onPress={sendToGuards}
            />
          )}
          <Button
            grow
            icon="play"
            label={t('patrol.start')}
            onPress={startExtraRun}
          />
        </>
      }
    >
      <ChipGroup
        label={t('patrol.filters.route')}
        options={routes.map(({ id, name }) => ({ value: id, label: name }))}
        value={route.id}
        onChange={setRouteId}
      />
      {permissionSheet}
    </Sheet>
  );
}
