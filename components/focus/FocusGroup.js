import { useId } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { FocusGroupContext } from './focusContexts';

/**
 * A region that the D-pad enters at the element it last left, and in which focus moves to a
 * neighbour when the focused element is removed. It must contain a focusable element.
 * `trappedDirections` lists the directions in which focus cannot leave it.
 */
const FocusGroup = ({ trappedDirections = [], children, ...viewProps }) => {
  const { FocusGuide } = useAdapters().focus;
  const groupId = useId();

  return (
    <FocusGuide
      autoFocus
      trapFocusUp={trappedDirections.includes('up')}
      trapFocusDown={trappedDirections.includes('down')}
      trapFocusLeft={trappedDirections.includes('left')}
      trapFocusRight={trappedDirections.includes('right')}
      {...viewProps}
    >
      <FocusGroupContext value={groupId}>{children}</FocusGroupContext>
    </FocusGuide>
  );
};

export default FocusGroup;
