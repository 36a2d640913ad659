// An approximation of Android's FocusFinder and of the TV fork's focus guides.

const FOCUSABLE_SELECTOR = '[tabindex="0"], iframe';
const GUIDE_SELECTOR = '[data-auto-focus="true"]';
// Android's weight of the distance along the direction against the distance across it.
const MAJOR_AXIS_WEIGHT = 13;

/** Android searches by layout position, which a focused card's scale does not change. */
const getLayoutBox = (element) => {
  const { x, y, width, height } = element.getBoundingClientRect();
  const left = x + (width - element.offsetWidth) / 2;
  const top = y + (height - element.offsetHeight) / 2;
  return { left, top, right: left + element.offsetWidth, bottom: top + element.offsetHeight };
};

/** Returns a box with `start` and `end` along `direction`, and `low` and `high` across it. */
const orientBox = (element, direction) => {
  const { left, top, right, bottom } = getLayoutBox(element);
  const [start, end, low, high] = {
    right: [left, right, top, bottom],
    left: [-right, -left, top, bottom],
    down: [top, bottom, left, right],
    up: [-bottom, -top, left, right],
  }[direction].map(Math.round);
  return { start, end, low, high };
};

const listFocusableElements = (root) =>
  [...root.querySelectorAll(FOCUSABLE_SELECTOR)].filter(
    (element) =>
      element.offsetWidth > 0 &&
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[aria-hidden="true"], [inert]'),
  );

/** A guide that does not hold focus stands for everything inside it. */
const getSearchUnit = (element, focusedElement) => {
  const guide = element.parentElement.closest(GUIDE_SELECTOR);
  return guide && !guide.contains(focusedElement) ? getSearchUnit(guide, focusedElement) : element;
};

const findNearestUnit = (root, focusedElement, direction) => {
  const source = orientBox(focusedElement, direction);
  const units = new Set(
    listFocusableElements(root).map((element) => getSearchUnit(element, focusedElement)),
  );

  const candidates = [...units]
    .filter((unit) => !unit.contains(focusedElement))
    .map((unit) => ({ unit, ...orientBox(unit, direction) }))
    .filter(({ start, end }) => start > source.start && end > source.end)
    .map(({ unit, start, end, low, high }) => {
      const distance = Math.max(0, start - source.end);
      const offset = (low + high - source.low - source.high) / 2;
      return {
        unit,
        distance,
        farDistance: end - source.end,
        isInBeam: high > source.low && low < source.high,
        score: MAJOR_AXIS_WEIGHT * distance ** 2 + offset ** 2,
      };
    })
    .sort((first, second) => first.score - second.score);

  const [nearest] = candidates;
  const nearestInBeam = candidates.find(({ isInBeam }) => isInBeam);
  const isHorizontal = direction === 'left' || direction === 'right';
  const isBeamPreferred =
    nearestInBeam && (isHorizontal || nearestInBeam.distance < nearest.farDistance);
  return (isBeamPreferred ? nearestInBeam : nearest)?.unit;
};

const findScrollingAncestor = (element, direction) => {
  const property = direction === 'left' || direction === 'right' ? 'overflowX' : 'overflowY';
  let ancestor = element.parentElement;
  while (ancestor && getComputedStyle(ancestor)[property] !== 'auto') {
    ancestor = ancestor.parentElement;
  }
  return ancestor;
};

/** Returns the element that gets focus when the D-pad moves in `direction`, or undefined. */
export const findNextFocus = (focusedElement, direction, lastFocusedByGuide) => {
  const root =
    focusedElement.closest(`[data-trapped-directions~="${direction}"], [aria-modal="true"]`) ??
    document.body;
  // A scrolling view looks among its own children first.
  const scroller = findScrollingAncestor(focusedElement, direction);
  const unit =
    (root.contains(scroller) && findNearestUnit(scroller, focusedElement, direction)) ||
    findNearestUnit(root, focusedElement, direction);

  if (!unit?.matches(GUIDE_SELECTOR)) {
    return unit;
  }
  const lastFocused = lastFocusedByGuide.get(unit);
  return lastFocused?.isConnected ? lastFocused : listFocusableElements(unit)[0];
};

export const listEnclosingGuides = (element) => {
  const guide = element.parentElement?.closest(GUIDE_SELECTOR);
  return guide ? [guide, ...listEnclosingGuides(guide)] : [];
};
