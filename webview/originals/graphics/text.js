import { COLORS } from './colors';

/** Replaces each `{name}` in `template` with `values[name]`. */
export const formatText = (template, values) =>
  template.replace(/\{(\w+)\}/g, (_, name) => values[name]);

const getFont = (size) => `800 ${size}px Figtree, sans-serif`;

/** Draws one line, centred on `y`. A translation wider than `maximumWidth` is set smaller. */
export const drawText = (
  context,
  text,
  { x, y, size = 22, color = COLORS.cream, align = 'center', maximumWidth, hasShadow = false },
) => {
  context.font = getFont(size);
  const width = maximumWidth ? context.measureText(text).width : 0;
  if (width > maximumWidth) context.font = getFont(Math.floor((size * maximumWidth) / width));
  context.textAlign = align;
  context.textBaseline = 'middle';
  if (hasShadow) {
    context.fillStyle = COLORS.night;
    context.fillText(text, x, y + Math.max(2, size / 18));
  }
  context.fillStyle = color;
  context.fillText(text, x, y);
};
