import { ROUTES } from '../../../../navigation/routeNames';
import { openRoute, press, waitForControl } from './steps';

/** Leaves cook mode open, with a timer of 30 minutes. Only an isolated scene may start one. */
export const startRecipeTimer = () => [
  openRoute(ROUTES.recipesBrowse),
  press(/^Apple and Almond Tart/, 'Start cooking', 'Start 30 min timer'),
  waitForControl(/^Timer: /),
];

export const advancePastDeadline = () => (page) =>
  page.clock.setFixedTime(Date.now() + 31 * 60_000);
