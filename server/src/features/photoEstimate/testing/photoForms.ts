import sharp, { type Sharp } from 'sharp';

/** A drawing of an orange ellipse, 300 × 220 units. The annotation puts a yardstick of 200 units beside it. */
export const pumpkinImage = sharp(
  Buffer.from(`<svg width="1600" height="1200" viewBox="0 0 800 600">
    <rect width="800" height="600" fill="#2c4a22"/>
    <ellipse cx="300" cy="330" rx="150" ry="110" fill="#f08a24"/>
  </svg>`),
);

export const ANNOTATION = {
  boundingBox: [150 / 800, 220 / 600, 450 / 800, 440 / 600],
  referencePoints: [
    [480 / 800, 420 / 600],
    [480 / 800, 220 / 600],
  ],
};

export async function buildJpegFile(image: Sharp) {
  return new File([await image.jpeg().toBuffer()], 'photo.jpg', { type: 'image/jpeg' });
}

export const pumpkinFile = await buildJpegFile(pumpkinImage.clone());

/** Builds a valid one-photo request. A plain object in `overrides` is sent as JSON. */
export function buildPhotoForm(overrides = {}) {
  const fields = { image: pumpkinFile, annotation: ANNOTATION, referenceLengthIn: 36, ...overrides };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.set(name, value instanceof File || typeof value === 'string' ? value : JSON.stringify(value));
  }
  return form;
}
