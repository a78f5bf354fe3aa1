import {
  MAX_SIGNATURE_LENGTH,
  SIGNATURE_SIZE,
} from '@estatecrew/domain/orders/costs.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import Field from '../../../components/forms/Field.js';
import Button from '../../../components/ui/Button.js';
import Signature from '../components/Signature.js';

const clampCoordinate = (value, max) =>
  Math.min(max, Math.max(0, Math.round(value)));

/** Edits the form's `signature`, which is drawn with a finger or a mouse. */
export default function SignatureField({ form }) {
  const { t } = useTranslation();
  const scale = useRef(1);
  // The stroke in progress stays here, so that a move renders only this field.
  const stroke = useRef('');
  const [visibleStroke, setVisibleStroke] = useState('');
  const path = form.values.signature ?? '';

  function setStroke(nextStroke) {
    stroke.current = nextStroke;
    setVisibleStroke(nextStroke);
  }

  function addPoint({ nativeEvent: { locationX, locationY } }) {
    const x = clampCoordinate(locationX * scale.current, SIGNATURE_SIZE.width);
    const y = clampCoordinate(locationY * scale.current, SIGNATURE_SIZE.height);
    const nextStroke = `${stroke.current || `M${x} ${y}`}L${x} ${y}`;
    if (path.length + nextStroke.length <= MAX_SIGNATURE_LENGTH) {
      setStroke(nextStroke);
    }
    // Returning true from `onResponderGrant` keeps the native scroll view from taking the gesture.
    return true;
  }

  function endStroke() {
    form.setValue('signature', path + stroke.current);
    setStroke('');
  }

  return (
    <Field
      label={t('orders.workSheet.signatures.resident')}
      hint={t('orders.costs.signatureHint')}
      error={form.getError('signature')}
    >
      <Signature
        path={path + visibleStroke}
        style={styles.pad}
        onLayout={({ nativeEvent: { layout } }) => {
          scale.current = SIGNATURE_SIZE.width / layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={addPoint}
        onResponderMove={addPoint}
        onResponderRelease={endStroke}
        onResponderTerminate={endStroke}
      />
      <Button
        variant="link"
        label={t('orders.costs.clearSignature')}
        disabled={!path}
        onPress={() => form.setValue('signature', null)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  pad: Platform.select({
    web: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' },
    default: {},
  }),
});
