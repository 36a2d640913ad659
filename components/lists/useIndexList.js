import { useImperativeHandle, useMemo, useRef, useState } from 'react';

import { FocusRequestContext } from '../focus/focusContexts';
import { useFocusScrollProps } from '../focus/useFocusScrollProps';

// Rows are addressed by index, so an insertion changes what a cell shows and never moves focus.
const MAINTAIN_POSITION_OPTIONS = { disabled: true };

/**
 * Returns the FlashList props for a list of `itemCount` cells drawn by `renderCell(index)`, and
 * gives `ref` the function `focusIndex(index)`, which scrolls to a cell and focuses it.
 */
export const useIndexList = ({ ref, itemCount, renderCell }) => {
  const listRef = useRef(null);
  const [requestedIndex, setRequestedIndex] = useState(null);
  const data = useMemo(() => Array.from({ length: itemCount }, (_, index) => index), [itemCount]);

  useImperativeHandle(ref, () => ({
    focusIndex: async (index) => {
      await listRef.current.scrollToIndex({ index, animated: false });
      setRequestedIndex(index);
    },
  }));

  const completeFocusRequest = () => setRequestedIndex(null);

  return {
    ...useFocusScrollProps(),
    ref: listRef,
    data,
    keyExtractor: String,
    maintainVisibleContentPosition: MAINTAIN_POSITION_OPTIONS,
    renderItem: ({ index }) => (
      <FocusRequestContext value={index === requestedIndex ? completeFocusRequest : null}>
        {renderCell(index)}
      </FocusRequestContext>
    ),
  };
};
