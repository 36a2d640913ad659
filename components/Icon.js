import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../context/ThemeContext';

/** A decorative Ionicons glyph. `size` is in design units; `color` is as in ThemedText. */
const Icon = ({ name, size = 24, color = 'text', style }) => {
  const { colors, toDp } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={toDp(size)}
      color={colors[color] ?? color}
      style={style}
    />
  );
};

export default Icon;
