import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';

const WIDTH = 320;
const HEIGHT = 210;
const BODY_PATH =
  'M84 36H236C272 36 288 52 296 84L316 168C324 206 282 222 260 192L240 168H80L60 192C38 222 -4 206 4 168L24 84C32 52 48 36 84 36Z';
const STICK_CENTERS = [
  { cx: 120, cy: 134 },
  { cx: 200, cy: 134 },
];

const createShape = (x, y, width, height = width) => ({
  x: x - width / 2,
  y: y - height / 2,
  width,
  height,
  rx: Math.min(width, height) / 2,
});

/** Returns shapes for `controls`, placed above, below, left and right of the centre. */
const createCross = ({ cx, cy }, distance, size, [up, down, left, right]) => ({
  [up]: createShape(cx, cy - distance, size),
  [down]: createShape(cx, cy + distance, size),
  [left]: createShape(cx - distance, cy, size),
  [right]: createShape(cx + distance, cy, size),
});

const listStickControls = (stick) => ['Up', 'Down', 'Left', 'Right'].map((side) => stick + side);

const CONTROL_SHAPES = {
  l2: createShape(80, 7, 40, 12),
  r2: createShape(240, 7, 40, 12),
  l: createShape(80, 24, 60, 12),
  r: createShape(240, 24, 60, 12),
  select: createShape(142, 78, 24, 11),
  start: createShape(178, 78, 24, 11),
  l3: createShape(STICK_CENTERS[0].cx, STICK_CENTERS[0].cy, 18),
  r3: createShape(STICK_CENTERS[1].cx, STICK_CENTERS[1].cy, 18),
  ...createCross({ cx: 74, cy: 86 }, 18, 17, ['up', 'down', 'left', 'right']),
  ...createCross({ cx: 246, cy: 86 }, 21, 21, ['x', 'b', 'y', 'a']),
  ...createCross(STICK_CENTERS[0], 17, 8, listStickControls('leftStick')),
  ...createCross(STICK_CENTERS[1], 17, 8, listStickControls('rightStick')),
};

/** An unbranded gamepad, `width` dp wide, on which `seenControls` are lit. */
const GamepadDiagram = ({ seenControls, width }) => {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path d={BODY_PATH} fill={colors.divider} />
      {STICK_CENTERS.map((center) => (
        <Circle key={center.cx} {...center} r={26} fill={colors.background} />
      ))}
      {Object.entries(CONTROL_SHAPES).map(([control, shape]) => {
        const isSeen = seenControls.includes(control);
        return (
          <Rect
            key={control}
            {...shape}
            fill={isSeen ? colors.successText : 'none'}
            stroke={isSeen ? colors.successText : colors.switchTrack}
            strokeWidth={1.5}
          />
        );
      })}
    </Svg>
  );
};

export default GamepadDiagram;
