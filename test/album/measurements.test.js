import { renderNote } from '../../scripts/album/instruments';
import {
  assertWithinLimits,
  measureClickDb,
  measureDcOffsetDb,
  measureEdgeDb,
} from '../../scripts/album/measurements';

const renderTestNote = () => renderNote('guitar', { pitch: 69, durationSec: 0.3, velocity: 1 });

test('a complete note measures as free of clicks', () => {
  expect(measureClickDb([renderTestNote()])).toBeLessThan(-60);
});

test('a note that is cut off measures as a click', () => {
  const samples = renderTestNote();
  const cutIndex = samples.findIndex((sample) => sample > 0.2);
  expect(measureClickDb([samples.fill(0, cutIndex)])).toBeGreaterThan(-60);
});

test('a constant offset of 0.01 measures as -40 dB', () => {
  expect(measureDcOffsetDb([new Float32Array(100).fill(0.01)])).toBeCloseTo(-40);
});

test('sound in the last sample counts towards the edge level', () => {
  expect(measureEdgeDb([new Float32Array(10_000).fill(0.1, -1)])).toBeCloseTo(-20);
});

test.each([-0.5, NaN])('a true peak of %d fails a limit of -1', (truePeakDbtp) => {
  expect(() =>
    assertWithinLimits('a.mp3', { truePeakDbtp }, { truePeakDbtp: { max: -1 } }),
  ).toThrow(`a.mp3: truePeakDbtp is ${truePeakDbtp}`);
});
