import { screen } from '@testing-library/react-native';

import { setUpApp } from '../support/setUpApp';
import { findControl, press, queryControl } from '../support/userActions';

const startApp = setUpApp();

test('acceptance 1: a fresh install shows the "Add a media folder" card and no content', async () => {
  await startApp({ files: ['Film.Name.2019.mkv'] });

  expect(await findControl('Add a media folder')).toBeOnTheScreen();
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Welcome to Snug',
    'Your films, on the big screen',
  ]);
  expect(queryControl(/Film Name/)).toBeNull();
});

test('acceptance 2: without a key, a scanned file shows its parsed title and year, unmatched', async () => {
  await startApp({ files: ['Films/Film.Name.2019.mkv'] });

  await press('Add a media folder');
  await press('USB drive 1A2B-3C4D');
  await press('Films');
  await press('Use this folder');
  await screen.findByText('1 film');
  await press('Unmatched');

  await screen.findByText('1 title');
  expect(await findControl('Film Name · 2019')).toBeOnTheScreen();
});

test('acceptance 6: with its drive removed, a source is unreachable and its items are greyed out', async () => {
  const { drive } = await startApp({ files: ['Film.Name.2019.mkv'], sourceKind: 'video' });

  await drive.unmount();
  await press('Media');
  await screen.findByText('1 film');
  const card = await findControl('Film Name · 2019 · Drive not found');
  expect(
    card.findAll((node) => [node.props.style].flat().some((style) => style?.opacity === 0.4)),
  ).not.toHaveLength(0);

  await press('Settings');
  await press(/^Sources/);
  expect(await screen.findByText('Unreachable. Connect its drive.')).toBeOnTheScreen();
});
