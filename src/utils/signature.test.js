import {
  countStrokePoints,
  fitStrokes,
  getCropGeometry,
  getStrokeBounds,
} from './signature';

function createStroke(...coordinates) {
  return {points: coordinates.map(([x, y]) => ({x, y}))};
}

describe('countStrokePoints', () => {
  it('adds the points of every stroke', () => {
    const strokes = [createStroke([0, 0], [5, 5]), createStroke([9, 9])];
    expect(countStrokePoints(strokes)).toBe(3);
  });

  it('counts an empty pad as zero', () => {
    expect(countStrokePoints([])).toBe(0);
  });
});

describe('getCropGeometry', () => {
  it('reduces a wide signature to 480 px and keeps its proportions', () => {
    const geometry = getCropGeometry([createStroke([6, 6], [954, 194])]);
    expect(geometry).toMatchObject({width: 480, height: 100, scale: 0.5});
  });

  it('reduces a tall signature to 240 px', () => {
    const geometry = getCropGeometry([createStroke([6, 6], [94, 474])]);
    expect(geometry).toMatchObject({width: 50, height: 240});
  });

  it('crops and enlarges strokes in one corner of the pad', () => {
    const geometry = getCropGeometry([createStroke([306, 206], [394, 234])]);
    expect(geometry).toEqual({
      width: 300,
      height: 120,
      scale: 3,
      offsetX: -900,
      offsetY: -600,
    });
  });

  it('gives a straight line a height', () => {
    const geometry = getCropGeometry([createStroke([6, 50], [474, 50])]);
    expect(geometry).toMatchObject({width: 480, height: 12});
  });
});

describe('fitStrokes', () => {
  const padSize = {width: 300, height: 200};

  it('leaves strokes that are inside the pad in place', () => {
    const strokes = [createStroke([10, 10], [290, 190])];
    expect(fitStrokes(strokes, padSize)).toBe(strokes);
  });

  it('centers strokes that are outside the pad, without enlarging them', () => {
    const strokes = [createStroke([400, 20], [500, 60])];
    expect(fitStrokes(strokes, padSize)).toEqual([
      createStroke([100, 80], [200, 120]),
    ]);
  });

  it('reduces strokes that are wider than the pad', () => {
    const strokes = fitStrokes([createStroke([6, 0], [594, 100])], padSize);
    expect(strokes).toEqual([createStroke([3, 75], [297, 125])]);
  });
});

describe('getStrokeBounds', () => {
  it('covers all strokes and a margin for the pen', () => {
    const strokes = [createStroke([20, 30]), createStroke([120, 10])];
    expect(getStrokeBounds(strokes)).toEqual({
      x: 14,
      y: 4,
      width: 112,
      height: 32,
    });
  });
});
