import { STICK_DIRECTION_NAMES } from '../../services/games/page/controls';

// A resting stick drifts by less than this.
const DEAD_ZONE = 0.15;
export const PRESS_THRESHOLD = 0.5;

// In the order of the Gamepad API's standard layout.
const STANDARD_BUTTONS = 'b a y x l r l2 r2 select start l3 r3 up down left right'.split(' ');

const DEFAULT_BINDINGS = Object.fromEntries([
  ...STANDARD_BUTTONS.map((control, index) => [control, { type: 'button', index }]),
  ...STICK_DIRECTION_NAMES.map((control, index) => [
    control,
    { type: 'axis', index: Math.floor(index / 2), direction: index % 2 === 0 ? 1 : -1 },
  ]),
]);

// Android reports any device with a joystick source, and gives them all the same button count.
const REMOTE_NAME = /remote|\b(?:rcu?|ir|cec)\b|air ?mouse|keyboard|keypad|gpio|uinput|virtual/i;
const GAMEPAD_NAME = /\bwii\b|joystick|game ?pad(?! vendor|\))/i;
const MINIMUM_GAMEPAD_BUTTON_COUNT = 4;

/** Whether a Gamepad API device is a TV remote or the like, which takes no port. */
export const isRemote = ({ id, buttons }) =>
  buttons.length < MINIMUM_GAMEPAD_BUTTON_COUNT ||
  (REMOTE_NAME.test(id.replace(/_/g, ' ')) && !GAMEPAD_NAME.test(id));

export const isSameBinding = (first, second) =>
  first.type === second.type &&
  first.index === second.index &&
  first.direction === second.direction;

/** Returns `[control, binding]` pairs: the user's `mapping`, and each default that it leaves free. */
export const resolveBindings = (mapping = {}) => {
  const isAssigned = (binding) =>
    Object.values(mapping).some((used) => isSameBinding(used, binding));
  const defaults = Object.entries(DEFAULT_BINDINGS).filter(
    ([control, binding]) => !mapping[control] && !isAssigned(binding),
  );
  return [...defaults, ...Object.entries(mapping)];
};

const readBinding = ({ buttons, axes }, { type, index, direction }) => {
  if (type === 'button') return Number(buttons[index]?.pressed ?? false);
  return Math.min(1, ((axes[index] ?? 0) * direction - DEAD_ZONE) / (1 - DEAD_ZONE));
};

/** Returns a gamepad's active controls, each with a value above 0 and up to 1. */
export const readControls = (gamepad, bindings) => {
  const controls = {};
  for (const [control, binding] of bindings) {
    const value = readBinding(gamepad, binding);
    if (value > 0) controls[control] = value;
  }
  return controls;
};

/** Returns the bindings of the buttons and axes that are pressed now. */
export const listPressedBindings = (gamepad) =>
  [
    ...gamepad.buttons.map((button, index) => ({ type: 'button', index })),
    ...gamepad.axes.map((value, index) => ({ type: 'axis', index, direction: value < 0 ? -1 : 1 })),
  ].filter((binding) => readBinding(gamepad, binding) >= PRESS_THRESHOLD);
