// Photographs 3D shapes with a projection that shares no code with the camera model under test.
import { buildConvexHull, calculateBounds } from '../polygon';

const WIDTH_PX = 1600;
const HEIGHT_PX = 1200;
const FOCAL_LENGTH_PX = 1200;

/** Its tape lengths, by numerical integration, are CC 145.5, SS 92.5 and ST 100.8 in. */
export const LONG_PUMPKIN = { widthIn: 50, depthIn: 40, heightIn: 34 };
export const LONG_PUMPKIN_END_ON = { widthIn: 40, depthIn: 50, heightIn: 34 };
/** Its tape lengths, by numerical integration, are CC 161.3, SS 100.8 and ST 100.8 in. */
export const ROUND_PUMPKIN = { widthIn: 50, depthIn: 50, heightIn: 34 };

function listSurfacePoints({ widthIn, depthIn, heightIn, exponent = 2.3, baseFraction = 0.7 }) {
  const applyExponent = (value) => Math.sign(value) * Math.abs(value) ** (2 / exponent);
  const points = [];
  for (let latitude = -Math.PI / 2; latitude < Math.PI / 2; latitude += Math.PI / 90) {
    const radius = applyExponent(Math.cos(latitude));
    const z = (Math.max(0, applyExponent(Math.sin(latitude)) + baseFraction) / (1 + baseFraction)) * heightIn;
    for (let longitude = 0; longitude < 2 * Math.PI; longitude += Math.PI / 45) {
      const x = (radius * applyExponent(Math.cos(longitude)) * widthIn) / 2;
      const y = (radius * applyExponent(Math.sin(longitude)) * depthIn) / 2;
      points.push([x, y, z]);
    }
  }
  return points;
}

/**
 * Returns the view of `shape`, which rests at the origin, with x to the right, y away from the camera and z up, in
 * inches. By default the capture follows the guide, with a yardstick upright beside the middle.
 */
export function buildView(shape, capture = {}) {
  const besideIn = shape.widthIn / 2 + 3;
  const {
    distanceIn = 140,
    cameraHeightIn = 31.5,
    cameraOffsetIn = 0,
    aimHeightIn = shape.heightIn / 2,
    referenceStart = [besideIn, 0, 0],
    referenceEnd = [besideIn, 0, 36],
  } = capture;
  const axisLength = Math.hypot(distanceIn, aimHeightIn - cameraHeightIn);
  const [axisY, axisZ] = [distanceIn / axisLength, (aimHeightIn - cameraHeightIn) / axisLength];

  function projectToImage([x, y, z]) {
    const [offsetX, offsetY, offsetZ] = [x - cameraOffsetIn, y + distanceIn, z - cameraHeightIn];
    const scale = FOCAL_LENGTH_PX / (offsetY * axisY + offsetZ * axisZ);
    return [WIDTH_PX / 2 + offsetX * scale, HEIGHT_PX / 2 + (offsetY * axisZ - offsetZ * axisY) * scale];
  }

  const contour = buildConvexHull(listSurfacePoints(shape).map(projectToImage));
  return {
    photo: {
      widthPx: WIDTH_PX,
      heightPx: HEIGHT_PX,
      focalLengthPx: FOCAL_LENGTH_PX,
      boundingBox: calculateBounds(contour),
      referencePoints: [projectToImage(referenceStart), projectToImage(referenceEnd)],
    },
    outline: { contour, solidity: 1, isCutOff: false, ...capture.outline },
    referenceLengthIn: Math.hypot(...referenceEnd.map((value, axisIndex) => value - referenceStart[axisIndex])),
  };
}
