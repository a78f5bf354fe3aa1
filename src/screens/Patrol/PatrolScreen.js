import { dateField } from '@estatecrew/domain/core/fields.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { createPatrolRun } from '@estatecrew/domain/patrol/runCommands.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Field, { getInputStyle } from '../../components/Field.js';
import FilterSheet, { listFilterLabels } from '../../components/FilterSheet.js';
import OptionSheet from '../../components/OptionSheet.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import SegmentedTabs from '../../components/SegmentedTabs.js';
import { GAP } from '../../constants/theme.js';
import { useAction } from '../../hooks/useAction.js';
import { useExport } from '../../hooks/useExport.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { openRecord, openScreen } from '../../navigation/navigate.js';
import {
  useMember,
  usePlatform,
  useProject,
  useWorkspace,
} from '../../store/context.js';
import { joinParts } from '../../utils/text.js';
import RunHistory from './RunHistory.js';
import TodaysRuns from './TodaysRuns.js';
import { useRunFilters } from './useRunFilters.js';

const TABS = ['today', 'history'];

const parseDate = text =>
  text && dateField().isValidSync(text) ? text : undefined;

/** With `tab: 'history'`, the parameters `routeId`, `guardId`, `status`, `from` and `to` filter past runs. */
export default function PatrolScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { DateInput } = usePlatform();
  const workspace = useWorkspace();
  const member = useMember();
  const routes = useRecords('routes', {
    filter: { archivedAt: null },
    sort: ['name', 'id'],
  });
  const filters = useRunFilters();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { routeId, guardId, status } = params;
  const [from, to] = [params.from, params.to].map(parseDate);
  const isHistory = params.tab === 'history';
  const today = useToday();
  const parameters = {
    routeId,
    guardId,
    from,
    to,
    ...(status === 'flagged' ? { flagged: 'true' } : { status }),
  };
  const { exportAction, exportSheet } = useExport({
    entity: 'patrolRuns',
    parameters: isHistory
      ? { ...parameters, to: to ?? today }
      : { from: today, to: today },
  });
  const addExtraRun = useAction(async id => {
    const run = await workspace.dispatch(createPatrolRun, {
      payload: { routeId: id },
    });
    openRecord('patrolRuns', run.id);
  });
  const tabs = (
    <SegmentedTabs
      options={TABS.map(value => ({ value, label: t(`patrol.tabs.${value}`) }))}
      value={isHistory ? 'history' : 'today'}
      onChange={tab => navigation.setParams({ tab })}
    />
  );
  return (
    <Screen
      title={t('screens.Patrol')}
      subtitle={joinParts(
        useProject().name,
        ...(isHistory ? listFilterLabels(filters, params) : []),
      )}
      scrolls={false}
      actions={[
        exportAction,
        isHistory && {
          icon: 'filter',
          label: t('common.filters'),
          onPress: () => setOpenSheet('filters'),
        },
        !isHistory &&
          isManager(member) && {
            icon: 'map-outline',
            label: t('routes.edit'),
            onPress: () => openScreen('Routes'),
          },
      ]}
      addAction={
        !isHistory &&
        routes.length > 0 && {
          label: t('patrol.addExtra'),
          onPress: () => setOpenSheet('extra'),
        }
      }
    >
      {isHistory ? (
        <RunHistory
          parameters={parameters}
          header={
            <>
              {tabs}
              <Row gap={GAP}>
                {['from', 'to'].map(name => (
                  <Field
                    key={name}
                    label={t(`patrol.filters.${name}`)}
                    containerStyle={styles.date}
                  >
                    <DateInput
                      label={t(`patrol.filters.${name}`)}
                      value={params[name] ?? null}
                      onChange={date =>
                        navigation.setParams({ [name]: date ?? undefined })
                      }
                      style={getInputStyle()}
                    />
                  </Field>
                ))}
              </Row>
            </>
          }
        />
      ) : (
        <TodaysRuns header={tabs} hasRoutes={routes.length > 0} />
      )}
      {openSheet === 'filters' && (
        <FilterSheet
          filters={filters}
          values={params}
          onChange={values => navigation.setParams(values)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'extra' && (
        <OptionSheet
          title={t('patrol.addExtra')}
          subtitle={t('patrol.addExtraHint')}
          options={routes.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={addExtraRun}
          onClose={closeSheet}
        />
      )}
      {exportSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ date: { flex: 1 } });
