export const CREAM = '#FFF5E8';
export const CORAL = '#E76A54';
export const AMBER = '#F4B13E';
export const NAVY = '#213E4D';

const joinMarkup = (children) => children.flat(Infinity).join('');

const drawElement = (name, attributes, ...children) => {
  const attributeMarkup = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${attributeMarkup.join('')}>${joinMarkup(children)}</${name}>`;
};

export const drawDocument = (width, height, ...children) =>
  drawElement('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, children);

const drawGroup = (attributes, ...children) => drawElement('g', attributes, children);

export const drawTransformed = (transform, ...children) => drawGroup({ transform }, children);

export const drawTranslucent = (opacity, ...children) => drawGroup({ opacity }, children);

export const drawCircle = (cx, cy, r, fill) => drawElement('circle', { cx, cy, r, fill });

export const drawEllipse = (cx, cy, rx, ry, fill) =>
  drawElement('ellipse', { cx, cy, rx, ry, fill });

export const drawRectangle = (x, y, width, height, fill, rx = 0) =>
  drawElement('rect', { x, y, width, height, fill, rx });

export const drawPath = (d, fill) => drawElement('path', { d, fill });

export const drawOutlined = (stroke, width, ...children) =>
  drawGroup(
    { stroke, 'stroke-width': width, 'stroke-linecap': 'round', 'stroke-linejoin': 'round' },
    children,
  );

export const drawLine = (d, stroke, width) => drawOutlined(stroke, width, drawPath(d, 'none'));

export const drawRing = (cx, cy, r, stroke, width) =>
  drawOutlined(stroke, width, drawCircle(cx, cy, r, 'none'));

/** Defines a top-to-bottom gradient through evenly spaced `colors`, for the fill `url(#id)`. */
export const defineGradient = (id, colors) =>
  drawElement(
    'linearGradient',
    { id, x2: 0, y2: 1 },
    colors.map((color, index) =>
      drawElement('stop', { offset: index / (colors.length - 1), 'stop-color': color }),
    ),
  );

/** Returns the hex colour that is `ratio` (0 to 1) of the way from `from` to `to`. */
export const mixColors = (from, to, ratio) => {
  const [fromChannels, toChannels] = [from, to].map((color) => Buffer.from(color.slice(1), 'hex'));
  const channels = fromChannels.map((value, index) => value + (toChannels[index] - value) * ratio);
  return `#${channels.toString('hex')}`;
};

export const mapRange = (count, callback) =>
  Array.from({ length: count }, (_, index) => callback(index));

/** Returns a seeded Lehmer generator of numbers from `minimum` to `maximum`. */
export const createRandom = (seed) => {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 987_654_321) % modulus;
  return (minimum, maximum) => {
    state = (state * 48_271) % modulus;
    return minimum + (state / modulus) * (maximum - minimum);
  };
};
