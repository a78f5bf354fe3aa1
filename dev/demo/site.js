import { createPlane } from '@estatecrew/domain/patrol/plane.js';

const plane = createPlane({ lat: 38.9302, lng: -77.1148 });

/** The coordinates `x` meters east and `y` meters south of the demo community's north-west corner. */
export const getSiteLocation = (x, y) => plane.toCoordinates({ x, y });

export const MAIN_GATE = getSiteLocation(50, 240);
