// Redraws the app's icons. They are committed, because a native build needs them as files.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const CYAN = '#05E6F2';
const INK = '#04282B';

/** A lorry with a skip on its back, around the origin of a 100-unit square. */
const lorry = `
  <mask id="cutouts">
    <rect x="-50" y="-50" width="100" height="100" fill="#fff"/>
    <path d="M-21-14v11M-12-14v11M-3-14v11" stroke="#000" stroke-width="3"/>
    <path d="M23-9h6l4 8H23z"/>
    <circle cx="-19" cy="17" r="10"/>
    <circle cx="23" cy="17" r="10"/>
  </mask>
  <g fill="${INK}">
    <path d="M-37-12l9-8h32l9 8-9 15h-32zM20-12h11l6 12v15h-70v-5h53z" stroke="${INK}" stroke-width="2.5" mask="url(#cutouts)"/>
    <circle cx="-19" cy="17" r="7"/>
    <circle cx="23" cy="17" r="7"/>
  </g>`;

interface Drawing {
  file: string;
  pixels: number;
  /** Launchers crop an icon to their own shape, so some need a wider margin. */
  scale: number;
  cornerRadius?: number;
  ground?: string;
}

const drawings: Drawing[] = [
  { file: 'assets/icon.png', pixels: 1024, scale: 0.95 },
  { file: 'assets/adaptive-icon.png', pixels: 1024, scale: 0.7, ground: 'none' },
  { file: 'assets/logo.png', pixels: 168, scale: 1, cornerRadius: 22 },
  { file: 'assets/splash.png', pixels: 512, scale: 1, cornerRadius: 22 },
  { file: 'public/favicon.png', pixels: 64, scale: 1.1, cornerRadius: 22 },
  { file: 'public/icon-192.png', pixels: 192, scale: 0.9 },
  { file: 'public/icon-512.png', pixels: 512, scale: 0.9 },
];

for (const { file, pixels, scale, cornerRadius = 0, ground = CYAN } of drawings) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="${pixels}" height="${pixels}">
      <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${ground}"/>
      <g transform="scale(${scale})" stroke-linecap="round" stroke-linejoin="round">${lorry}</g>
    </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../app/${file}`, import.meta.url)));
}
