import { strFromU8, strToU8 } from 'fflate';

import { emberWatch } from '../../../../webview/originals/emberWatch/emberWatch';
import { createSession } from '../../../../webview/originals/engine/createSession';
import { quiltQuarrel } from '../../../../webview/originals/quiltQuarrel/quiltQuarrel';
import { startGame } from '../support/sessions';

const replaceText = (bytes, text, replacement) =>
  strToU8(strFromU8(bytes).replace(text, replacement));

const startWithBestScore = (bestScore, batterySave) => {
  const session = startGame(emberWatch, { batterySave });
  session.getState().records.bestScore = bestScore;
  return session;
};

describe('loadState', () => {
  const validState = startGame(emberWatch).saveState();

  test.each([
    ['an empty file', new Uint8Array(), /JSON/],
    ['a truncated state', validState.slice(0, 200), /JSON/],
    ['an altered state', replaceText(validState, '"score":0', '"score":9'), /checksum/],
    ['the state of another game', startGame(quiltQuarrel).saveState(), /quilt-quarrel/],
    ['a newer state', replaceText(validState, '"version":1', '"version":2'), /version 1, got 2/],
    ['a battery save', startWithBestScore(5).readBatterySave(), /battery save/],
  ])('rejects %s and keeps the game as it was', (_, bytes, expectedMessage) => {
    const session = startGame(emberWatch, { seed: 2 });
    const expectedState = session.saveState();
    expect(() => session.loadState(bytes)).toThrow(expectedMessage);
    expect(session.saveState()).toEqual(expectedState);
  });

  test('an older state does not lower the best score', () => {
    const session = startWithBestScore(900);
    session.loadState(startWithBestScore(100).saveState());
    expect(session.getState().records.bestScore).toBe(900);
  });
});

describe('battery save', () => {
  const batterySave = startWithBestScore(900).readBatterySave();

  test('is null until there is a record', () => {
    expect(startGame(emberWatch).readBatterySave()).toBeNull();
  });

  test('carries the best score into the next session', () => {
    const session = createSession({ game: emberWatch, seed: 1, batterySave });
    expect(session.getState().records).toEqual({ bestScore: 900 });
  });

  test('is replaced when it is damaged', () => {
    expect(startWithBestScore(900, batterySave.slice(0, 20)).readBatterySave()).toEqual(
      batterySave,
    );
  });

  test('is never overwritten when a later release wrote it', () => {
    const newerSave = replaceText(batterySave, '"version":1', '"version":2');
    expect(startWithBestScore(5, newerSave).readBatterySave()).toBeNull();
  });
});
