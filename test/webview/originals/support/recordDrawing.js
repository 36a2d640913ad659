import { drawTransformed } from '../../../../webview/originals/graphics/shapes';

/** Returns every canvas call and property change with which `game` draws `state`, as text. */
export const recordDrawing = (game, state, strings) => {
  const calls = [];
  const context = new Proxy(
    { globalAlpha: 1 },
    {
      get: (properties, name) =>
        properties[name] ??
        ((...parameters) => {
          calls.push(`${name}(${parameters.join()})`);
          return { width: 100, addColorStop: () => {} };
        }),
      set: (_, name, value) => calls.push(`${name} = ${value}`) > 0,
    },
  );
  const drawSprite = (sprite, appearance, placement) =>
    drawTransformed(context, placement, () => sprite.draw(context, appearance));
  const view = {
    context,
    strings,
    drawSprite,
    drawBackground: (_, draw) => draw(context),
    drawTiles: (values, drawTile) => values.forEach((_, index) => drawTile(drawSprite, index)),
  };
  game.sceneRenderers[state.scene](view, state);
  return calls.join('\n');
};
