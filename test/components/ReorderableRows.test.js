import { setUpApp } from '../support/setUpApp';
import {
  findControl,
  listControlLabels,
  longPress,
  press,
  pressBack,
} from '../support/userActions';

const startApp = setUpApp();

test('the menu of the only row offers no move', async () => {
  await startApp({ files: ['Salt Harbour (1994).mkv'], sourceKind: 'video' });
  await press('Media');
  await press(/^Salt Harbour/);
  await press('Add to Watchlist');
  await pressBack();
  await press('Watchlist');

  await longPress(/^Salt Harbour/);
  await findControl('Remove');

  expect(listControlLabels(/^Move/)).toEqual([]);
});
