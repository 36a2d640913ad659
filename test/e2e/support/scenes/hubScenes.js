import { ROUTES } from '../../../../navigation/routeNames';
import { EMPTY, LIBRARY, listScenes } from './listScenes';
import { fillField, openRoute, press, waitForControl, waitForText } from './steps';

const LONG_QUERY = 'the one about the lighthouse keeper who never came back to the mainland';
const searchFor = (text) => [openRoute(ROUTES.search), fillField('Search everything', text)];

export const HUB_SCENES = [
  ...listScenes(EMPTY, {
    'home-first-run': [waitForControl('Add a media folder')],
    'search-first-run': [searchFor('')],
  }),
  ...listScenes(LIBRARY, {
    home: [waitForText('Continue Watching'), waitForControl(/^I have 40/)],
    search: [searchFor('harbour'), waitForControl(/^Salt Harbour/)],
    'search-empty-long-text': [searchFor(LONG_QUERY), waitForText(/^Nothing/)],
    'time-fit': [press(/^I have 40/), waitForText('Films to finish')],
  }),
];
