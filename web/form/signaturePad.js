import SignaturePad from 'signature_pad';
import {
  MIN_POINT_DISTANCE,
  SIGNATURE_INK_COLOR,
  fitStrokes,
} from '../../src/utils/signature';
import {preventFling} from './preventFling';

/**
 * Makes `canvas` a drawing surface that keeps its strokes when it is resized.
 * `onChange` receives all strokes after each new one.
 */
export function createSignaturePad(canvas, onChange) {
  const pad = new SignaturePad(canvas, {
    minDistance: MIN_POINT_DISTANCE,
    minWidth: 0.8,
    maxWidth: 1.8,
    penColor: SIGNATURE_INK_COLOR,
  });

  // Setting a canvas's size erases it and resets its transform.
  function resizeCanvas() {
    const {clientWidth: width, clientHeight: height} = canvas;
    if (width === 0 || height === 0) {
      return;
    }
    const pixelRatio = Math.max(window.devicePixelRatio, 1);
    canvas.width = Math.round(width * pixelRatio);
    canvas.height = Math.round(height * pixelRatio);
    canvas.getContext('2d').scale(pixelRatio, pixelRatio);
    pad.fromData(fitStrokes(pad.toData(), {width, height}));
  }

  preventFling(canvas);
  new ResizeObserver(resizeCanvas).observe(canvas);
  pad.addEventListener('endStroke', () => onChange([...pad.toData()]));

  return {setStrokes: strokes => pad.fromData(strokes)};
}
