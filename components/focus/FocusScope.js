import { useContext, useEffect, useLayoutEffect, useState } from 'react';

import { useTheme } from '../../context/ThemeContext';
import { createFocusScope, setScopeActive } from './createFocusManager';
import { FocusGroupContext, FocusManagerContext, FocusScopeContext } from './focusContexts';

/** A screen or a dialog. In the TV layout it takes focus when it becomes active. */
const FocusScope = ({ isActive = true, children }) => {
  const focusManager = useContext(FocusManagerContext);
  const ownsFocus = useTheme().isTv && isActive;
  const parentScope = useContext(FocusScopeContext);
  const [scope] = useState(() => createFocusScope(parentScope));

  useLayoutEffect(() => setScopeActive(scope, isActive), [scope, isActive]);

  useEffect(
    () => (ownsFocus ? focusManager.activateScope(scope) : undefined),
    [focusManager, scope, ownsFocus],
  );

  return (
    <FocusScopeContext value={scope}>
      <FocusGroupContext value={null}>{children}</FocusGroupContext>
    </FocusScopeContext>
  );
};

export default FocusScope;
