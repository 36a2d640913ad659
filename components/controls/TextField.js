import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { createStylesHook } from '../../styles/createStylesHook';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../styles/metrics';
import FocusableView from '../focus/FocusableView';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

/**
 * The D-pad stops on the frame, and OK opens the keyboard, so that passing a field never opens it.
 * A search field (`isSearch`) shows its label as the placeholder. Other props go to the TextInput.
 */
const TextField = ({
  label,
  errorText,
  isSearch = false,
  isPreferred = false,
  isDisabled = false,
  style,
  onSubmitEditing,
  ...inputProps
}) => {
  const { colors, isTv } = useTheme();
  const styles = useStyles();
  const frameRef = useRef(null);
  const inputRef = useRef(null);
  const [isEditing, setIsEditing] = useState(false);

  // A submitted input gives up focus, which would leave the remote with none.
  const handleSubmit = (event) => {
    if (isTv) {
      frameRef.current.focus();
    }
    onSubmitEditing?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {!isSearch && (
        <ThemedText variant="metadata" color="secondaryText">
          {label}
        </ThemedText>
      )}
      <FocusableView
        ref={frameRef}
        role="none"
        accessible={false}
        isTextEntry
        isPreferred={isPreferred}
        isDisabled={isDisabled}
        pressedScale={1}
        style={[
          styles.frame,
          Boolean(errorText) && styles.invalidFrame,
          isEditing && !isDisabled && styles.focusedFrame,
        ]}
        focusedStyle={styles.focusedFrame}
        onPress={() => inputRef.current.focus()}
      >
        {isSearch && <Icon name="search-outline" size={20} color="secondaryText" />}
        <TextInput
          // A focus guide would keep offering focus to a disabled input, but forgets a removed one.
          key={isDisabled}
          ref={inputRef}
          aria-label={label}
          editable={!isDisabled}
          placeholder={isSearch ? label : undefined}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          enterKeyHint={isSearch ? 'search' : 'done'}
          autoCorrect={false}
          disableFullscreenUI
          style={styles.input}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
          onSubmitEditing={handleSubmit}
          {...inputProps}
        />
      </FocusableView>
      {Boolean(errorText) && (
        <ThemedText role="alert" variant="metadata" color="accentText">
          {errorText}
        </ThemedText>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors, typography, isTv }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.control,
  },
  invalidFrame: { borderColor: colors.accentText },
  focusedFrame: { borderColor: colors.focus },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: isTv ? 40 : MINIMUM_TOUCH_SIZE - 4,
    padding: 0,
    fontFamily: typography.label.fontFamily,
    fontSize: typography.label.fontSize,
    color: colors.text,
  },
}));

export default TextField;
