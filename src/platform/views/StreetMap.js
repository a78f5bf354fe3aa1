import gcoord from 'gcoord';
import { Fragment, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap, { Circle, Marker, Polyline } from 'react-native-maps';
import AppText from '../../components/ui/AppText.js';
import { COLORS, RADII, TONES } from '../../constants/theme.js';
import { useProject } from '../../store/context.js';

const MIN_SPAN_DEGREES = 0.002;
const SPAN_MARGIN_FACTOR = 1.5;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const FILL_ALPHA = '33';

function toMapCoordinate({ lat, lng }, datum) {
  const [longitude, latitude] = gcoord.transform(
    [lng, lat],
    gcoord.WGS84,
    datum,
  );
  return { latitude, longitude };
}

function fromMapCoordinate({ latitude, longitude }, datum) {
  const [lng, lat] = gcoord.transform(
    [longitude, latitude],
    datum,
    gcoord.WGS84,
  );
  return { lat, lng };
}

const fitRegion = coordinates =>
  Object.fromEntries(
    ['latitude', 'longitude'].flatMap(axis => {
      const values = coordinates.map(coordinate => coordinate[axis]);
      const [min, max] = [Math.min(...values), Math.max(...values)];
      return [
        [axis, (min + max) / 2],
        [
          `${axis}Delta`,
          Math.max(MIN_SPAN_DEGREES, (max - min) * SPAN_MARGIN_FACTOR),
        ],
      ];
    }),
  );

/** Apple's or Google's map. Its props and `onPick` are in WGS-84, whichever datum the map draws in. */
export default function StreetMap({
  checkpoints = [],
  trackSegments,
  position,
  onPick,
  label,
  style,
}) {
  const datum = useProject().usesGcj02 ? gcoord.GCJ02 : gcoord.WGS84;
  const lines = useMemo(
    () =>
      (trackSegments ?? []).map(segment =>
        segment.map(point => toMapCoordinate(point, datum)),
      ),
    [trackSegments, datum],
  );
  const markers = [
    ...checkpoints,
    ...(position
      ? [
          {
            ...position,
            id: 'position',
            radiusM: position.accuracyM,
            tone: 'blue',
          },
        ]
      : []),
  ].map(marker => ({
    ...marker,
    coordinate: toMapCoordinate(marker, datum),
    color: TONES[marker.tone ?? 'grey'].text,
  }));
  const coordinates = [
    ...markers.map(({ coordinate }) => coordinate),
    ...lines.flat(),
  ];
  const hasContent = coordinates.length > 0;
  const handlePress = ({ nativeEvent }) =>
    nativeEvent.action !== 'marker-press' &&
    onPick?.(fromMapCoordinate(nativeEvent.coordinate, datum));

  return (
    <View style={[styles.frame, style]}>
      <NativeMap
        // The map reads `initialRegion` once, so it remounts when `hasContent` changes.
        key={hasContent}
        initialRegion={hasContent ? fitRegion(coordinates) : undefined}
        accessibilityLabel={label}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={handlePress}
        onPoiClick={handlePress}
        style={StyleSheet.absoluteFill}
      >
        {lines.map((line, index) => (
          <Polyline
            key={index}
            coordinates={line}
            strokeColor={COLORS.action}
            strokeWidth={3}
          />
        ))}
        {markers.map(
          ({ id, coordinate, radiusM, color, label: markerLabel }) => (
            <Fragment key={id}>
              <Circle
                center={coordinate}
                radius={radiusM}
                strokeColor={color}
                fillColor={color + FILL_ALPHA}
              />
              <Marker coordinate={coordinate} anchor={CENTER_ANCHOR}>
                <View
                  style={[
                    styles.dot,
                    markerLabel && styles.pin,
                    { backgroundColor: color },
                  ]}
                >
                  {markerLabel ? (
                    <AppText variant="badge" color={COLORS.onBrand}>
                      {markerLabel}
                    </AppText>
                  ) : null}
                </View>
              </Marker>
            </Fragment>
          ),
        )}
      </NativeMap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 200, borderRadius: RADII.card, overflow: 'hidden' },
  dot: {
    minWidth: 16,
    minHeight: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.surface,
  },
  pin: { minWidth: 26, minHeight: 26, paddingHorizontal: 4 },
});
