import { View } from 'react-native';

import LinkBanner from '../../components/controls/LinkBanner';
import FocusGroup from '../../components/focus/FocusGroup';
import Icon from '../../components/Icon';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';

/** A full-width link between Home's rows. */
const HomeBanner = ({ icon, style, ...bannerProps }) => {
  const styles = useStyles();

  return (
    <FocusGroup scrollSnapAlign="start" trappedDirections={['right']} style={style}>
      <LinkBanner
        leading={
          <View style={styles.icon}>
            <Icon name={icon} size={22} color="onAccent" />
          </View>
        }
        {...bannerProps}
      />
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  icon: { padding: 9, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));

export default HomeBanner;
