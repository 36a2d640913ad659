import { SYSTEM_BUTTON_LABELS } from '../../services/games/page/controls';

// Positions and sizes below are for these areas, and scale with the window.
const PORTRAIT = { width: 390, height: 410 };
const LANDSCAPE = { width: 600, height: 384 };
// On a tablet, larger controls would be out of a thumb's reach.
const MAXIMUM_SCALE = 1.2;

// In landscape, the widths beside an original game that its D-pad and its button occupy.
const ORIGINAL_GUTTERS = { left: 174, right: 134 };
const NO_GUTTERS = { left: 0, right: 0 };
const PAD_SIZE = 148;
const SMALL_PAD_SIZE = 104;
const HOTKEY_SIZE = 44;
const SHOULDER = { width: 72, height: 44 };
const SYSTEM_BUTTON = { width: 66, height: 40 };

// [control, x, y, size], from the centre of the face buttons' area.
const DIAMOND = [
  ['x', 0, -54, 60],
  ['a', 54, 0, 60],
  ['b', 0, 54, 60],
  ['y', -54, 0, 60],
];
const FACE_BUTTONS = {
  nes: [
    ['b', -42, 22, 72],
    ['a', 44, -22, 72],
  ],
  snes: DIAMOND,
  genesis: [
    ['y', -60, 46, 56],
    ['b', 0, 28, 56],
    ['a', 60, 10, 56],
    ['l', -66, -16, 44],
    ['x', -12, -34, 44],
    ['r', 42, -52, 44],
  ],
  n64: [
    ['y', -62, 22, 56],
    ['b', -10, 62, 56],
    ['rightStickUp', 24, -72, 44],
    ['rightStickRight', 62, -34, 44],
    ['rightStickDown', 24, 4, 44],
    ['rightStickLeft', -14, -34, 44],
  ],
  ps1: DIAMOND,
  original: [['a', 22, 0, 96]],
};
// From the edge of the screen inwards.
const SHOULDER_BUTTONS = {
  snes: { left: ['l'], right: ['r'] },
  n64: { left: ['l'], right: ['r', 'l2'] },
  ps1: { left: ['l', 'l2'], right: ['r', 'r2'] },
};
const SYSTEMS_WITH_SELECT = ['nes', 'snes', 'ps1'];

// Each anchor is [x, y]. A negative x is measured from the right edge.
const ANCHORS = {
  portrait: {
    rewind: [135, 30],
    menu: [195, 30],
    fastForward: [255, 30],
    shoulderY: 90,
    mainRowY: 214,
    smallPad: [66, 352],
    select: [158, 352],
    start: [232, 352],
    startWithoutSelect: [195, 352],
  },
  landscape: {
    menu: [38, 92],
    rewind: [-92, 92],
    fastForward: [-38, 92],
    shoulderY: 36,
    mainRowY: 220,
    smallPad: [222, 322],
    select: [90, 348],
    start: [-90, 348],
    startWithoutSelect: [-90, 348],
  },
};

const listControls = ({ system, hasStick, canRewind, canFastForward }, anchors) => {
  const createControl = (type, name, [x, y], size) => ({
    type,
    name,
    x,
    y,
    label: SYSTEM_BUTTON_LABELS[system][name],
    ...(typeof size === 'number' ? { width: size, height: size } : size),
  });
  const { mainRowY, shoulderY, smallPad } = anchors;
  const { left = [], right = [] } = SHOULDER_BUTTONS[system] ?? {};
  const getShoulderX = (index) => 16 + SHOULDER.width / 2 + index * (SHOULDER.width + 8);
  const hasSelect = SYSTEMS_WITH_SELECT.includes(system);
  const leftCenter = [92, mainRowY];

  return [
    hasStick && createControl('stick', 'leftStick', leftCenter, PAD_SIZE),
    createControl(
      'pad',
      'pad',
      hasStick ? smallPad : leftCenter,
      hasStick ? SMALL_PAD_SIZE : PAD_SIZE,
    ),
    hasStick &&
      system === 'ps1' &&
      createControl('stick', 'rightStick', [-smallPad[0], smallPad[1]], SMALL_PAD_SIZE),
    ...FACE_BUTTONS[system].map(([name, x, y, size]) =>
      createControl('face', name, [x - 100, mainRowY + y], size),
    ),
    ...left.map((name, index) =>
      createControl('shoulder', name, [getShoulderX(index), shoulderY], SHOULDER),
    ),
    ...right.map((name, index) =>
      createControl('shoulder', name, [-getShoulderX(index), shoulderY], SHOULDER),
    ),
    hasSelect && createControl('system', 'select', anchors.select, SYSTEM_BUTTON),
    system !== 'original' &&
      createControl(
        'system',
        'start',
        hasSelect ? anchors.start : anchors.startWithoutSelect,
        SYSTEM_BUTTON,
      ),
    canRewind && createControl('hotkey', 'rewind', anchors.rewind, HOTKEY_SIZE),
    createControl('hotkey', 'menu', anchors.menu, HOTKEY_SIZE),
    canFastForward && createControl('hotkey', 'fastForward', anchors.fastForward, HOTKEY_SIZE),
  ].filter(Boolean);
};

const fitViewport = (area, aspectRatio) => {
  const width = Math.min(area.width, area.height * aspectRatio);
  return {
    x: area.left + area.width / 2,
    y: area.top + area.height / 2,
    width,
    height: width / aspectRatio,
  };
};

/** Returns the boxes of the viewport and the touch controls, each with `x` and `y` at its centre. */
export const computeLayout = ({ width, height, insets, traits, hasControls }) => {
  const aspectRatio = traits.system === 'original' ? 16 / 9 : 4 / 3;
  if (!hasControls) {
    return { viewport: fitViewport({ left: 0, top: 0, width, height }, aspectRatio), controls: [] };
  }

  const safeArea = {
    left: insets.left,
    top: insets.top,
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
  };
  const isPortrait = height > width;
  const design = isPortrait ? PORTRAIT : LANDSCAPE;
  const scale = Math.min(
    MAXIMUM_SCALE,
    safeArea.width / design.width,
    safeArea.height / design.height,
  );
  const viewportAreaHeight = safeArea.height - design.height * scale;
  // In portrait the controls keep their designed width, centred. In landscape they go to the edges.
  const margin = isPortrait ? (safeArea.width - design.width * scale) / 2 : 0;
  const leftEdge = safeArea.left + margin;
  const rightEdge = safeArea.left + safeArea.width - margin;

  const anchors = isPortrait ? ANCHORS.portrait : ANCHORS.landscape;
  const controls = listControls(traits, anchors).map((control) => ({
    ...control,
    x: (control.x < 0 ? rightEdge : leftEdge) + control.x * scale,
    y: safeArea.top + viewportAreaHeight + control.y * scale,
    width: control.width * scale,
    height: control.height * scale,
  }));
  // A 4:3 viewport leaves the sides free. A 16:9 one shrinks, or the controls would cover its edges.
  const gutters = traits.system === 'original' ? ORIGINAL_GUTTERS : NO_GUTTERS;
  const viewportArea = isPortrait
    ? { ...safeArea, height: viewportAreaHeight }
    : {
        ...safeArea,
        left: safeArea.left + gutters.left * scale,
        width: safeArea.width - (gutters.left + gutters.right) * scale,
      };
  return { viewport: fitViewport(viewportArea, aspectRatio), controls, scale };
};
