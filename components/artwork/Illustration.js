import { Image } from 'expo-image';

import illustrationImages from '../../assets/illustrations';

const DEFAULT_SIZE_DP = 160;

/** A decorative picture for an empty or error state. `name` is a key of assets/illustrations. */
const Illustration = ({ name, size = DEFAULT_SIZE_DP }) => (
  <Image
    testID={`illustration-${name}`}
    source={illustrationImages[name]}
    contentFit="contain"
    cachePolicy="memory"
    accessible={false}
    accessibilityLabel=""
    style={{ width: size, height: size }}
  />
);

export default Illustration;
