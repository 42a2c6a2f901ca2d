import sharp from 'sharp';

/** A drawing of an orange ellipse, 300 × 220 px, on soil. The annotation puts a 200 px yardstick beside it. */
export const pumpkinImage = sharp(
  Buffer.from(`<svg width="800" height="600">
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

export async function buildJpegFile(image) {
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
