import { useState } from 'react';
import { useStore } from 'zustand';
import Button from '../../src/components/ui/Button.js';
import ChipGroup from '../../src/components/ui/ChipGroup.js';
import Field from '../../src/components/forms/Field.js';
import Row from '../../src/components/layout/Row.js';
import TextField from '../../src/components/forms/TextField.js';
import { useAction } from '../../src/hooks/forms/useAction.js';
import { useForm } from '../../src/hooks/forms/useForm.js';
import { useAppStore, usePlatform } from '../../src/store/context.js';
import { selectActiveRun } from '../../src/store/patrolSelectors.js';
import { showToast } from '../../src/store/toasts.js';
import { parseGpx } from '../sensors/gpx.js';
import { DRIVING_SPEED, WALKING_SPEED } from '../sensors/tracks.js';

const selectCheckpoints = state =>
  (selectActiveRun(state) ?? [...state.records.routes.values()][0])
    ?.checkpoints;

/** Moves along the active run's route, or else the first route. `onMove` follows each command. */
export default function MovementControls({ readGpxFile, onMove }) {
  const { store, simulator } = usePlatform().devControls;
  const isMoving = useStore(store, state => state.isMoving);
  const checkpoints = useAppStore(selectCheckpoints);
  const [checkpointIndex, setCheckpointIndex] = useState(0);
  const form = useForm({
    initialValues: { distanceM: '10' },
    onSubmit({ distanceM }) {
      const checkpoint = checkpoints[checkpointIndex];
      simulator.jump(
        checkpoint,
        parseFloat(distanceM) || 0,
        checkpoints.filter(other => other !== checkpoint),
      );
      onMove();
    },
  });
  const replayFile = useAction(async () => {
    const text = await readGpxFile();
    const points = parseGpx(text ?? '');
    if (points.length > 0) {
      simulator.replay(points, checkpoints[0]);
      onMove();
    } else if (text) {
      showToast('This file has no track points with times.', 'red');
    }
  });

  function travelRoute(speed) {
    simulator.travel([...checkpoints, checkpoints[0]], speed);
    onMove();
  }

  return (
    checkpoints && (
      <>
        <Row wraps gap={6}>
          <Button
            grow
            variant="pill"
            icon="walk"
            label="Walk the route"
            onPress={() => travelRoute(WALKING_SPEED)}
          />
          <Button
            grow
            variant="pill"
            icon="car-outline"
            label="Drive the route"
            onPress={() => travelRoute(DRIVING_SPEED)}
          />
          {readGpxFile && (
            <Button
              grow
              variant="pill"
              icon="document-outline"
              label="Replay a GPX file"
              onPress={replayFile}
            />
          )}
          {isMoving && (
            <Button
              grow
              variant="pill"
              icon="stop"
              tone="red"
              label="Stop moving"
              onPress={simulator.stop}
            />
          )}
        </Row>
        <Field label="Jump to a checkpoint">
          <ChipGroup
            label="Jump to a checkpoint"
            options={checkpoints.map(({ name }, index) => ({
              value: index,
              label: name,
            }))}
            value={checkpointIndex}
            onChange={setCheckpointIndex}
          />
        </Field>
        <TextField
          form={form}
          name="distanceM"
          label="Distance from it in metres"
          inputMode="decimal"
        />
        <Button
          variant="pill"
          icon="locate"
          label="Jump"
          onPress={form.submit}
        />
      </>
    )
  );
}
