import { renderNote } from './instruments';
import { performScore } from './performance';
import { renderReverb } from './reverb';
import {
  addSamples,
  applyFades,
  applyHighPass,
  createRandom,
  createStereoBuffer,
  getMeanSquare,
  toGain,
  toSampleCount,
} from './signal';

// The RMS level of a part whose levelDb is 0. It leaves headroom for the sum of the parts.
const REFERENCE_LEVEL_DB = -26;
// As in ITU-R BS.1770, a level is averaged over the 400 ms blocks in which the part sounds.
const LEVEL_BLOCK_SEC = 0.4;
const LEVEL_GATE_DB = -20;
// Low notes sit left of their part's position and high notes right, as on a keyboard.
const PAN_PER_SEMITONE = 0.02;
const SUBSONIC_CUTOFF_HZ = 30;
const FADE_OUT_SEC = 2;

const getActiveRms = ([left, right]) => {
  const blockSize = toSampleCount(LEVEL_BLOCK_SEC);
  const powers = [];
  for (let start = 0; start < left.length; start += blockSize) {
    const getPower = (samples) => getMeanSquare(samples.subarray(start, start + blockSize));
    powers.push(getPower(left) + getPower(right));
  }
  const gatePower = Math.max(...powers) * toGain(LEVEL_GATE_DB) ** 2;
  const activePowers = powers.filter((power) => power > gatePower);
  return Math.sqrt(activePowers.reduce((sum, power) => sum + power) / activePowers.length);
};

/** Renders the notes of one part to a stereo buffer, with constant-power panning. */
export const renderPart = ({ instrument, pan }, notes, durationSec, getRandom) => {
  const [left, right] = createStereoBuffer(durationSec);
  const meanPitch = notes.reduce((sum, note) => sum + note.pitch, 0) / notes.length;
  for (const note of notes) {
    const samples = renderNote(instrument, note, getRandom);
    const angle = ((1 + pan + PAN_PER_SEMITONE * (note.pitch - meanPitch)) * Math.PI) / 4;
    addSamples(left, samples, note.velocity * Math.cos(angle), toSampleCount(note.startSec));
    addSamples(right, samples, note.velocity * Math.sin(angle), toSampleCount(note.startSec));
  }
  return [left, right];
};

/** Returns the stereo mix of a score. Each part is measured, then scaled to its levelDb. */
export const mixScore = (score) => {
  const { notes, durationSec } = performScore(score);
  const getRandom = createRandom(score.seed);
  const mix = createStereoBuffer(durationSec);
  const reverbInput = new Float32Array(toSampleCount(durationSec));
  for (const [partName, part] of Object.entries(score.parts)) {
    const partNotes = notes.filter((note) => note.partName === partName);
    const stem = renderPart(part, partNotes, durationSec, getRandom);
    const gain = toGain(REFERENCE_LEVEL_DB + part.levelDb) / getActiveRms(stem);
    stem.forEach((samples, channelIndex) => {
      addSamples(mix[channelIndex], samples, gain);
      addSamples(reverbInput, samples, (gain * part.reverbSend) / 2);
    });
  }
  const reverb = renderReverb(reverbInput, score.reverbDecaySec);
  return mix.map((samples, channelIndex) => {
    addSamples(samples, reverb[channelIndex]);
    return applyFades(applyHighPass(samples, SUBSONIC_CUTOFF_HZ), 0, FADE_OUT_SEC);
  });
};
