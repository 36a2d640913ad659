import { render, screen } from '@testing-library/react-native';

import Illustration from '../../../components/artwork/Illustration';
import { ILLUSTRATIONS } from '../../../scripts/artwork/illustrations';

test('every drawn illustration has a rendered image', () => {
  const namesWithoutImage = Object.keys(ILLUSTRATIONS).filter((name) => {
    render(<Illustration name={name} />);
    return screen.getByTestId(`illustration-${name}`).props.source.length === 0;
  });

  expect(namesWithoutImage).toEqual([]);
});
