import i18next from 'i18next';
import { useImperativeHandle, useRef, useState } from 'react';
import { Animated, Pressable } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { DURATIONS_MS } from '../../styles/metrics';
import { useFocusTarget } from './useFocusTarget';
import { useScaleAnimation } from './useScaleAnimation';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const DISABLED_STYLE = { opacity: 0.45 };
// Still dimmer than an enabled control, but bright enough to show where focus is.
const FOCUSED_DISABLED_STYLE = { opacity: 0.8 };
const PRESS_ACTIONS = [{ name: 'activate' }];
const PRESS_AND_LONG_PRESS_ACTIONS = [...PRESS_ACTIONS, { name: 'longpress' }];

/**
 * The one primitive for touch, the remote and TalkBack. `children` may be a function of
 * `isFocused`. A disabled view stays focusable on a TV, and on a phone while it has focus.
 * `isPreferred` makes it the first to get focus on its screen, and `isLastResort` the last.
 * `isReturnTarget` lets Back return to a view outside any screen. `ref.focus()` moves focus to it.
 * `isTextEntry` shows its focus after a touch too.
 */
const FocusableView = ({
  ref,
  label,
  role = 'button',
  isPreferred = false,
  isLastResort = false,
  isReturnTarget = false,
  isTextEntry = false,
  isDisabled = false,
  isFocusable = true,
  focusedScale = 1,
  pressedScale = PRESSED_SCALE,
  style,
  focusedStyle,
  onPress,
  onLongPress,
  onFocus,
  onBlur,
  children,
  ...pressableProps
}) => {
  const { viewRef, isFocused, isInActiveScope, focus, reportFocus, reportBlur, reportPress } =
    useFocusTarget({
      isPreferred,
      isLastResort,
      isReturnTarget,
      isTextEntry,
    });
  const { isTv } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const restingScale = isFocused ? focusedScale : 1;
  const scale = useScaleAnimation(
    isPressed && !isDisabled ? restingScale * pressedScale : restingScale,
    isPressed ? DURATIONS_MS.press : DURATIONS_MS.focus,
  );
  const isPressPendingRef = useRef(false);
  // Android takes focus from a view with aria-disabled, so such a view tells TalkBack with a hint.
  const retainsFocus = isTv || isFocused;

  useImperativeHandle(ref, () => ({ focus }));

  // A screen that is fading out still gets the second of two quick presses.
  const runAction = (action) => {
    if (!isDisabled && isInActiveScope()) {
      reportPress();
      action?.();
    }
  };

  const handlePressIn = () => {
    isPressPendingRef.current = true;
    setIsPressed(true);
  };

  // A box that does not report as a television follows each OK with a click, also after a long
  // press, so only the first action after a press-in counts.
  const completePress = (action) => {
    if (isPressPendingRef.current) {
      isPressPendingRef.current = false;
      runAction(action);
    }
  };

  // A long press that opens a dialog sends its key-up to the dialog's window.
  const handleLongPress = () => {
    setIsPressed(false);
    completePress(onLongPress);
  };

  const handleFocus = () => {
    reportFocus();
    onFocus?.();
  };

  const handleBlur = () => {
    reportBlur();
    setIsPressed(false);
    onBlur?.();
  };

  return (
    <AnimatedPressable
      ref={viewRef}
      role={role}
      aria-label={label}
      aria-disabled={isDisabled && !retainsFocus}
      accessibilityHint={isDisabled && retainsFocus ? i18next.t('common.unavailable') : undefined}
      focusable={isFocusable}
      tabIndex={isFocusable ? 0 : -1}
      // On a television, Pressable drops TalkBack's click, so the actions are declared.
      accessibilityActions={onLongPress ? PRESS_AND_LONG_PRESS_ACTIONS : PRESS_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        runAction(nativeEvent.actionName === 'longpress' ? onLongPress : onPress)
      }
      scrollSnapAlign="center"
      onPressIn={handlePressIn}
      onPressOut={() => setIsPressed(false)}
      onPress={() => completePress(onPress)}
      onLongPress={onLongPress && handleLongPress}
      onFocus={handleFocus}
      onBlur={handleBlur}
      style={[
        style,
        isDisabled && (isFocused ? FOCUSED_DISABLED_STYLE : DISABLED_STYLE),
        isFocused && focusedStyle,
        { transform: [{ scale }] },
      ]}
      {...pressableProps}
    >
      {typeof children === 'function' ? children(isFocused) : children}
    </AnimatedPressable>
  );
};

export default FocusableView;
