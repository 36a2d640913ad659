import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { useTheme } from '../context/ThemeContext';
import { BRAND_COLORS } from '../styles/colors';
import { createStylesHook } from '../styles/createStylesHook';
import { RADII } from '../styles/metrics';

/** One unit square for each dark module. */
const createModulePath = (modules) =>
  modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');

/** Dark on white with a quiet zone, in either theme, as scanners need. `size` is in design units. */
const QrCode = ({ text, label, size }) => {
  const { toDp } = useTheme();
  const styles = useStyles();
  const code = useMemo(() => encode(text, { ecc: 'L', border: 0 }), [text]);

  return (
    <View role="img" accessible aria-label={label} style={styles.frame}>
      <Svg width={toDp(size)} height={toDp(size)} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Path d={createModulePath(code.data)} fill={BRAND_COLORS.midnight} />
      </Svg>
    </View>
  );
};

const useStyles = createStylesHook(() => ({
  frame: { padding: 14, borderRadius: RADII.card, backgroundColor: BRAND_COLORS.white },
}));

export default QrCode;
