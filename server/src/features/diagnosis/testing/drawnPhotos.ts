import sharp from 'sharp';

const SOIL = `
  <filter id="soil">
    <feTurbulence type="fractalNoise" baseFrequency="0.06" numOctaves="4" seed="3"/>
    <feColorMatrix values="0.6 0 0 0 -0.05  0.5 0.15 0 0 -0.08  0.35 0 0 0 -0.04  0 0 0 0 1"/>
  </filter>
  <rect width="400" height="300" filter="url(#soil)"/>`;

const LEAF_OUTLINE = `M200 235 Q165 295 110 265 Q60 235 78 190 Q40 140 72 88 Q100 70 128 72 Q150 25 200 10
  Q250 25 272 72 Q300 70 328 88 Q360 140 322 190 Q340 235 290 265 Q235 295 200 235Z`;

const LEAF = `
  <filter id="blade">
    <feTurbulence type="fractalNoise" baseFrequency="0.04" numOctaves="5" seed="5"/>
    <feColorMatrix values="0.2 0 0 0 0.22  0.25 0 0 0 0.48  0.18 0 0 0 0.18  0 0 0 0 1"/>
    <feComposite in2="SourceGraphic" operator="in"/>
  </filter>
  <path d="${LEAF_OUTLINE}" filter="url(#blade)"/>
  <path fill="none" stroke="#8cc277" stroke-width="1.2" d="M200 235V25 M200 235L85 100 M200 235L315 100 M200 235L100 225
    M200 235L300 225 M200 150L160 95 M200 150L240 95 M200 95L175 55 M200 95L225 55 M145 170L85 160 M255 170L315 160"/>`;

const POWDER = `
  <filter id="powder">
    <feTurbulence type="fractalNoise" baseFrequency="0.05" numOctaves="4" seed="8"/>
    <feColorMatrix values="0 0 0 0 0.88  0 0 0 0 0.91  0 0 0 0 0.89  5 0 0 0 -2.4"/>
    <feComposite in2="SourceGraphic" operator="in"/>
  </filter>
  <path d="${LEAF_OUTLINE}" filter="url(#powder)" opacity="0.85"/>`;

const MUG = `
  <rect width="400" height="300" fill="#d8d2c8"/>
  <rect y="210" width="400" height="90" fill="#8a5a34"/>
  <circle cx="255" cy="165" r="32" fill="none" stroke="#2a4d9b" stroke-width="14"/>
  <rect x="130" y="100" width="120" height="140" rx="14" fill="#2a4d9b"/>`;

const GREEN_WALL = '<rect width="400" height="300" fill="#4a8a3a"/>';

const WINDOW_BLIND = `
  <rect width="400" height="300" fill="#e8e4dc"/>
  <path d="M200 0V300" stroke="#3a3632" stroke-width="400" stroke-dasharray="6 14" transform="rotate(30 200 150)"/>`;

const SCENES = {
  healthyLeaf: SOIL + LEAF,
  powderyLeaf: SOIL + LEAF + POWDER,
  mug: MUG,
  greenWall: GREEN_WALL,
  windowBlind: WINDOW_BLIND,
};

/** Returns a 4:3 JPEG drawn in code, because the training photos may not be redistributed. */
export async function drawPhoto(scene: keyof typeof SCENES, widthPx = 400): Promise<File> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" color-interpolation-filters="sRGB">${SCENES[scene]}</svg>`;
  const jpegBytes = await sharp(Buffer.from(svg)).resize(widthPx).jpeg({ quality: 90 }).toBuffer();
  return new File([jpegBytes], `${scene}.jpg`, { type: 'image/jpeg' });
}
