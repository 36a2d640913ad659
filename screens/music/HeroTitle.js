import ThemedText from '../../components/ThemedText';
import { useTheme } from '../../context/ThemeContext';

// Classical works and stations have long names, which often differ only at the end.
const LONG_TITLE_LENGTH = 40;

/** The name beside a cover. A long one is set smaller, so that more of it shows. */
const HeroTitle = ({ title }) => {
  const { isLandscapePhone, isTv } = useTheme();
  const longVariant = isTv ? 'title' : 'heading';

  return (
    <ThemedText
      role="heading"
      variant={title.length > LONG_TITLE_LENGTH ? longVariant : 'hero'}
      numberOfLines={isLandscapePhone ? 2 : 3}
    >
      {title}
    </ThemedText>
  );
};

export default HeroTitle;
