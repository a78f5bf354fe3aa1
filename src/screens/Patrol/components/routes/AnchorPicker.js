import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import PanZoomView from '../../../../components/maps/PanZoomView.js';
import PlanMarker from '../../../../components/maps/PlanMarker.js';
import { TONES } from '../../../../constants/theme.js';

const clampFraction = value => Math.min(1, Math.max(0, value));

/** The site plan's picture with its numbered `anchors`. A tap calls `onPick({ x, y })`, in fractions of it. */
export default function AnchorPicker({ source, aspectRatio, anchors, onPick }) {
  const { t } = useTranslation();
  const [size, setSize] = useState(null);
  const pickPoint = ({ x, y }) =>
    onPick({
      x: clampFraction(x / size.width),
      y: clampFraction(y / size.height),
    });
  return (
    <PanZoomView
      role="img"
      aria-label={t('sitePlan.picture')}
      style={{ aspectRatio }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onTap={pickPoint}
    >
      <Image
        source={source}
        resizeMode="stretch"
        style={StyleSheet.absoluteFill}
      />
      {anchors.map(
        ({ x, y }, index) =>
          x !== undefined && (
            <PlanMarker
              key={index}
              x={`${x * 100}%`}
              y={`${y * 100}%`}
              label={index + 1}
              color={TONES.red.text}
            />
          ),
      )}
    </PanZoomView>
  );
}
