import { TVFocusGuideView } from 'react-native';

/** The `focus` adapter for Jest, whose views have no native focus. It sends Android's events. */
export const createFocusStandIn = () => {
  let focusedView = null;

  return {
    FocusGuide: TVFocusGuideView,
    requestFocus: (view) => {
      if (view !== focusedView) {
        focusedView?.props.onBlur({});
        focusedView = view;
        view.props.onFocus({});
      }
    },
    getFocusedLabel: () => focusedView?.props.accessibilityLabel,
    getFocusedView: () => focusedView,
  };
};
