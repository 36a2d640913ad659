import { getPitchClass } from './notation';

// MIDI notes C3 to B4: above the bass and below most of the melody.
const VOICING_RANGE = { min: 48, max: 71 };
const INITIAL_VOICING = [53, 57, 60, 65];
// Below G3, a second between two voices is indistinct.
const LOWEST_SECOND_PITCH = 55;
// Pulls voicings back to the middle of the range over a long progression.
const REGISTER_WEIGHT = 0.4;
// A1. Lower fundamentals are inaudible on television speakers.
const LOWEST_BASS_PITCH = 33;

export const findChordAt = (chords, step) => chords.findLast((chord) => chord.startStep <= step);

const isChordTone = (chord, pitch) => chord.pitchClasses.includes(getPitchClass(pitch));

const listVoicings = (chord, voices = []) => {
  if (voices.length === INITIAL_VOICING.length) {
    return new Set(voices.map(getPitchClass)).size === chord.pitchClasses.length ? [voices] : [];
  }
  const topPitch = voices.at(-1);
  const minInterval = topPitch < LOWEST_SECOND_PITCH ? 3 : 2;
  const minPitch = voices.length === 0 ? VOICING_RANGE.min : topPitch + minInterval;
  const voicings = [];
  for (let pitch = minPitch; pitch <= VOICING_RANGE.max; pitch += 1) {
    if (isChordTone(chord, pitch)) voicings.push(...listVoicings(chord, [...voices, pitch]));
  }
  return voicings;
};

const getDistance = (voicing, other) =>
  voicing.reduce((sum, pitch, index) => sum + Math.abs(pitch - other[index]), 0);

/** Adds to each chord the four-voice `voicing` that moves least from the previous one. */
export const addVoicings = (chords) => {
  let previous = INITIAL_VOICING;
  const getCost = (voicing) =>
    getDistance(voicing, previous) + REGISTER_WEIGHT * getDistance(voicing, INITIAL_VOICING);
  return chords.map((chord) => {
    const [voicing] = listVoicings(chord).sort((left, right) => getCost(left) - getCost(right));
    previous = voicing;
    return { ...chord, voicing };
  });
};

const getPitchAtOrAbove = (minPitch, pitchClass) => minPitch + getPitchClass(pitchClass - minPitch);

export const getBassPitch = (chord) => getPitchAtOrAbove(LOWEST_BASS_PITCH, chord.bassPitchClass);

/** Returns the chord tone at toneIndex (1 is the third, 2 the fifth) above the bass note. */
export const getBassChordTone = (chord, toneIndex) =>
  getPitchAtOrAbove(getBassPitch(chord), chord.pitchClasses[toneIndex]);

/** Returns a chord tone a third, sixth or fourth below pitch, or undefined if there is none. */
export const findHarmonyPitch = (chord, pitch) =>
  [3, 4, 8, 9, 5].map((interval) => pitch - interval).find((lower) => isChordTone(chord, lower));

/**
 * Returns the melody notes that are held for two steps or more against a chord that they are
 * dissonant with: a non-chord tone a semitone from a chord tone. The ninth of a minor chord and the
 * thirteenth of a seventh chord are accepted tensions.
 */
export const findDissonances = ({ melody, chords }) =>
  melody.filter((note) =>
    chords.some((chord) => {
      const overlapStepCount =
        Math.min(note.startStep + note.stepCount, chord.startStep + chord.stepCount) -
        Math.max(note.startStep, chord.startStep);
      if (overlapStepCount < 2 || isChordTone(chord, note.pitch)) return false;
      const isTension = [2, 9].includes(getPitchClass(note.pitch - chord.pitchClasses[0]));
      return (
        isChordTone(chord, note.pitch - 1) || (isChordTone(chord, note.pitch + 1) && !isTension)
      );
    }),
  );
