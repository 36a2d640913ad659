/**
 * Runs in the page. Presses arrow keys until each control that the screen shows has had focus, and
 * returns the problems: a control that was never reached, and focus that was lost or hidden.
 */
export const crawlFocus = async () => {
  // Up comes before Down, so that a header is reached before the end of a long list.
  const KEYS = ['ArrowUp', 'ArrowRight', 'ArrowDown', 'ArrowLeft'];
  const CONTROL_SELECTOR = '[tabindex="0"], [role="button"], [role="tab"]';
  const MAXIMUM_PRESS_COUNT = 1500;
  // Where a key leads depends on where each FocusGroup was left, so one pass can miss a control.
  const PASS_COUNT = 3;
  const SETTLE_TIMEOUT_MS = 15_000;

  const waitForFrame = () => new Promise(requestAnimationFrame);

  const getRoot = () =>
    [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;

  const listControls = () =>
    [...getRoot().querySelectorAll(CONTROL_SELECTOR)].filter(
      (element) =>
        element.offsetWidth > 0 &&
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden="true"], [inert]'),
    );

  // Lists recycle their elements, so a control is known by its label, without a running clock.
  const getName = (element) =>
    (element.ariaLabel ?? element.querySelector('input')?.ariaLabel ?? element.textContent).replace(
      /\d+:\d\d/g,
      '',
    );

  const sumOffsets = (element, property) =>
    element ? element[property] + sumOffsets(element.offsetParent, property) : 0;

  // Controls with one label differ by their position in the layout, which scrolling leaves unchanged.
  const getId = (element) => {
    const name = getName(element);
    const isUnique = listControls().filter((control) => getName(control) === name).length === 1;
    return isUnique
      ? name
      : `${name} at ${sumOffsets(element, 'offsetLeft')}, ${sumOffsets(element, 'offsetTop')}`;
  };

  const getFocusedControl = () => document.activeElement.closest(CONTROL_SELECTOR);

  const findFocusProblem = () => {
    const control = getFocusedControl();
    if (!control || !listControls().includes(control)) {
      return 'Focus is lost';
    }
    const { x, y, width, height } = control.getBoundingClientRect();
    const isShown = control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    return isShown ? null : `Focus is hidden at ${getId(control)}`;
  };

  const findPlaceholderProblem = () =>
    listControls().some((control) => control.ariaLabel === 'Loading') && 'A card never loads';

  /** Returns the problem that is left after the timeout, if any. */
  const waitUntilSettled = async () => {
    const deadline = performance.now() + SETTLE_TIMEOUT_MS;
    const findProblem = () => findFocusProblem() || findPlaceholderProblem();
    while (findProblem() && performance.now() < deadline) {
      await waitForFrame();
    }
    return findProblem();
  };

  const pressKey = async (key) => {
    const origin = document.activeElement;
    origin.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
    if (document.activeElement !== origin) {
      await waitForFrame();
    }
  };

  /** Returns the first key of the shortest known path from `startId` to an untried key. */
  const selectKey = (movesById, startId) => {
    const firstKeysById = new Map([[startId, null]]);
    for (const [id, firstKey] of firstKeysById) {
      const moves = movesById.get(id) ?? {};
      const untriedKey = KEYS.find((key) => !(key in moves));
      if (untriedKey) {
        return firstKey ?? untriedKey;
      }
      KEYS.filter((key) => !firstKeysById.has(moves[key])).forEach((key) =>
        firstKeysById.set(moves[key], firstKey ?? key),
      );
    }
    return null;
  };

  const initialProblem = await waitUntilSettled();
  if (initialProblem) {
    return [initialProblem];
  }
  const unreachedIds = new Set(listControls().map(getId));
  let currentId = getId(getFocusedControl());
  unreachedIds.delete(currentId);

  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex += 1) {
    const movesById = new Map();
    for (let pressCount = 0; pressCount < MAXIMUM_PRESS_COUNT; pressCount += 1) {
      const key = unreachedIds.size > 0 && selectKey(movesById, currentId);
      if (!key) {
        break;
      }
      await pressKey(key);
      const problem = await waitUntilSettled();
      if (problem) {
        return [`${problem}, after ${key} from ${currentId}`];
      }
      const nextId = getId(getFocusedControl());
      movesById.set(currentId, { ...movesById.get(currentId), [key]: nextId });
      unreachedIds.delete(nextId);
      currentId = nextId;
    }
  }
  return [...unreachedIds].map((id) => `The D-pad does not reach ${id}`);
};
