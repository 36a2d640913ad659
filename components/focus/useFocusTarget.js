import { useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';

import {
  FocusGroupContext,
  FocusManagerContext,
  FocusRequestContext,
  FocusScopeContext,
} from './focusContexts';

/** Registers one view with the focus manager, and returns its focus state and event handlers. */
export const useFocusTarget = ({ isPreferred, isLastResort, isReturnTarget, isTextEntry }) => {
  const focusManager = useContext(FocusManagerContext);
  const scope = useContext(FocusScopeContext);
  const group = useContext(FocusGroupContext);
  const completeFocusRequest = useContext(FocusRequestContext);
  const viewRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [target] = useState(() => ({ scope, group, viewRef, setIsFocused, hasNativeFocus: false }));

  // A layout effect unregisters the target before Android's blur event for the removed view.
  useLayoutEffect(() => focusManager.registerTarget(target), [focusManager, target]);

  useEffect(() => {
    focusManager.updateTarget(target, { isPreferred, isLastResort, isReturnTarget, isTextEntry });
  }, [focusManager, target, isPreferred, isLastResort, isReturnTarget, isTextEntry]);

  useEffect(() => {
    if (completeFocusRequest) {
      focusManager.focusTarget(target);
      completeFocusRequest();
    }
  }, [focusManager, target, completeFocusRequest]);

  return {
    viewRef,
    isFocused,
    isInActiveScope: () => scope?.isActive ?? true,
    focus: () => focusManager.focusTarget(target),
    reportFocus: () => focusManager.reportFocus(target),
    reportBlur: () => focusManager.reportBlur(target),
    reportPress: () => focusManager.reportPress(target),
  };
};
