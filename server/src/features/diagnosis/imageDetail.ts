const CHANNEL_COUNT = 3;

/** On a scale of 0 to 255. The smoothest of the 2,513 leaf photos in the data sets has 1.8, and their median is 8.7. */
const MIN_MEAN_NEIGHBOUR_DIFFERENCE = 1.2;

/** True for an RGB image with too little detail to show a leaf, such as a plain wall, the sky or a covered lens. */
export function isFeaturelessImage(image: Uint8Array): boolean {
  const differenceSum = image.reduce(
    (sum, value, index) => sum + Math.abs(value - (image[index - CHANNEL_COUNT] ?? value)),
    0,
  );
  return differenceSum / image.length < MIN_MEAN_NEIGHBOUR_DIFFERENCE;
}
