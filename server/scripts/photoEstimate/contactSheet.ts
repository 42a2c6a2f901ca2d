import sharp from 'sharp';
import { calculateCropBounds } from '../../src/features/photoEstimate/annotatedPhoto';
import { detectOutline } from '../../src/features/photoEstimate/estimateTask';
import { MASK_SIZE_PX } from '../../src/features/photoEstimate/mask';
import { cropManifestPhoto, type ManifestRow } from './manifest';

const COLUMN_COUNT = 5;

async function drawOutlinedCrop(row: ManifestRow): Promise<Buffer> {
  const crop = await cropManifestPhoto(row);
  const outline = await detectOutline(crop);
  const { left, top, right, bottom } = calculateCropBounds(crop.photo);
  const viewBox = [left, top, right - left, bottom - top].join(' ');
  const overlay = `<svg width="${MASK_SIZE_PX}" height="${MASK_SIZE_PX}" viewBox="${viewBox}"
    preserveAspectRatio="none">
    <polygon points="${outline?.contour.join(' ') ?? ''}" fill="none" stroke="cyan" stroke-width="0.7%"/>
  </svg>`;
  return sharp(crop.rgbPixels, { raw: { width: MASK_SIZE_PX, height: MASK_SIZE_PX, channels: 3 } })
    .composite([{ input: Buffer.from(overlay) }])
    .png()
    .toBuffer();
}

/** Writes every row's crop with its detected outline to one image, for inspection. */
export async function writeContactSheet(photoRows: ManifestRow[], outputPath: string): Promise<void> {
  const tiles: Buffer[] = [];
  for (const row of photoRows) tiles.push(await drawOutlinedCrop(row));
  await sharp(tiles, { join: { across: COLUMN_COUNT } }).toFile(outputPath);
}
