import { createFrameClock } from '../../../../webview/originals/engine/createFrameClock';
import { getSum } from '../../../../webview/originals/engine/math';

const countSteps = (timestampsMs) => timestampsMs.map(createFrameClock().takeSteps);
const createTimestamps = (refreshRate, seconds) =>
  Array.from({ length: refreshRate * seconds + 1 }, (_, index) => (index * 1000) / refreshRate);

test.each([24, 50, 60, 120, 144])('ten seconds on a %i Hz display are 600 steps', (refreshRate) => {
  expect(getSum(countSteps(createTimestamps(refreshRate, 10)))).toBe(600);
});

test('a 60 Hz display with timestamp jitter gets exactly one step a frame', () => {
  const timestampsMs = createTimestamps(60, 1).map(
    (timestampMs, index) => timestampMs + (index % 3) - 1,
  );
  expect(countSteps(timestampsMs).slice(1)).toEqual(Array(60).fill(1));
});

test('a five-second stall advances the game by only a tenth of a second', () => {
  expect(countSteps([0, 5000])).toEqual([0, 6]);
});
