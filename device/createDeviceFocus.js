import { TVFocusGuideView } from 'react-native';

/** The `focus` adapter, on the TV fork's native focus. */
export const createDeviceFocus = () => ({
  FocusGuide: TVFocusGuideView,
  requestFocus: (view) => view.requestTVFocus(),
});
