import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import EmptyState from '../../../components/lists/EmptyState.js';
import ListPanel from '../../../components/lists/ListPanel.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import { useLocalPane } from '../../../hooks/lists/useLocalPane.js';
import { openScreen } from '../../../utils/navigate.js';
import { useMeters } from '../hooks/useMeters.js';
import { useMeterTable } from '../hooks/useMeterTable.js';
import MeterCard from './MeterCard.js';

/** The meters that month-end still waits for, with doubtful ones first. */
export default function MetersStep({ header }) {
  const { t } = useTranslation();
  const { meters, getState } = useMeters();
  const hasMeters = meters.length > 0;
  const table = useMeterTable(getState);
  const { pane, tableProps } = useLocalPane('Meter');
  return (
    <ListPanel
      data={useMemo(
        () =>
          ['doubtful', 'unread'].flatMap(state =>
            meters.filter(meter => getState(meter) === state),
          ),
        [meters, getState],
      )}
      table={{ ...table, ...tableProps }}
      pane={pane}
      renderItem={({ item }) => (
        <MeterCard meter={item} state={getState(item)} />
      )}
      empty={
        hasMeters ? (
          <EmptyState
            icon="checkmark-done-outline"
            title={t('meters.allRead')}
          />
        ) : (
          <EmptyState
            icon="speedometer-outline"
            title={t('meters.empty')}
            hint={t('meters.emptyHint')}
          />
        )
      }
    >
      {header}
      <Row isSpread wraps>
        <AppText variant="detail">{t('meters.step.hint')}</AppText>
        <Row wraps>
          <Button
            variant="secondary"
            icon="cloud-upload-outline"
            label={
              hasMeters ? t('meters.importReadings') : t('meters.importMeters')
            }
            onPress={() =>
              openScreen('Import', {
                entity: hasMeters ? 'meterReadings' : 'meters',
              })
            }
          />
          {hasMeters && (
            <Button
              label={t('screens.ReadMeters')}
              onPress={() => openScreen('ReadMeters')}
            />
          )}
        </Row>
      </Row>
    </ListPanel>
  );
}
