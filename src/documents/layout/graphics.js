import {buildQrCodePath} from '../../utils/qrCode';
import {escapeHtml} from './html';
import {createGraphic} from './rows';

const MARK_PATHS = {
  check: 'M7 12.5l3.5 3.5L17 8.5',
  cross: 'M8 8l8 8M16 8l-8 8',
  warning: 'M12 6.5v7M12 17.2v.1',
};

function createSvg({content, viewBoxSize, size}) {
  return createGraphic(
    `<svg viewBox="0 0 ${viewBoxSize} ${viewBoxSize}" style="width:${size}pt;height:${size}pt">${content}</svg>`,
    size,
  );
}

export function createCheckbox(size = 12) {
  return createGraphic(
    `<div class="checkbox" style="width:${size}pt;height:${size}pt"></div>`,
    size,
  );
}

/** A line to write on, with `height` points of space above it. */
export function createRule(height) {
  return createGraphic(
    `<div class="rule" style="height:${height}pt"></div>`,
    height,
  );
}

/** A check is an outline; the marks that need attention are solid. */
export function createMark(name, size) {
  const [fill, stroke] = name === 'check' ? ['#fff', '#111'] : ['#111', '#fff'];
  const content =
    `<circle cx="12" cy="12" r="11" fill="${fill}" stroke="#111" stroke-width="1.5"/>` +
    `<path d="${MARK_PATHS[name]}" fill="none" stroke="${stroke}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>`;
  return createSvg({content, viewBoxSize: 24, size});
}

export function createImage(dataUri, height) {
  return createGraphic(
    `<img alt="" style="height:${height}pt" src="${escapeHtml(dataUri)}">`,
    height,
  );
}

export function createQrCode(text, size) {
  const {path, moduleCount} = buildQrCodePath(text);
  const content = `<path d="${path}" shape-rendering="crispEdges"/>`;
  return createSvg({content, viewBoxSize: moduleCount, size});
}
