// The jar is drawn in a 60 x 96 view box. The app icon uses the same shapes.
export const JAR_WIDTH = 60;
export const JAR_HEIGHT = 96;

export const RIM_Y = 14;
export const FOOD_LEVEL_Y = 28;

export const JAR_COLORS = {
  glass: '#e9f6fc',
  outline: '#7fb0c7',
  metal: '#aab6c2',
  metalShadow: '#7d8b99',
  highlight: '#ffffff',
};

export const JAR_PATHS = {
  glass: 'M14 14H46V17C46 21 56 22 56 32V84Q56 94 46 94H14Q4 94 4 84V32C4 22 14 21 14 17Z',
  liquid: 'M6.6 28H53.4Q54.2 30 54.2 32V84Q54.2 92.2 46 92.2H14Q5.8 92.2 5.8 84V32Q5.8 30 6.6 28Z',
  lid: 'M13 2H47Q50 2 50 5V11Q50 14 47 14H13Q10 14 10 11V5Q10 2 13 2Z',
  lidThreads: 'M12 6.2H48M12 10H48',
  highlight: 'M10.5 38V62',
};

function createGrid({ columnCount, rowCount, x, y, columnPitch, rowPitch }) {
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowOffset = rowIndex % 2 === 0 ? -1.5 : 1.5;
    return {
      x: x + (index % columnCount) * columnPitch + rowOffset,
      y: y + rowIndex * rowPitch,
      // A fixed pseudo-random tilt from -25 to 25 degrees.
      angle: ((index * 37) % 51) - 25,
    };
  });
}

const LARGE_GRID = createGrid({
  columnCount: 2,
  rowCount: 3,
  x: 19.5,
  y: 41,
  columnPitch: 21,
  rowPitch: 19,
});
const MEDIUM_GRID = createGrid({
  columnCount: 3,
  rowCount: 4,
  x: 16,
  y: 38,
  columnPitch: 14,
  rowPitch: 14.6,
});
const SMALL_GRID = createGrid({
  columnCount: 4,
  rowCount: 6,
  x: 14.3,
  y: 35.5,
  columnPitch: 10.5,
  rowPitch: 10,
});

/** Each shape is a path centered on the origin, and the placements at which it is drawn. */
export const PIECE_SHAPES = {
  none: { path: '', placements: [] },
  wedge: { path: 'M-10 -4.5Q0 -1.5 10 -4.5A10 10.5 0 0 1 -10 -4.5Z', placements: LARGE_GRID },
  chunk: {
    path: 'M-7 -6Q0 -9 6 -7Q10 -3 8.5 4Q4 8.5 -4 7Q-11 3 -7 -6Z',
    placements: LARGE_GRID,
  },
  round: { path: 'M-6.3 0A6.3 6.3 0 1 0 6.3 0A6.3 6.3 0 1 0 -6.3 0Z', placements: MEDIUM_GRID },
  coin: { path: 'M-6.6 0A6.6 4.8 0 1 0 6.6 0A6.6 4.8 0 1 0 -6.6 0Z', placements: MEDIUM_GRID },
  cube: {
    path: 'M-3 -5H3Q5 -5 5 -3V3Q5 5 3 5H-3Q-5 5 -5 3V-3Q-5 -5 -3 -5Z',
    placements: MEDIUM_GRID,
  },
  kernel: { path: 'M-4 -1.5Q-4 -4 0 -4Q4 -4 4 -1.5L2.5 3Q0 4.6 -2.5 3Z', placements: SMALL_GRID },
  bean: {
    path: 'M-4.8 0Q-4.8 -3.4 -2 -2.8Q0 -1.8 2 -2.8Q4.8 -3.4 4.8 0Q4.4 3.4 0 3.4Q-4.4 3.4 -4.8 0Z',
    placements: SMALL_GRID,
  },
  stick: {
    path: 'M-3 -24A3 3 0 0 1 3 -24V24A3 3 0 0 1 -3 24Z',
    placements: [
      { x: 13, y: 61, angle: -3 },
      { x: 21.5, y: 59, angle: 3 },
      { x: 30, y: 62, angle: -3 },
      { x: 38.5, y: 59, angle: 3 },
      { x: 47, y: 61, angle: -2 },
    ],
  },
};
