/**
 * Rules and geometry of a drawn signature, shared by the app and the web form.
 *
 * @typedef {{points: {x: number, y: number}[]}} Stroke One pen-down to pen-up,
 *   in CSS pixels, as signature_pad's `toData()` returns it.
 * @typedef {{width: number, height: number}} Size
 * @typedef {{scale: number, offsetX: number, offsetY: number}} Transform Maps
 *   a point to `(x * scale + offsetX, y * scale + offsetY)`.
 */

export const MIN_SIGNATURE_POINT_COUNT = 20;

/**
 * The pad's `minDistance`. With its default of 5, a small signature stays
 * under MIN_SIGNATURE_POINT_COUNT.
 */
export const MIN_POINT_DISTANCE = 1;

export const SIGNATURE_INK_COLOR = '#1E2B4F';
export const MAX_SIGNATURE_SIZE = {width: 480, height: 240};

// Space around the outermost points, which must exceed the pen's radius.
const STROKE_MARGIN = 6;
const MAX_CROP_SCALE = 3;

/** @param {Stroke[]} strokes */
export function countStrokePoints(strokes) {
  return strokes.reduce((count, stroke) => count + stroke.points.length, 0);
}

/**
 * Returns the rectangle that holds every point and its margin.
 *
 * @param {Stroke[]} strokes At least one point.
 */
export function getStrokeBounds(strokes) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const stroke of strokes) {
    for (const {x, y} of stroke.points) {
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x);
      bottom = Math.max(bottom, y);
    }
  }
  return {
    x: left - STROKE_MARGIN,
    y: top - STROKE_MARGIN,
    width: right - left + 2 * STROKE_MARGIN,
    height: bottom - top + 2 * STROKE_MARGIN,
  };
}

function getFitScale(content, container) {
  return Math.min(
    container.width / content.width,
    container.height / content.height,
  );
}

/**
 * Returns the size of the uploaded image and the transform that draws the
 * strokes on it: cropped, within MAX_SIGNATURE_SIZE, proportions kept.
 *
 * @param {Stroke[]} strokes At least one point.
 * @returns {Size & Transform}
 */
export function getCropGeometry(strokes) {
  const bounds = getStrokeBounds(strokes);
  const scale = Math.min(
    getFitScale(bounds, MAX_SIGNATURE_SIZE),
    MAX_CROP_SCALE,
  );
  return {
    width: Math.max(1, Math.round(bounds.width * scale)),
    height: Math.max(1, Math.round(bounds.height * scale)),
    scale,
    offsetX: -bounds.x * scale,
    offsetY: -bounds.y * scale,
  };
}

/**
 * Returns `strokes` when they lie inside a pad of `padSize`, otherwise a copy
 * that is centered on it and reduced as far as needed.
 *
 * @param {Stroke[]} strokes
 * @param {Size} padSize
 * @returns {Stroke[]}
 */
export function fitStrokes(strokes, padSize) {
  const isInside = ({x, y}) =>
    x >= 0 && y >= 0 && x <= padSize.width && y <= padSize.height;
  if (strokes.every(stroke => stroke.points.every(isInside))) {
    return strokes;
  }
  const bounds = getStrokeBounds(strokes);
  const scale = Math.min(getFitScale(bounds, padSize), 1);
  const offsetX = padSize.width / 2 - (bounds.x + bounds.width / 2) * scale;
  const offsetY = padSize.height / 2 - (bounds.y + bounds.height / 2) * scale;
  return strokes.map(stroke => ({
    ...stroke,
    points: stroke.points.map(point => ({
      ...point,
      x: point.x * scale + offsetX,
      y: point.y * scale + offsetY,
    })),
  }));
}
