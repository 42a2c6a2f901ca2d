import type { Device } from './device';

export interface PatchPhotoOptions {
  width?: number;
  height?: number;
  /** The pumpkin's width as a fraction of `width`. 0 leaves only foliage. */
  pumpkinWidthFraction?: number;
}

/** Draws a pumpkin patch in the browser, and returns it as a JPEG. */
export async function drawPatchPhoto({ page }: Device, options: PatchPhotoOptions = {}) {
  const dataUri = await page.evaluate(({ width = 900, height = 1200, pumpkinWidthFraction = 0.6 }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');

    function fillEllipse(x, y, radiusX, radiusY, innerColor, outerColor) {
      const gradient = context.createRadialGradient(x, y - radiusY / 2, 0, x, y, Math.max(radiusX, radiusY) * 1.1);
      gradient.addColorStop(0, innerColor);
      gradient.addColorStop(1, outerColor);
      context.fillStyle = gradient;
      context.beginPath();
      context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
      context.fill();
    }

    fillEllipse(width / 2, height * 0.8, width, height, '#f3f1dc', '#5fa8dc');
    context.fillStyle = '#2c3a1c';
    context.fillRect(0, height * 0.3, width, height);
    for (let leafIndex = 0; leafIndex < 400; leafIndex += 1) {
      const foregroundFraction = (leafIndex / 400) ** 2;
      const radius = width * (0.02 + 0.09 * foregroundFraction);
      const x = ((leafIndex * 0.618 + pumpkinWidthFraction) % 1) * width;
      const hue = 88 + ((leafIndex * 37) % 34);
      fillEllipse(
        x,
        height * (0.3 + 0.7 * foregroundFraction),
        radius,
        radius * 0.6,
        `hsl(${hue} 42% 50%)`,
        `hsl(${hue} 48% 22%)`,
      );
    }

    const radius = (width * pumpkinWidthFraction) / 2;
    const centerY = height * 0.74 - radius * 0.7;
    fillEllipse(width / 2, height * 0.72, radius * 1.25, radius * 0.3, '#8b7048', '#dcc594');
    for (const offset of [-0.6, 0.6, -0.42, 0.42, -0.22, 0.22, 0]) {
      const radiusY = radius * (0.72 - 0.35 * offset ** 2);
      fillEllipse(
        width / 2 + offset * radius,
        centerY,
        radius * (0.24 + 0.27 * Math.abs(offset)),
        radiusY,
        '#ffc07a',
        '#c8590f',
      );
    }
    return canvas.toDataURL('image/jpeg');
  }, options);
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

/** Presses Add photo, and selects `images` in the gallery. */
export async function addGalleryPhotos(device: Device, images: Buffer[]) {
  const files = images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }));
  await device.pressControl('Add photo');
  await device.pickFiles('Choose from gallery', files);
}
