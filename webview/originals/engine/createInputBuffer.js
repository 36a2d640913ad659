import { PORT_COUNT } from '../../../services/games/page/controls';

const ACTION = 'action';
// RetroPad button ids. B, Start and A are all the one action button.
const CONTROLS_BY_BUTTON_ID = {
  0: ACTION,
  3: ACTION,
  4: 'up',
  5: 'down',
  6: 'left',
  7: 'right',
  8: ACTION,
};

const isDirection = (control) => control !== ACTION;

/**
 * Collects button changes between frames. Presses are queued and delivered one a frame, so a
 * remote's press and release within a single frame still counts, and in the right order.
 */
export const createInputBuffer = () => {
  const ports = Array.from({ length: PORT_COUNT }, () => ({ heldIds: new Set(), presses: [] }));

  return {
    setInput: (port, buttonId, value) => {
      const control = CONTROLS_BY_BUTTON_ID[buttonId];
      if (!control || !ports[port]) return;
      const { heldIds, presses } = ports[port];
      if (!value) {
        heldIds.delete(buttonId);
      } else if (!heldIds.has(buttonId)) {
        heldIds.add(buttonId);
        presses.push(control);
      }
    },
    /** Returns one input a port. `heldDirections` is ordered from oldest to newest. */
    takeInputs: () =>
      ports.map(({ heldIds, presses }) => {
        const press = presses.shift() ?? null;
        return {
          isActionPressed: press === ACTION,
          pressedDirection: isDirection(press) ? press : null,
          heldDirections: [...heldIds].map((id) => CONTROLS_BY_BUTTON_ID[id]).filter(isDirection),
        };
      }),
    discardPresses: () => ports.forEach(({ presses }) => presses.splice(0)),
  };
};
