import { StyleSheet, View } from 'react-native';
import { Circle, Polyline, Svg } from 'react-native-svg';
import { COLORS, TONES } from '../../constants/theme.js';
import PlanMarker from './PlanMarker.js';

/** The route, track and position of a PlanView. `toPixels` maps coordinates to the view. */
export default function PlanDrawing({
  size,
  toPixels,
  pixelsPerMeter,
  checkpoints,
  trackSegments,
  position,
}) {
  const getColor = ({ tone = 'grey' }) => TONES[tone].text;
  const formatPath = path =>
    path
      .map(toPixels)
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(' ');
  function getCenter(coordinates) {
    const { x, y } = toPixels(coordinates);
    return { cx: x, cy: y };
  }

  return (
    <>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Polyline
          points={formatPath(checkpoints)}
          fill="none"
          stroke={COLORS.caption}
          strokeWidth={1.5}
          strokeDasharray="5 5"
        />
        {checkpoints.map(checkpoint => (
          <Circle
            key={checkpoint.id}
            {...getCenter(checkpoint)}
            r={checkpoint.radiusM * pixelsPerMeter}
            fill={getColor(checkpoint)}
            fillOpacity={0.13}
            stroke={getColor(checkpoint)}
            strokeOpacity={0.4}
          />
        ))}
        {trackSegments.map((segment, index) => (
          <Polyline
            key={index}
            points={formatPath(segment)}
            fill="none"
            stroke={COLORS.action}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {position && (
          <Circle
            {...getCenter(position)}
            r={position.accuracyM * pixelsPerMeter}
            fill={COLORS.action}
            fillOpacity={0.15}
          />
        )}
      </Svg>
      {checkpoints.map(checkpoint => (
        <PlanMarker
          key={checkpoint.id}
          {...toPixels(checkpoint)}
          label={checkpoint.label}
          color={getColor(checkpoint)}
        />
      ))}
      {position && (
        <View
          style={[
            styles.position,
            { left: toPixels(position).x, top: toPixels(position).y },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    width: 16,
    height: 16,
    margin: -8,
    borderRadius: 8,
    borderWidth: 3,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.action,
  },
});
