import { BUTTON_NAMES, CONTROL_NAMES, PORT_COUNT } from '../../services/games/page/controls';
import { PRESS_THRESHOLD } from './readGamepad';

const STICK_AS_DIRECTIONS = {
  leftStickUp: 'up',
  leftStickDown: 'down',
  leftStickLeft: 'left',
  leftStickRight: 'right',
};
// An original game has one action, so every face button performs it.
const FACE_BUTTONS_AS_ACTION = { b: 'a', x: 'a', y: 'a' };
// With Select held, these controls are hotkeys and not game input.
const SELECT_HOTKEYS = { start: 'menu', r: 'fastForward', l: 'rewind' };

/**
 * Merges input sources (gamepads, keys, touch, the app) into four ports, and calls
 * `setInput(portIndex, control, value)` for each change. A source's `controls` hold its active
 * controls and hotkeys (`menu`, `fastForward`, `rewind`), with values above 0 and up to 1.
 */
export const createInputRouter = ({ traits, setInput, onHotkeysChange, onMenu }) => {
  const aliases = {
    ...(!traits.hasStick && STICK_AS_DIRECTIONS),
    ...(traits.system === 'original' && FACE_BUTTONS_AS_ACTION),
  };
  const sources = new Map();
  const portValues = Array.from({ length: PORT_COUNT }, () => ({}));
  let heldHotkeys = '';
  let isEnabled = true;

  const translateControls = (controls) => {
    const translated = {};
    for (const [name, value] of Object.entries(controls)) {
      const control = (controls.select && SELECT_HOTKEYS[name]) || aliases[name] || name;
      const isButton = BUTTON_NAMES.includes(control);
      if (!isButton || value >= PRESS_THRESHOLD) translated[control] = isButton ? 1 : value;
    }
    if (Object.values(SELECT_HOTKEYS).some((hotkey) => translated[hotkey])) {
      delete translated.select;
    }
    return translated;
  };

  const isHotkeyHeld = (name) => [...sources.values()].some(({ values }) => values[name]);

  const applySources = () => {
    portValues.forEach((currentValues, portIndex) => {
      const portSources = [...sources.values()].filter((source) => source.portIndex === portIndex);
      for (const control of CONTROL_NAMES) {
        const value = Math.max(0, ...portSources.map(({ values }) => values[control] ?? 0));
        if (value !== (currentValues[control] ?? 0)) setInput(portIndex, control, value);
        currentValues[control] = value;
      }
    });
    const previousHotkeys = heldHotkeys;
    heldHotkeys = ['fastForward', 'rewind'].filter(isHotkeyHeld).join();
    if (heldHotkeys !== previousHotkeys) onHotkeysChange();
  };

  const updateSource = (sourceId, portIndex, controls) => {
    const previous = sources.get(sourceId);
    const signature = JSON.stringify([portIndex, controls]);
    if (previous?.signature === signature) return;

    // A control pressed while input was disabled is ignored until it is released.
    const names = Object.keys(controls);
    const ignoredNames = names.filter(
      (name) => !isEnabled || previous?.ignoredNames.includes(name),
    );
    const values = translateControls(
      Object.fromEntries(Object.entries(controls).filter(([name]) => !ignoredNames.includes(name))),
    );
    // The menu opens on release. It takes the focus, and the WebView would miss a later release.
    const isMenuPending = Boolean(values.menu || previous?.isMenuPending);
    const isMenuReleased = isMenuPending && !controls.menu && !controls.select && !controls.start;
    sources.set(sourceId, {
      portIndex,
      signature,
      names,
      ignoredNames,
      values: isMenuPending ? {} : values,
      isMenuPending: isMenuPending && !isMenuReleased,
    });
    applySources();
    if (isMenuReleased) onMenu();
  };

  const setEnabled = (shouldEnable) => {
    isEnabled = shouldEnable;
    if (isEnabled) return;
    sources.forEach((source) =>
      Object.assign(source, { values: {}, ignoredNames: source.names, isMenuPending: false }),
    );
    applySources();
  };

  return { updateSource, setEnabled, isHotkeyHeld };
};
