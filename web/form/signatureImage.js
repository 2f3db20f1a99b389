import SignaturePad from 'signature_pad';
import {getCropGeometry} from '../../src/utils/signature';

/** Returns a canvas with `strokes` cropped and scaled, on white. */
export function drawSignature(strokes) {
  const {width, height, scale, offsetX, offsetY} = getCropGeometry(strokes);
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;

  const pad = new SignaturePad(canvas, {backgroundColor: '#FFFFFF'});
  pad.off();
  canvas.getContext('2d').setTransform(scale, 0, 0, scale, offsetX, offsetY);
  pad.fromData(strokes, {clear: false});
  return canvas;
}

/** @returns {Promise<Blob>} The PNG to upload. */
export function encodeSignature(strokes) {
  return new Promise(resolve =>
    drawSignature(strokes).toBlob(resolve, 'image/png'),
  );
}
