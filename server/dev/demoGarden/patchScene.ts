import sharp from 'sharp';

const SKY_COLORS = {
  morning: { top: '#a9d3ea', horizon: '#fdeccb' },
  noon: { top: '#6db3e4', horizon: '#dcf0f5' },
  evening: { top: '#8b86bd', horizon: '#ffc48a' },
};

const SKIN_COLORS = {
  yellow: { highlight: '#fff6b8', base: '#f5d94e', shadow: '#c29d1e' },
  cream: { highlight: '#fff3d6', base: '#f8cf8e', shadow: '#c98b45' },
  orange: { highlight: '#ffc98a', base: '#ff9a3d', shadow: '#b84c0a' },
};

const LEAF_COLORS = ['#3f6b2c', '#4f7f35', '#62933f', '#487733', '#73a24a'];

export interface PatchScene {
  light: keyof typeof SKY_COLORS;
  /** Null draws a seedling. */
  pumpkin: { scale: number; skin: keyof typeof SKIN_COLORS } | null;
}

function drawLeafRow(y: number, scale: number): string {
  const spacing = 105 * scale;
  const leaves = Array.from({ length: Math.ceil(1200 / spacing) + 1 }, (_, index) => {
    const variation = Math.sin(index * 12.9 + y);
    return `
      <g transform="translate(${index * spacing} ${y + 22 * variation * scale}) rotate(${38 * variation}) scale(${scale})">
        <path d="M0 30C-30 58-78 36-66 2C-86-24-62-54-36-48C-28-78 28-78 36-48C62-54 86-24 66 2C78 36 30 58 0 30Z"
          fill="${LEAF_COLORS[(index * 2 + y) % LEAF_COLORS.length]}"/>
        <path d="M0 30V-56M0 30L-54-28M0 30L54-28M0 30L-52 20M0 30L52 20" stroke="#d5e8a8" stroke-opacity=".35" stroke-width="2.5"/>
      </g>`;
  });
  return leaves.join('');
}

function drawPumpkin({ scale, skin }: NonNullable<PatchScene['pumpkin']>): string {
  const { highlight, base, shadow } = SKIN_COLORS[skin];
  // The outer lobes come first, so that the inner ones overlap them.
  const lobes = [-3, 3, -2, 2, -1, 1, 0].map(
    (position) =>
      `<ellipse cx="${position * 80}" cy="-205" rx="${88 + Math.abs(position) * 10}" ry="${222 - position ** 2 * 5}"/>`,
  );
  return `
    <radialGradient id="skin" cx=".45" cy=".28" r=".8">
      <stop stop-color="${highlight}"/><stop offset=".5" stop-color="${base}"/><stop offset="1" stop-color="${shadow}"/>
    </radialGradient>
    <g transform="translate(600 ${650 + 100 * scale}) scale(${scale})">
      <ellipse rx="480" ry="70" fill="#dcc39a"/>
      <ellipse cy="4" rx="370" ry="40" fill="#3a2412" opacity=".35"/>
      <g fill="url(#skin)" stroke="${shadow}" stroke-opacity=".45" stroke-width="3">${lobes.join('')}</g>
      <path d="M-34-412C-22-440-22-470 4-498L48-478C26-456 26-436 38-412C14-400-12-400-34-412Z" fill="#6d8436"/>
    </g>`;
}

const SEEDLING = `
  <g transform="translate(600 740)">
    <path d="M-260 40C-190-70 190-70 260 40C120 70-120 70-260 40Z" fill="#3d2717"/>
    <path d="M0-30C-10-110-4-170 6-230" fill="none" stroke="#a5c662" stroke-width="26" stroke-linecap="round"/>
    <path d="M4-220C-90-190-230-220-270-340C-150-395-20-340 4-220Z" fill="#9cc65a"/>
    <path d="M6-224C20-360 140-440 276-405C254-270 126-200 6-224Z" fill="#b7da72"/>
    <path d="M0-226C-60-280-130-312-205-328M12-232C76-296 146-344 214-372" fill="none" stroke="#5f8a34" stroke-width="6"/>
  </g>`;

export function renderPatchScene({ light, pumpkin }: PatchScene): Promise<Buffer> {
  const sky = SKY_COLORS[light];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
      <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky.top}"/><stop offset="1" stop-color="${sky.horizon}"/></linearGradient>
      <linearGradient id="soil" x2="0" y2="1"><stop stop-color="#7a5536"/><stop offset="1" stop-color="#4d321e"/></linearGradient>
      <rect width="1200" height="340" fill="url(#sky)"/>
      <circle cx="990" cy="130" r="58" fill="#fff8dc" opacity=".9"/>
      <path d="M0 270C200 190 380 300 620 255S1000 215 1200 280V420H0Z" fill="#8fb07c"/>
      <rect y="380" width="1200" height="520" fill="url(#soil)"/>
      ${drawLeafRow(351, 0.6)}${drawLeafRow(402, 0.85)}${drawLeafRow(483, 1.15)}
      ${pumpkin ? drawPumpkin(pumpkin) + drawLeafRow(934, 1.5) : SEEDLING}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
