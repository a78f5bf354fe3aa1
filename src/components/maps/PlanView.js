import { createPlane } from '@estatecrew/domain/patrol/plane.js';
import { getDistanceM } from '@estatecrew/domain/patrol/rules.js';
import { getPlanPlacement } from '@estatecrew/domain/patrol/sitePlans.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme.js';
import { useSitePlanSource } from '../../hooks/useSitePlanSource.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import PanZoomView from './PanZoomView.js';
import PlanDrawing from './PlanDrawing.js';

const MIN_EXTENT_M = 150;
const MAX_FITTED_DISTANCE_M = 5000;
const MARGIN_PX = 20;
const CONTROLS_WIDTH_PX = 44;
const SCALE_BAR_MAX_PX = 90;
const MIN_PIXELS_PER_METER = 0.00001;
const MAX_PIXELS_PER_METER = 20;
const ZOOM_STEP = 1.6;

/** The viewport that shows each of `locations` with its radius, clear of the controls. */
function fitViewport(locations, { width, height }) {
  const plane = createPlane(locations[0]);
  const edges = locations.flatMap(({ radiusM = 0, ...coordinates }) => {
    const { x, y } = plane.toPoint(coordinates);
    return [-radiusM, radiusM].map(offset => ({
      x: x + offset,
      y: y + offset,
    }));
  });
  const [horizontal, vertical] = ['x', 'y'].map(axis => {
    const values = edges.map(edge => edge[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return {
      middle: (min + max) / 2,
      extent: Math.max(MIN_EXTENT_M, max - min),
    };
  });
  const pixelsPerMeter = Math.min(
    (width - 2 * MARGIN_PX - CONTROLS_WIDTH_PX) / horizontal.extent,
    (height - 2 * MARGIN_PX) / vertical.extent,
  );
  return {
    pixelsPerMeter,
    center: plane.toCoordinates({
      x: horizontal.middle + CONTROLS_WIDTH_PX / 2 / pixelsPerMeter,
      y: vertical.middle,
    }),
  };
}

const moveViewport = (
  { center, pixelsPerMeter },
  { dx = 0, dy = 0, zoomFactor },
) => ({
  center: createPlane(center).toCoordinates({
    x: -dx / pixelsPerMeter,
    y: -dy / pixelsPerMeter,
  }),
  pixelsPerMeter: Math.min(
    MAX_PIXELS_PER_METER,
    Math.max(MIN_PIXELS_PER_METER, pixelsPerMeter * zoomFactor),
  ),
});

function SitePlanImage({ sitePlan, plane, size, pixelsPerMeter }) {
  const source = useSitePlanSource(sitePlan.photoKey);
  const { center, widthM, heightM, angle } = getPlanPlacement(sitePlan, plane);
  const [width, height] = [widthM * pixelsPerMeter, heightM * pixelsPerMeter];
  const frame = {
    width,
    height,
    left: (size.width - width) / 2 + center.x * pixelsPerMeter,
    top: (size.height - height) / 2 + center.y * pixelsPerMeter,
    transform: [{ rotate: `${angle}rad` }],
  };
  return (
    source && (
      <Image
        source={source}
        resizeMode="stretch"
        style={[styles.sitePlan, frame]}
      />
    )
  );
}

function ScaleBar({ pixelsPerMeter }) {
  const { t } = useTranslation();
  const maxMeters = SCALE_BAR_MAX_PX / pixelsPerMeter;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters =
    magnitude * ([5, 2].find(factor => factor * magnitude <= maxMeters) ?? 1);
  return (
    <View style={styles.scale}>
      <AppText variant="caption">{t('patrol.meters', { meters })}</AppText>
      <View style={[styles.scaleBar, { width: meters * pixelsPerMeter }]} />
    </View>
  );
}

/** The `MapView` of docs/platform.md without map tiles. It fits its content until the user moves it. */
export default function PlanView({
  checkpoints = [],
  trackSegments = [],
  position,
  sitePlan,
  onPick,
  label,
  style,
}) {
  const { t } = useTranslation();
  const [size, setSize] = useState(null);
  const [chosenViewport, setChosenViewport] = useState(null);
  const showsWholePlan = sitePlan && (onPick || checkpoints.length === 0);
  const routeLocations = [
    ...checkpoints,
    ...(showsWholePlan ? sitePlan.anchors : []),
  ];
  // A distant fix is excluded, since fitting it would make the route illegible.
  const isNearRoute = location =>
    location &&
    getDistanceM(routeLocations[0] ?? location, location) <
      MAX_FITTED_DISTANCE_M;
  const locations = routeLocations.concat(
    [...trackSegments.flat(), position].filter(isNearRoute),
  );
  const viewport =
    chosenViewport ??
    (size && locations.length > 0 ? fitViewport(locations, size) : null);
  const plane = viewport && createPlane(viewport.center);
  const pixelsPerMeter = viewport?.pixelsPerMeter;
  const applyMovement = movement =>
    setChosenViewport(current => moveViewport(current ?? viewport, movement));

  function pickPoint({ x, y }) {
    if (onPick) {
      setChosenViewport(viewport);
      onPick(
        plane.toCoordinates({
          x: (x - size.width / 2) / pixelsPerMeter,
          y: (y - size.height / 2) / pixelsPerMeter,
        }),
      );
    }
  }

  function toPixels(coordinates) {
    const { x, y } = plane.toPoint(coordinates);
    return {
      x: size.width / 2 + x * pixelsPerMeter,
      y: size.height / 2 + y * pixelsPerMeter,
    };
  }

  const renderControl = (icon, text, onPress) => (
    <IconButton
      variant="outlined"
      isRepeatable
      icon={icon}
      label={text}
      onPress={onPress}
      style={styles.control}
    />
  );

  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 &&
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {viewport && (
        <>
          <PanZoomView
            role="img"
            aria-label={label}
            style={StyleSheet.absoluteFill}
            onMove={applyMovement}
            onTap={pickPoint}
          >
            {sitePlan && (
              <SitePlanImage {...{ sitePlan, plane, size, pixelsPerMeter }} />
            )}
            <PlanDrawing
              {...{ size, toPixels, pixelsPerMeter }}
              {...{ checkpoints, trackSegments, position }}
            />
            <ScaleBar pixelsPerMeter={pixelsPerMeter} />
          </PanZoomView>
          <View style={styles.controls}>
            {renderControl('add', t('plan.zoomIn'), () =>
              applyMovement({ zoomFactor: ZOOM_STEP }),
            )}
            {renderControl('remove', t('plan.zoomOut'), () =>
              applyMovement({ zoomFactor: 1 / ZOOM_STEP }),
            )}
            {chosenViewport &&
              renderControl('expand', t('plan.fit'), () =>
                setChosenViewport(null),
              )}
          </View>
        </>
      )}
      {locations.length === 0 && !viewport && (
        <AppText variant="detail" style={styles.hint}>
          {t('plan.empty')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 200,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: COLORS.border,
  },
  sitePlan: { position: 'absolute' },
  scale: { position: 'absolute', left: 12, bottom: 10 },
  scaleBar: {
    height: 5,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: COLORS.detail,
  },
  controls: { position: 'absolute', top: 8, right: 8, gap: 6 },
  control: { backgroundColor: COLORS.surface },
  hint: { padding: 24, textAlign: 'center' },
});
