const AXES = [
  { overflow: 'overflowY', offset: 'scrollTop', start: 'top', size: 'height' },
  { overflow: 'overflowX', offset: 'scrollLeft', start: 'left', size: 'width' },
];

/**
 * Stands in for the TV fork's `snapToAlignment="item"`: each scrolling ancestor aligns the outermost
 * view inside it that has a snap alignment, and the focused element's own alignment is the centre.
 */
export const scrollToFocus = (focusedElement) => {
  let snapElement = focusedElement;

  for (let ancestor = focusedElement.parentElement; ancestor; ancestor = ancestor.parentElement) {
    const style = getComputedStyle(ancestor);
    for (const { overflow, offset, start, size } of AXES) {
      if (style[overflow] === 'auto') {
        const box = snapElement.getBoundingClientRect();
        const viewport = ancestor.getBoundingClientRect();
        const centeringOffset =
          snapElement.dataset.snapAlign === 'start' ? 0 : (box[size] - viewport[size]) / 2;
        ancestor[offset] += box[start] - viewport[start] + centeringOffset;
      }
    }
    snapElement = ancestor.dataset.snapAlign ? ancestor : snapElement;
  }
};
