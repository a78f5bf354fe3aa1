import { foldText } from '../core/text.js';

/** The area called `name`. An archived one matches only if it is that of the stored `record`. */
export const findArea = (areas, name, record) =>
  [
    ...areas.filter(({ id }) => id === record?.areaId),
    ...areas.filter(({ archivedAt }) => !archivedAt),
  ].find(area => name && foldText(area.name) === foldText(name));
