import { drawTransformed } from './shapes';

/**
 * Returns `drawSprite(sprite, appearance, placement)` for `context`, which has `pixelRatio` pixels
 * to a logical pixel. Copying a bitmap costs about a tenth of filling a character's shapes again.
 *
 * A sprite is { draw, width, height }, centred on the origin. `draw(context, appearance)` runs once
 * for each distinct `appearance`, so values that change every frame belong in `placement`.
 */
export const createSpriteRenderer = (context, pixelRatio) => {
  const bitmapsBySprite = new Map();

  const renderBitmap = ({ draw, width, height }, appearance) => {
    const scale = pixelRatio * (appearance.scale ?? 1);
    const canvas = new OffscreenCanvas(Math.floor(width * scale), Math.floor(height * scale));
    const spriteContext = canvas.getContext('2d');
    spriteContext.setTransform(pixelRatio, 0, 0, pixelRatio, canvas.width / 2, canvas.height / 2);
    draw(spriteContext, appearance);
    return canvas.transferToImageBitmap();
  };

  const getBitmap = (sprite, appearance) => {
    if (!bitmapsBySprite.has(sprite)) bitmapsBySprite.set(sprite, new Map());
    const bitmaps = bitmapsBySprite.get(sprite);
    const key = JSON.stringify(appearance);
    if (!bitmaps.has(key)) bitmaps.set(key, renderBitmap(sprite, appearance));
    return bitmaps.get(key);
  };

  return (sprite, appearance, placement) => {
    const bitmap = getBitmap(sprite, appearance);
    const width = bitmap.width / pixelRatio;
    const height = bitmap.height / pixelRatio;
    const { x, y, rotation = 0, squash = 0, scale = 1, opacity = 1 } = placement;
    if (rotation !== 0 || squash !== 0 || scale !== 1 || opacity !== 1) {
      drawTransformed(context, placement, () =>
        context.drawImage(bitmap, -width / 2, -height / 2, width, height),
      );
      return;
    }
    // On whole pixels the copy needs no filtering, so it is both sharper and quicker.
    const snapToPixel = (value) => Math.round(value * pixelRatio) / pixelRatio;
    context.drawImage(
      bitmap,
      snapToPixel(x - width / 2),
      snapToPixel(y - height / 2),
      width,
      height,
    );
  };
};
