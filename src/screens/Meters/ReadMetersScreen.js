import { formatMeasure } from '@estatecrew/domain/charges/descriptions.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SubmitButton from '../../components/forms/SubmitButton.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import EmptyState from '../../components/lists/EmptyState.js';
import PhotoField from '../../components/photos/PhotoField.js';
import { findUnitLabel } from '../../components/records/fees/feeText.js';
import { useFormats } from '../../hooks/useFormats.js';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import IconButton from '../../components/ui/IconButton.js';
import Note from '../../components/ui/Note.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import { useRecordMap } from '../../store/context.js';
import { goBack } from '../../utils/navigate.js';
import { joinParts } from '../../utils/text.js';
import ValueField from './components/ValueField.js';
import { useMeters } from './hooks/useMeters.js';
import { hasInput, useReadingForm } from './hooks/useReadingForm.js';

function RoundEnd({ unreadMeters, onOpen }) {
  const { t } = useTranslation();
  const count = unreadMeters.length;
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={
        count > 0 ? t('meters.leftToRead', { count }) : t('meters.allRead')
      }
    >
      {count > 0 && (
        <Button
          variant="secondary"
          label={t('meters.readRest')}
          onPress={() => onOpen(unreadMeters[0])}
        />
      )}
    </EmptyState>
  );
}

/** Steps through the unread meters that match the list's parameters or, with `meterId`, reads that one. */
export default function ReadMetersScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const units = useRecordMap('units');
  const { meterId, building, chargeId, search } = params;
  const { meters, isRead } = useMeters({ building, chargeId, search });
  const unreadMeters = meters.filter(each => !isRead(each));
  const { form, meter, previous, todaysReading, jump, openMeter } =
    useReadingForm({
      meters,
      firstId: meterId ?? unreadMeters[0]?.id,
      draftKey: `readMeters:${[meterId, building, chargeId, search]}`,
      onSaved: () => (meterId ? goBack() : openNextMeter()),
    });
  const index = meter ? meters.indexOf(meter) : meters.length;
  const isTyping = hasInput(form.values);
  const readCount = meters.length - unreadMeters.length;
  const formatValue = value => formatMeasure(formats, value, meter.measureUnit);

  function openNextMeter() {
    openMeter(meters.slice(index + 1).find(each => !isRead(each)));
  }

  const submitLabel = meterId ? t('common.save') : t('meters.next');
  return (
    <Screen
      title={t('screens.ReadMeters')}
      subtitle={t('meters.progress', { readCount, total: meters.length })}
      form={form}
      footer={
        <>
          {!meterId && (
            <IconButton
              isRepeatable
              variant="outlined"
              icon="chevron-back"
              label={t('meters.previous')}
              disabled={index === 0 || isTyping}
              onPress={() => openMeter(meters[index - 1])}
            />
          )}
          {meter && !meterId && (
            <Button
              grow
              variant="secondary"
              label={t('meters.skip')}
              disabled={isTyping}
              onPress={openNextMeter}
            />
          )}
          {meter ? (
            <SubmitButton
              grow={2}
              form={form}
              label={jump ? t('meters.confirmJump') : submitLabel}
            />
          ) : (
            <Button grow label={t('common.done')} onPress={goBack} />
          )}
        </>
      }
    >
      <ProgressBar fraction={readCount / (meters.length || 1)} />
      {meter ? (
        <Card>
          <Row isSpread wraps>
            <AppText variant="heading" headingLevel={2}>
              {findUnitLabel({ units }, meter.unitId)}
            </AppText>
            <Badge tone="cyan" label={joinParts(meter.name, meter.serialNo)} />
          </Row>
          <View>
            <AppText variant="detail">
              {joinParts(
                t('meters.fields.previousValue'),
                previous.at && formats.formatDateTime(previous.at),
              )}
            </AppText>
            <AppText variant="figure">{formatValue(previous.value)}</AppText>
          </View>
          <ValueField
            form={form}
            name="value"
            hint={
              todaysReading &&
              t('meters.readToday', { value: formatValue(todaysReading.value) })
            }
            autoFocus
            enterKeyHint="next"
            blurOnSubmit={false}
            onSubmitEditing={form.submit}
          />
          {jump && (
            <Note
              role="alert"
              text={t('meters.jump', {
                use: formatValue(jump.use),
                usualUse: formatValue(jump.usualUse),
              })}
            />
          )}
          {!todaysReading && <PhotoField form={form} maxCount={1} isOptional />}
        </Card>
      ) : (
        <RoundEnd unreadMeters={unreadMeters} onOpen={openMeter} />
      )}
    </Screen>
  );
}
