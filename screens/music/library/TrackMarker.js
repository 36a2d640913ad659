import { View } from 'react-native';

import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';

/** The start of a track's row: its number, or a speaker while it is the current track. */
const TrackMarker = ({ number, isCurrent, isFocused }) => (
  <View style={useStyles().marker}>
    {isCurrent ? (
      <Icon name="volume-medium" size={20} color={isFocused ? 'onFocus' : 'accentText'} />
    ) : (
      <ThemedText variant="metadata" color={isFocused ? 'onFocus' : 'secondaryText'} isTabular>
        {number ?? '–'}
      </ThemedText>
    )}
  </View>
);

const useStyles = createStylesHook(() => ({ marker: { minWidth: 24, alignItems: 'center' } }));

export default TrackMarker;
