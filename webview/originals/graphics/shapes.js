import { FULL_TURN } from '../engine/math';

export const fillEllipse = (context, x, y, radiusX, radiusY, color) => {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, FULL_TURN);
  context.fill();
};

export const fillCircle = (context, x, y, radius, color) =>
  fillEllipse(context, x, y, radius, radius, color);

export const fillRectangle = (context, x, y, width, height, color) => {
  context.fillStyle = color;
  context.fillRect(x, y, width, height);
};

// CanvasRenderingContext2D.roundRect needs Chrome 99, which is newer than many TV boxes' WebView.
export const fillRoundedRectangle = (context, x, y, width, height, radius, color) => {
  context.fillStyle = color;
  context.beginPath();
  context.moveTo(x + radius, y);
  context.arcTo(x + width, y, x + width, y + height, radius);
  context.arcTo(x + width, y + height, x, y + height, radius);
  context.arcTo(x, y + height, x, y, radius);
  context.arcTo(x, y, x + width, y, radius);
  context.fill();
};

/** `coordinates` alternate x and y. */
const tracePath = (context, coordinates) => {
  context.beginPath();
  for (let index = 0; index < coordinates.length; index += 2) {
    context.lineTo(coordinates[index], coordinates[index + 1]);
  }
};

const strokePath = (context, width, color) => {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke();
};

export const fillPolygon = (context, coordinates, color) => {
  tracePath(context, coordinates);
  context.fillStyle = color;
  context.fill();
};

export const strokeLine = (context, coordinates, width, color) => {
  tracePath(context, coordinates);
  strokePath(context, width, color);
};

/** Strokes clockwise from `start` to `end`, both in turns from the top of the circle. */
export const strokeArc = (context, { x, y, radius, start = 0, end = 1, width, color }) => {
  context.beginPath();
  context.arc(x, y, radius, (start - 0.25) * FULL_TURN, (end - 0.25) * FULL_TURN);
  strokePath(context, width, color);
};

export const fillStar = (context, x, y, radius, color, pointCount = 5, innerRatio = 0.52) => {
  const coordinates = Array.from({ length: pointCount * 2 }, (_, index) => {
    const angle = (index / pointCount / 2) * FULL_TURN;
    const distance = index % 2 === 0 ? radius : radius * innerRatio;
    return [x + Math.sin(angle) * distance, y - Math.cos(angle) * distance];
  });
  fillPolygon(context, coordinates.flat(), color);
};

/** Calls `draw` with the origin moved to `x`, `y`. A positive `squash` widens and flattens. */
export const drawTransformed = (
  context,
  { x = 0, y = 0, scale = 1, squash = 0, rotation = 0, opacity = 1 },
  draw,
) => {
  context.save();
  context.translate(x, y);
  context.rotate(rotation);
  context.scale(scale * (1 + squash), scale * (1 - squash));
  context.globalAlpha *= opacity;
  draw();
  context.restore();
};
