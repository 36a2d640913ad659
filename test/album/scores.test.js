import { SCORES } from '../../scripts/album/album';
import { getStepsPerBar } from '../../scripts/album/arrangement';
import { addVoicings, findDissonances } from '../../scripts/album/harmony';
import { parsePitch, parseTheme } from '../../scripts/album/notation';
import { performScore } from '../../scripts/album/performance';

const parseThemes = (score) =>
  Object.values(score.themes).map((theme) => parseTheme(theme, getStepsPerBar(score)));

test.each(['key', 'tempoBpm'])('each of the six tracks has its own %s', (property) => {
  expect(new Set(SCORES.map((score) => score[property])).size).toBe(6);
});

describe.each(SCORES)('$title', (score) => {
  test('every bar has the step count of the metre', () => {
    expect(() => performScore(score)).not.toThrow();
  });

  test('lasts two to three minutes', () => {
    const { durationSec } = performScore(score);
    expect(durationSec).toBeGreaterThanOrEqual(120);
    expect(durationSec).toBeLessThanOrEqual(180);
  });

  test('holds no melody note that is dissonant with its chord', () => {
    expect(parseThemes(score).flatMap(findDissonances)).toEqual([]);
  });

  test('keeps the melody between C4 and E6', () => {
    const pitches = parseThemes(score).flatMap(({ melody }) => melody.map((note) => note.pitch));
    expect(Math.min(...pitches)).toBeGreaterThanOrEqual(parsePitch('C4'));
    expect(Math.max(...pitches)).toBeLessThanOrEqual(parsePitch('E6'));
  });

  test('moves no chord voice by more than a fifth within a theme', () => {
    const intervals = parseThemes(score).flatMap(({ chords }) => {
      const voicings = addVoicings(chords).map((chord) => chord.voicing);
      return voicings
        .slice(1)
        .flatMap((voicing, index) =>
          voicing.map((pitch, voiceIndex) => Math.abs(pitch - voicings[index][voiceIndex])),
        );
    });
    expect(Math.max(...intervals)).toBeLessThanOrEqual(7);
  });

  test('never repeats a theme with the same instrumentation', () => {
    const arrangements = score.sections.map(({ dynamic, ...section }) => JSON.stringify(section));
    expect(new Set(arrangements).size).toBe(score.sections.length);
  });

  test('gives the same performance on every run', () => {
    expect(performScore(score)).toEqual(performScore(score));
  });
});
