import { XMLParser } from 'fast-xml-parser';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => ['trk', 'trkseg', 'trkpt'].includes(name),
});

/** Lists the timed track points in a GPX `text`, oldest first, as `{ lat, lng, timestamp }`. */
export const parseGpx = text =>
  (parser.parse(text).gpx?.trk ?? [])
    .flatMap(({ trkseg = [] }) => trkseg)
    .flatMap(({ trkpt = [] }) => trkpt)
    .map(({ lat, lon, time }) => ({
      lat: Number(lat),
      lng: Number(lon),
      timestamp: Date.parse(time),
    }))
    .filter(point => Object.values(point).every(Number.isFinite))
    .sort((first, second) => first.timestamp - second.timestamp);
