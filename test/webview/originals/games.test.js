import locale from '../../../locales/en.json';
import { ORIGINAL_GAMES } from '../../../services/games/originalGames';
import { createSession } from '../../../webview/originals/engine/createSession';
import { GAMES } from '../../../webview/originals/games';
import { SKILLS } from '../../../webview/originals/quiltQuarrel/computerPlayer';
import { createEmberBot, createQuiltBot, createTuckInBot, EMBER_SKILLS } from './support/bots';
import { recordDrawing } from './support/recordDrawing';
import { pressButtons, startGame, stepFrames, stepUntilScene } from './support/sessions';

const BOT_FACTORIES = {
  'quilt-quarrel': () => createQuiltBot(SKILLS[0]),
  'ember-watch': () => createEmberBot(EMBER_SKILLS.casual),
  'tuck-in': createTuckInBot,
};
const SCRIPTED_CONTROLS = ['right', 'down', 'action', 'action', 'left', 'up', 'down', 'right'];

const getTranslation = (key) => key.split('.').reduce((node, name) => node[name], locale);

test('the catalogue lists exactly the games that the engine runs', () => {
  expect(ORIGINAL_GAMES.map(({ id }) => id)).toEqual(GAMES.map(({ id }) => id));
});

describe.each(ORIGINAL_GAMES)('$id', ({ id, stringsKey }) => {
  const game = GAMES.find((candidate) => candidate.id === id);
  const drawSession = (session) =>
    recordDrawing(game, session.getState(), getTranslation(stringsKey));
  const playScript = (session) =>
    SCRIPTED_CONTROLS.map((control) => {
      pressButtons(session, [control]);
      stepFrames(session, 45);
      return { drawing: drawSession(session), state: JSON.stringify(session.getState()) };
    });

  test('a restored state with the same input gives the same frames', () => {
    const original = startGame(game, { playerCount: 2 });
    stepFrames(original, 400);
    pressButtons(original, ['down']);
    stepFrames(original, 5);
    const restored = createSession({ game, seed: 99 });
    restored.loadState(original.saveState());
    expect(playScript(restored)).toEqual(playScript(original));
  });

  describe('played from title to ending with one remote', () => {
    const session = createSession({ game, seed: 1 });
    const drawings = [];
    beforeAll(() => {
      const playFrame = BOT_FACTORIES[id]();
      stepUntilScene(session, 'ending', () => {
        if (session.getState().frame % 250 === 0 || session.getState().sceneFrame === 0) {
          drawings.push(drawSession(session));
        }
        playFrame(session);
      });
      drawings.push(drawSession(session));
    });

    test('draws no missing text or invalid coordinate', () => {
      expect(drawings.join('\n').match(/.*(undefined|NaN|fillText\(\w*\{).*/g)).toBeNull();
    });

    test('shows the best score on the title screen of the next session', () => {
      const nextSession = createSession({ game, seed: 1, batterySave: session.readBatterySave() });
      expect(drawSession(nextSession)).toContain(`: ${session.getState().records.bestScore},`);
    });
  });
});
