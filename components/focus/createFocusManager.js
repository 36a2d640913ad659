// Android ignores a request for a view that is not attached yet, as during a screen transition.
const RETRY_INTERVAL_MS = 50;
const MAXIMUM_ATTEMPT_COUNT = 20;

/** Returns the target after `removedTarget` in its group, or else the group's last target. */
const findSuccessor = (targets, removedTarget) => {
  const siblings = targets.filter(({ group }) => group !== null && group === removedTarget?.group);
  return siblings.find(({ order }) => order > removedTarget.order) ?? siblings.at(-1);
};

const selectTarget = ({ targets: targetSet, lastTarget, returnTarget }) => {
  const targets = [...targetSet];
  return (
    [returnTarget, lastTarget].find((target) => target?.isMounted) ??
    findSuccessor(targets, lastTarget) ??
    targets.find((target) => target.isPreferred) ??
    targets.find((target) => !target.isLastResort) ??
    targets[0]
  );
};

export const createFocusScope = (parentScope) => ({
  depth: parentScope ? parentScope.depth + 1 : 0,
  isActive: true,
  targets: new Set(),
  lastTarget: null,
  returnTarget: null,
});

/** The views of an inactive scope ignore presses. They read this without rendering again. */
export const setScopeActive = (scope, isActive) => {
  scope.isActive = isActive;
};

/**
 * Android moves focus between views; this decides where it starts. The scope (a screen or a dialog)
 * that was activated last owns focus. Focus goes to the target that it last had there, or else to
 * the preferred one, and follows that choice as content loads, until the user moves it.
 */
export const createFocusManager = (requestFocus) => {
  const activeScopes = [];
  let focusedTarget = null;
  let targetCount = 0;
  let timeout = null;
  let isTouchMode = false;
  // Null once the user has taken over.
  let request = null;

  const updateIndicator = () =>
    focusedTarget?.setIsFocused(!isTouchMode || Boolean(focusedTarget.isTextEntry));

  const showFocus = (target) => {
    if (focusedTarget !== target) {
      focusedTarget?.setIsFocused(false);
      focusedTarget = target;
      updateIndicator();
    }
  };

  const applyRequest = () => {
    timeout = null;
    const scope = activeScopes.at(-1);
    const target = request && scope && selectTarget(scope);
    if (!target || (target === request.target && request.isFulfilled)) {
      return;
    }
    const attemptCount = target === request.target ? request.attemptCount + 1 : 1;
    // The view that opened a dialog keeps native focus in its own window, and gets no new event.
    const isFulfilled = target.hasNativeFocus || attemptCount === MAXIMUM_ATTEMPT_COUNT;
    request = { target, attemptCount, isFulfilled };
    if (target.hasNativeFocus) {
      showFocus(target);
    }
    if (!isFulfilled) {
      timeout = setTimeout(applyRequest, RETRY_INTERVAL_MS);
    }
    requestFocus(target.viewRef.current);
  };

  // The delay lets every target of one commit register first.
  const scheduleRequest = () => {
    clearTimeout(timeout);
    timeout = request && activeScopes.length > 0 ? setTimeout(applyRequest, 0) : null;
  };

  const restoreFocus = () => {
    request = { target: null, attemptCount: 0, isFulfilled: false };
    scheduleRequest();
  };

  const recordUserChoice = (target) => {
    request = null;
    const scope = activeScopes.at(-1);
    if (scope) {
      scope.returnTarget = target.isReturnTarget ? target : null;
      scope.lastTarget = scope.targets.has(target) ? target : scope.lastTarget;
    }
  };

  return {
    restoreFocus,
    reportPress: recordUserChoice,

    /** In touch mode only a text field shows that it has focus. */
    setTouchMode: (value) => {
      isTouchMode = value;
      updateIndicator();
    },

    /** Moves focus to `target`, as if the user had. */
    focusTarget: (target) => {
      target.scope.lastTarget = target;
      restoreFocus();
      // A delayed request would undo the user's next move.
      clearTimeout(timeout);
      applyRequest();
    },

    activateScope: (scope) => {
      activeScopes.push(scope);
      // A dialog that mounts with its screen is activated first, and must still be on top.
      activeScopes.sort((first, second) => first.depth - second.depth);
      restoreFocus();
      return () => {
        activeScopes.splice(activeScopes.indexOf(scope), 1);
        restoreFocus();
      };
    },

    registerTarget: (target) => {
      targetCount += 1;
      Object.assign(target, { isMounted: true, order: targetCount });
      target.scope?.targets.add(target);
      return () => {
        target.isMounted = false;
        target.scope?.targets.delete(target);
        if (target === focusedTarget) {
          focusedTarget = null;
          restoreFocus();
        }
      };
    },

    updateTarget: (target, properties) => {
      Object.assign(target, properties);
      scheduleRequest();
    },

    reportFocus: (target) => {
      target.hasNativeFocus = true;
      showFocus(target);
      if (target === request?.target) {
        request.isFulfilled = true;
      } else if (!request || request.isFulfilled) {
        recordUserChoice(target);
      }
    },

    reportBlur: (target) => {
      target.hasNativeFocus = false;
      if (target === focusedTarget) {
        showFocus(null);
      }
    },
  };
};
