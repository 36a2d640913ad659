import { ScrollView } from 'react-native';

import { useFocusScrollProps } from './useFocusScrollProps';

/** A ScrollView that keeps the focused element in view. */
const FocusScrollView = (props) => <ScrollView {...useFocusScrollProps()} {...props} />;

export default FocusScrollView;
