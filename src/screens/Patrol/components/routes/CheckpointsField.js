import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/ui/Button.js';
import Card from '../../../../components/ui/Card.js';
import Field from '../../../../components/forms/Field.js';
import Icon from '../../../../components/ui/Icon.js';
import IconButton from '../../../../components/ui/IconButton.js';
import ListRow from '../../../../components/lists/ListRow.js';
import Row from '../../../../components/layout/Row.js';
import { COLORS } from '../../../../constants/theme.js';
import { moveItem } from '../../../../utils/lists.js';
import { createLocalId } from '../../../../utils/localIds.js';
import { joinParts } from '../../../../utils/text.js';
import CheckpointSheet from './CheckpointSheet.js';
import RouteMap from '../RouteMap.js';
import { formatMeters } from '../../../../components/records/patrol/runText.js';

/** Edits the form's ordered `checkpoints`, on the map and in a list. */
export default function CheckpointsField({ form }) {
  const { t } = useTranslation();
  const [edited, setEdited] = useState(null);
  const { checkpoints } = form.values;
  const isListed = checkpoints.some(({ id }) => id === edited?.id);
  const addCheckpoint = coordinates =>
    setEdited({ id: createLocalId(), ...coordinates });

  function setCheckpoints(changed) {
    form.setValue('checkpoints', changed);
    setEdited(null);
  }

  const saveCheckpoint = saved =>
    setCheckpoints(
      isListed
        ? checkpoints.map(other => (other.id === saved.id ? saved : other))
        : [...checkpoints, saved],
    );

  return (
    <Card title={t('routes.checkpoints')} icon="location">
      <RouteMap checkpoints={checkpoints} onPick={addCheckpoint} />
      {checkpoints.map((checkpoint, index) => (
        <Row key={checkpoint.id} gap={0}>
          <View style={styles.summary}>
            <ListRow
              title={`${index + 1}. ${checkpoint.name}`}
              hint={joinParts(
                formatMeters(checkpoint.radiusM),
                checkpoint.isIndoor && t('routes.indoor'),
              )}
              accessory={<Icon name="create-outline" color={COLORS.action} />}
              onPress={() => setEdited(checkpoint)}
            />
          </View>
          {Object.entries({ up: index - 1, down: index + 1 }).map(
            ([direction, toIndex]) => (
              <IconButton
                key={direction}
                icon={`arrow-${direction}`}
                label={t(`routes.move.${direction}`, { name: checkpoint.name })}
                disabled={!checkpoints[toIndex]}
                onPress={() =>
                  setCheckpoints(moveItem(checkpoints, index, toIndex))
                }
              />
            ),
          )}
        </Row>
      ))}
      <Field
        hint={t('routes.checkpointsHint')}
        error={form.getError('checkpoints')}
      >
        <Button
          variant="pill"
          tone="blue"
          icon="add"
          label={t('routes.addCheckpoint')}
          onPress={() => addCheckpoint()}
        />
      </Field>
      {edited && (
        <CheckpointSheet
          checkpoint={edited}
          onSave={saveCheckpoint}
          onRemove={
            isListed &&
            (() =>
              setCheckpoints(checkpoints.filter(({ id }) => id !== edited.id)))
          }
          onClose={() => setEdited(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, paddingRight: 10 } });
