import { useIsFocused } from '@react-navigation/native';

import FocusScope from '../components/focus/FocusScope';
import { ScreenActivityContext } from '../context/ScreenContext';

/** Tells a screen's queries, key listeners and focus whether it is the visible screen. */
const ScreenContainer = ({ children }) => {
  const isActive = useIsFocused();
  return (
    <ScreenActivityContext value={isActive}>
      <FocusScope isActive={isActive}>{children}</FocusScope>
    </ScreenActivityContext>
  );
};

export default ScreenContainer;
