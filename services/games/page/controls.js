export const PORT_COUNT = 4;

/** RetroPad buttons. A name's index is its libretro id. */
export const BUTTON_NAMES = [
  'b',
  'y',
  'select',
  'start',
  'up',
  'down',
  'left',
  'right',
  'a',
  'x',
  'l',
  'r',
  'l2',
  'r2',
  'l3',
  'r3',
];

/** Analogue stick directions. Their ids follow those of the buttons. */
export const STICK_DIRECTION_NAMES = [
  'leftStickRight',
  'leftStickLeft',
  'leftStickDown',
  'leftStickUp',
  'rightStickRight',
  'rightStickLeft',
  'rightStickDown',
  'rightStickUp',
];

export const CONTROL_NAMES = [...BUTTON_NAMES, ...STICK_DIRECTION_NAMES];

/**
 * What each system prints on its buttons, by RetroPad control, without the D-pad, Start and
 * Select. The first entry is the button that confirms, which a remote's OK presses.
 */
export const SYSTEM_BUTTON_LABELS = {
  nes: { a: 'A', b: 'B' },
  snes: { a: 'A', b: 'B', x: 'X', y: 'Y', l: 'L', r: 'R' },
  genesis: { a: 'C', b: 'B', y: 'A', l: 'X', x: 'Y', r: 'Z' },
  n64: {
    b: 'A',
    y: 'B',
    l2: 'Z',
    l: 'L',
    r: 'R',
    rightStickUp: 'C▲',
    rightStickDown: 'C▼',
    rightStickLeft: 'C◀',
    rightStickRight: 'C▶',
  },
  ps1: { b: '✕', a: '○', y: '□', x: '△', l: 'L1', r: 'R1', l2: 'L2', r2: 'R2' },
  original: { a: 'OK' },
};

/** Returns the `labels` parameter of the `start` command. */
export const getControlLabels = (t) => ({
  menu: t('gamePage.controls.menu'),
  fastForward: t('gamePage.controls.fastForward'),
  rewind: t('gamePage.controls.rewind'),
  start: t('gamePage.controls.start'),
  select: t('gamePage.controls.select'),
  directions: t('gamePage.controls.directions'),
  stick: t('gamePage.controls.stick'),
});
