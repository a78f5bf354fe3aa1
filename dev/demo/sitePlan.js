import sharp from 'sharp';
import { getSiteLocation } from './site.js';

const [WIDTH_M, HEIGHT_M] = [420, 280];
const BUILDINGS = [
  ['Tower 1', 85, 80, 60, 50],
  ['Tower 2', 175, 80, 60, 50],
  ['Tower 3', 265, 80, 60, 50],
  ['Clubhouse', 85, 165, 75, 42],
  ['Car park', 215, 165, 110, 42],
];

const drawBuilding = ([name, x, y, width, height]) => `
  <rect x="${x}" y="${y}" width="${width}" height="${height}" rx="4" fill="#d5dcea" stroke="#b9c4d8"/>
  <text x="${x + width / 2}" y="${y + height / 2 + 4}" font-family="sans-serif" font-size="11" text-anchor="middle" fill="#4b5563">${name}</text>`;

export const SITE_PLAN_FIELDS = {
  aspectRatio: WIDTH_M / HEIGHT_M,
  anchors: [0.1, 0.9].map(fraction => ({
    x: fraction,
    y: fraction,
    ...getSiteLocation(fraction * WIDTH_M, fraction * HEIGHT_M),
  })),
};

/** Draws a JPEG of the demo community's grounds. */
export const drawSitePlan = () =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1260" height="840" viewBox="0 0 ${WIDTH_M} ${HEIGHT_M}">
      <rect width="${WIDTH_M}" height="${HEIGHT_M}" fill="#e8f0e6"/>
      <path d="M0 0h420v18q-100 14-210 2T0 22z" fill="#cfe3f5"/>
      <ellipse cx="392" cy="140" rx="22" ry="60" fill="#cfe5c8"/>
      <path d="M50 280V50h310v190H50M50 148h310" fill="none" stroke="#fff" stroke-width="12" stroke-linejoin="round"/>
      ${BUILDINGS.map(drawBuilding).join('')}
    </svg>`),
  )
    .jpeg()
    .toBuffer();
