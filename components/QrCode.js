import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useTheme } from '../context/ThemeContext';
import { BRAND_COLORS } from '../styles/colors';
import { createStylesHook } from '../styles/createStylesHook';
import { RADII } from '../styles/metrics';

/** Dark on white with a quiet zone, in either theme, as scanners need. `size` is in design units. */
const QrCode = ({ text, label, size }) => {
  const { toDp } = useTheme();
  return (
    <View role="img" accessible aria-label={label} style={useStyles().frame}>
      <QRCode value={text} size={toDp(size)} ecl="L" color={BRAND_COLORS.midnight} />
    </View>
  );
};

const useStyles = createStylesHook(() => ({
  frame: { padding: 14, borderRadius: RADII.card, backgroundColor: BRAND_COLORS.white },
}));

export default QrCode;
