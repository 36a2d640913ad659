import '../../locales/initializeTranslations';

import { formatSize } from '../../utils/formatSize';

test.each([
  [0, '0 kB'],
  [1, '0.1 kB'],
  [340_200, '340 kB'],
  [999_999, '1 MB'],
  [2_540_000, '2.5 MB'],
  [12_400_000_000, '12 GB'],
  [2_000_000_000_000, '2,000 GB'],
])('%d bytes read as %s', (sizeBytes, expectedText) => {
  expect(formatSize(sizeBytes)).toBe(expectedText);
});
