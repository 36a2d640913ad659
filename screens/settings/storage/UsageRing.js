import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';
import { CACHE_KINDS, DATA_KINDS } from './storageKinds';

const SIZE = 150;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 22;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const listArcs = ({ sizes, totalBytes }) => {
  const arcs = [];
  let offset = 0;
  for (const { kind, color } of [...CACHE_KINDS, ...DATA_KINDS]) {
    const length = (sizes[kind] / totalBytes) * CIRCUMFERENCE;
    arcs.push({ kind, color, offset, length });
    offset += length;
  }
  return arcs.filter(({ length }) => length > 0);
};

/** Each kind's share of `usage`, clockwise from the top. The rows give the same figures as text. */
const UsageRing = ({ usage }) => {
  const { toDp } = useTheme();
  return (
    <Svg aria-hidden width={toDp(SIZE)} height={toDp(SIZE)} viewBox={`0 0 ${SIZE} ${SIZE}`}>
      {listArcs(usage).map(({ kind, color, offset, length }) => (
        <Circle
          key={kind}
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray={[length, CIRCUMFERENCE]}
          strokeDashoffset={-offset}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      ))}
    </Svg>
  );
};

export default UsageRing;
