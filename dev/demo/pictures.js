import sharp from 'sharp';

const drawRoom = (wall, floor) =>
  `<path fill="${wall}" d="M0 0h400v300H0z"/><path fill="${floor}" d="M0 240h400v60H0z"/><path fill="#0002" d="M0 234h400v6H0z"/>`;

const drawLeak = (x, y) =>
  `<path d="M${x} ${y}V255" stroke="#4aa3df" stroke-width="7" stroke-linecap="round" stroke-dasharray="6 20"/>
   <ellipse cx="${x}" cy="268" rx="85" ry="15" fill="#4aa3df" opacity=".6"/>`;

// Each returns SVG content for a 400 x 300 view box.
const SCENES = {
  pipe: isFaulty => `${drawRoom('#e7e2d8', '#b9ab95')}
    ${isFaulty ? '<ellipse cx="200" cy="120" rx="90" ry="65" fill="#a8915f" opacity=".35"/>' : ''}
    <path d="M0 90h300q30 0 30 30v120" fill="none" stroke="#8b959e" stroke-width="30"/>
    <path d="M0 82h300" stroke="#fff6" stroke-width="5"/>
    <rect x="170" y="68" width="60" height="44" rx="6" fill="${isFaulty ? '#8a4b24' : '#d9a93c'}"/>
    ${isFaulty ? drawLeak(200, 122) : ''}`,
  lamp: isFaulty => `${drawRoom('#1c2a4a', '#39434f')}
    <g fill="#1f4a3a"><circle cx="60" cy="205" r="48"/><circle cx="115" cy="222" r="30"/><circle cx="345" cy="200" r="52"/></g>
    ${isFaulty ? '' : '<path d="M180 90h40l100 185H80z" fill="#ffe9a3" opacity=".3"/>'}
    <path d="M195 95h10v165h-10zM168 58l32-22 32 22z" fill="#0e1422"/>
    <path d="M176 58h48l-8 42h-32z" fill="${isFaulty ? '#59627a' : '#ffe27a'}"/>`,
  pump: isFaulty => `${drawRoom('#ccd3d9', '#5f8571')}
    <path d="M0 180h90M130 150V0" stroke="#b5402f" stroke-width="26"/>
    <rect x="80" y="222" width="260" height="24" fill="#3b434b"/><rect x="185" y="138" width="140" height="84" rx="14" fill="#2b62b3"/>
    <path d="M205 156h100M205 172h100M205 188h100M205 204h100" stroke="#1b437d" stroke-width="5"/>
    <circle cx="135" cy="180" r="52" fill="#3571c9"/><circle cx="130" cy="70" r="30" fill="#fff" stroke="#3b434b" stroke-width="6"/>
    <path d="M130 70l${isFaulty ? '-19 12' : '10-20'}" stroke="#c22" stroke-width="4"/>
    ${isFaulty ? drawLeak(184, 205) : ''}`,
  door: isFaulty => `${drawRoom('#dfe5dc', '#9aa0a6')}
    <path d="M130 40h140v200H130z" fill="#2e3338"/><rect x="175" y="12" width="50" height="20" rx="3" fill="#1d9b5a"/>
    <path d="${isFaulty ? 'M136 46l100 16v200l-100-22z' : 'M136 46h128v194H136z'}" fill="#a9482f"/>
    <path d="M165 80h34v56h-34z" fill="#bfdcec"/><path d="M150 165h76" stroke="#e4e7ea" stroke-width="8"/>`,
  wall: isFaulty => `${drawRoom('#efe6d2', '#a79c8c')}
    <path d="M270 50h95v110h-95zM317 50v110" fill="#b8dcf2" stroke="#fff" stroke-width="7"/>
    ${isFaulty ? '<path d="M95 95l60-20 35 45-25 50-65-12z" fill="#b3a48a"/><path d="M110 10l22 55-14 40 34 38-10 45 24 46M152 143l48 8" fill="none" stroke="#5c5142" stroke-width="4"/>' : ''}`,
  bins: isFaulty => `${drawRoom('#c9b8a6', '#8a8f94')}
    ${['#2f8a4c', '#2b62b3', '#555c63'].map((color, index) => `<path transform="translate(${55 + index * 102})" d="M0 120h86v14h-5l-8 118H13L5 134H0z" fill="${color}"/>`).join('')}
    ${isFaulty ? '<g fill="#1d2024"><circle cx="98" cy="104" r="27"/><circle cx="150" cy="252" r="33"/><circle cx="205" cy="264" r="25"/></g><path d="M255 225l70-8 6 56-70 8z" fill="#b98a4e"/>' : ''}`,
};

/** Draws a JPEG of a key of SCENES, with its fault or after the repair. */
export const drawPicture = (scene, { isFaulty = true } = {}) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 400 300">${SCENES[scene](isFaulty)}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();
