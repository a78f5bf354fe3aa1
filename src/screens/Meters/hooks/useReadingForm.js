import { getDayStart } from '@estatecrew/domain/core/time.js';
import {
  correctReading,
  recordReading,
} from '@estatecrew/domain/meters/readingCommands.js';
import {
  getChargeUse,
  getUsualUse,
  isJump,
  READING_SORT,
  subtractValues,
} from '@estatecrew/domain/meters/rules.js';
import { useState } from 'react';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMember, useProject, useWorkspace } from '../../../store/context.js';
import { parseValueField } from '../utils/meterText.js';

export const hasInput = ({ value, photoKeys }) =>
  Boolean(value) || photoKeys.length > 0;

const findUsualUse = (meter, earlierUses, meters) =>
  getUsualUse(earlierUses) ??
  getChargeUse(
    meters.filter(({ id }) => id !== meter.id),
    meter.chargeId,
  );

/**
 * One form for a whole round of `meters`, so that the keyboard stays open. Its draft keeps the position.
 * A value corrects the user's own `todaysReading`, if any. A `jump` is stored on the second submit.
 */
export function useReadingForm({ meters, firstId, draftKey, onSaved }) {
  const workspace = useWorkspace();
  const dayStart = getDayStart(useToday(), useProject().timeZone);
  const [jump, setJump] = useState(null);
  const form = useForm({
    draftKey,
    initialValues: { meterId: firstId, value: '', photoKeys: [] },
    hasChanges: hasInput,
    toPayload: values => ({
      value: parseValueField(values, 'value'),
      photoKey: values.photoKeys[0],
    }),
    onSubmit: (payload, values) => saveReading(payload, values.value),
  });
  const meter = meters.find(({ id }) => id === form.values.meterId);
  const [latest] = useRecords('meterReadings', {
    filter: {
      meterId: meter?.id ?? null,
      readerId: useMember().id,
      status: 'unbilled',
      at: { gte: dayStart },
    },
    sort: READING_SORT,
    isDescending: true,
  });
  const todaysReading = latest?.nextSerialNo ? undefined : latest;
  const previous = todaysReading
    ? { value: todaysReading.previousValue, at: todaysReading.previousAt }
    : { value: meter?.lastValue, at: meter?.lastReadAt };

  async function saveReading(payload, text) {
    const use = subtractValues(payload.value, previous.value);
    const earlierUses = meter.recentUses.slice(0, todaysReading && -1);
    const usualUse = findUsualUse(meter, earlierUses, meters);
    if (isJump(use, usualUse) && jump?.text !== text) {
      setJump({ text, use, usualUse });
      return;
    }
    await workspace.dispatch(todaysReading ? correctReading : recordReading, {
      recordId: (todaysReading ?? meter).id,
      payload: { ...payload, seenSerialNo: meter.serialNo },
    });
    onSaved(meter);
  }

  return {
    form,
    meter,
    previous,
    todaysReading,
    jump: jump?.text === form.values.value ? jump : null,
    openMeter(next) {
      setJump(null);
      form.setValue('meterId', next?.id ?? null);
      form.setValue('value', '');
      form.setValue('photoKeys', []);
    },
  };
}
