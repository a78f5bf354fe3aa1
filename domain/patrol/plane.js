const METERS_PER_DEGREE = 111_319.5;

const wrapDegrees = degrees => degrees - 360 * Math.round(degrees / 360);

/** A flat approximation around `origin`, in meters: `x` points east and `y` south. */
export function createPlane(origin) {
  const metersPerLng =
    METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    toPoint: ({ lat, lng }) => ({
      x: wrapDegrees(lng - origin.lng) * metersPerLng,
      y: (origin.lat - lat) * METERS_PER_DEGREE,
    }),
    toCoordinates: ({ x, y }) => ({
      lat: origin.lat - y / METERS_PER_DEGREE,
      lng: wrapDegrees(origin.lng + x / metersPerLng),
    }),
  };
}

export const getLength = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

export const interpolatePoint = (from, to, fraction) => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});
