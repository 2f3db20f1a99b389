import QRCode from 'qrcode';

/**
 * Returns the SVG `path` of the dark modules, each a unit square, and the
 * symbol's side in modules. It has no quiet zone.
 */
export function buildQrCodePath(text) {
  const {size, data} = QRCode.create(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return {path: squares.join(''), moduleCount: size};
}
