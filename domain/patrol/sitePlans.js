import { defineCommand } from '../core/command.js';
import { createFieldError } from '../core/errors.js';
import {
  defineArrayField,
  defineIdField,
  defineNumberField,
  defineObjectField,
} from '../core/fields.js';
import { COORDINATE_FIELDS } from './fields.js';
import { getLength } from './plane.js';
import { getDistanceM } from './rules.js';

const MIN_ANCHOR_DISTANCE_M = 5;
const MIN_ANCHOR_FRACTION = 0.05;

/** Where the picture lies on `plane`: its `center`, size and clockwise `angle` in radians. */
export function getPlanPlacement({ aspectRatio, anchors }, plane) {
  const getAngle = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);
  const toPicturePoint = ({ x, y }) => ({ x, y: y / aspectRatio });
  const imagePoints = anchors.map(toPicturePoint);
  const planePoints = anchors.map(plane.toPoint);
  const widthM = getLength(...planePoints) / getLength(...imagePoints);
  const angle = getAngle(...planePoints) - getAngle(...imagePoints);
  const pictureCenter = toPicturePoint({ x: 0.5, y: 0.5 });
  const centerDistanceM = getLength(imagePoints[0], pictureCenter) * widthM;
  const centerAngle = getAngle(imagePoints[0], pictureCenter) + angle;
  return {
    center: {
      x: planePoints[0].x + centerDistanceM * Math.cos(centerAngle),
      y: planePoints[0].y + centerDistanceM * Math.sin(centerAngle),
    },
    widthM,
    heightM: widthM / aspectRatio,
    angle,
  };
}

/** Replaces the project's site plan. An anchor's `x` and `y` are fractions of the picture. */
export const createSitePlan = defineCommand({
  name: 'createSitePlan',
  path: '/site-plans',
  entity: 'sitePlans',
  roles: ['manager'],
  schema: defineObjectField({
    photoKey: defineIdField().required(),
    aspectRatio: defineNumberField(0.01, 100).required(),
    anchors: defineArrayField(
      defineObjectField({
        x: defineNumberField(0, 1).required(),
        y: defineNumberField(0, 1).required(),
        ...COORDINATE_FIELDS,
      }).required(),
      2,
    )
      .min(2)
      .required(),
  }),
  *run({ records, recordId, payload, at }) {
    if (
      getLength(...payload.anchors) < MIN_ANCHOR_FRACTION ||
      getDistanceM(...payload.anchors) < MIN_ANCHOR_DISTANCE_M
    ) {
      throw createFieldError(
        'anchors_too_close',
        'anchors',
        `anchors must be ${MIN_ANCHOR_DISTANCE_M} m and ${MIN_ANCHOR_FRACTION} of the picture apart`,
      );
    }
    const replaced = yield* records.find('sitePlans', {
      filter: { closedAt: null, id: { ne: recordId } },
    });
    replaced.forEach(plan =>
      records.revise('sitePlans', plan, { removedAt: at }),
    );
    return records.insert('sitePlans', {
      ...payload,
      id: recordId,
      removedAt: null,
    });
  },
});

export const removeSitePlan = defineCommand({
  name: 'removeSitePlan',
  path: '/site-plans/:id/remove',
  entity: 'sitePlans',
  roles: ['manager'],
  checksVersion: () => true,
  *run({ records, target, at }) {
    return records.revise('sitePlans', target, { removedAt: at });
  },
});
