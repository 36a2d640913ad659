export const FRAMES_PER_SECOND = 60;

// Games position everything in these logical pixels, whatever the size of the canvas.
export const SCREEN_WIDTH = 960;
export const SCREEN_HEIGHT = 540;

export const DIRECTION_VECTORS = {
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
};
export const DIRECTIONS = Object.keys(DIRECTION_VECTORS);
