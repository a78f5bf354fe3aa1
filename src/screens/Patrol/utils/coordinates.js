import { parseNumberText } from '../../../utils/formNumbers.js';

const PAIR_PATTERN =
  /^\s*([^\s,，;]+\.\d+°?\s*[NS]?)[\s,，;]+([^\s,，;]+\.\d+°?\s*[EW]?)\s*$/i;

export const formatCoordinates = ({ lat, lng }) => ({
  lat: lat.toFixed(6),
  lng: lng.toFixed(6),
});

/** Splits "latitude, longitude" as map apps copy it, or returns null. */
export function splitCoordinates(text) {
  const [, lat, lng] = text.match(PAIR_PATTERN) ?? [];
  return lat ? { lat, lng } : null;
}

/** Parses decimal degrees, which may end in a degree sign and a hemisphere. `prefix` is their form path. */
export function parseCoordinates(values, prefix = '') {
  function parseDegrees(name, negativePattern, suffixPattern) {
    const text = values[name]?.trim() ?? '';
    const degrees = parseNumberText(
      text.replace(suffixPattern, '').replace(',', '.'),
      prefix + name,
    );
    return negativePattern.test(text) && degrees > 0 ? -degrees : degrees;
  }
  return {
    lat: parseDegrees('lat', /S$/i, /°?\s*[NS]?$/i),
    lng: parseDegrees('lng', /W$/i, /°?\s*[EW]?$/i),
  };
}
