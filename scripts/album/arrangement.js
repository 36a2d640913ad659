import {
  addVoicings,
  findChordAt,
  findHarmonyPitch,
  getBassChordTone,
  getBassPitch,
} from './harmony';
import { parseSequence, parseTheme } from './notation';

const UNPITCHED = [60];

// What each symbol of an accompaniment pattern plays over the current chord.
const PATTERN_SYMBOLS = {
  chord: (chord) => chord.voicing,
  upper: (chord) => chord.voicing.slice(1),
  v1: (chord) => [chord.voicing[0]],
  v2: (chord) => [chord.voicing[1]],
  v3: (chord) => [chord.voicing[2]],
  v4: (chord) => [chord.voicing[3]],
  root: (chord) => [getBassPitch(chord)],
  third: (chord) => [getBassChordTone(chord, 1)],
  fifth: (chord) => [getBassChordTone(chord, 2)],
  octave: (chord) => [getBassPitch(chord) + 12],
  approach: (chord, nextChord) => [getBassPitch(nextChord) - 1],
  hit: () => UNPITCHED,
  ghost: () => UNPITCHED,
};
const BASS_SYMBOLS = ['third', 'fifth', 'approach'];
const GHOST_VELOCITY = 0.45;

export const getStepsPerBar = (score) => score.beatsPerBar * score.stepsPerBeat;

const createNotes = (pitches, { startStep, stepCount }, velocity = 1) =>
  pitches.map((pitch, voiceIndex) => ({ pitch, startStep, stepCount, velocity, voiceIndex }));

// Higher notes are played louder, and each four-bar phrase swells towards its middle.
const arrangeMelody = ({ melody, stepsPerBar }) => {
  const meanPitch = melody.reduce((sum, note) => sum + note.pitch, 0) / melody.length;
  return melody.flatMap((note) => {
    const phraseGain = Math.abs(Math.sin((Math.PI * note.startStep) / (4 * stepsPerBar)));
    return createNotes(
      [note.pitch],
      note,
      0.9 + 0.1 * phraseGain + 0.008 * (note.pitch - meanPitch),
    );
  });
};

const arrangeHarmony = ({ melody, chords }) =>
  melody.flatMap((note) => {
    const chord = findChordAt(chords, note.startStep);
    const pitch = findHarmonyPitch(chord, note.pitch);
    if (note.stepCount < 2 || pitch === undefined) return [];
    return createNotes([pitch], truncateAtChordEnd(note, chord));
  });

const truncateAtChordEnd = ({ startStep, stepCount }, chord) => ({
  startStep,
  stepCount: Math.min(stepCount, chord.startStep + chord.stepCount - startStep),
});

const arrangePattern = (patternText, { chords, stepCount, stepsPerBar }, part) => {
  const pattern = parseSequence(patternText, stepsPerBar);
  const notes = [];
  for (let offset = 0; offset < stepCount; offset += pattern.stepCount) {
    for (const event of pattern.events) {
      const startStep = offset + event.startStep;
      if (startStep >= stepCount) break;
      const chord = findChordAt(chords, startStep);
      const nextChord = findChordAt(chords, startStep + event.stepCount);
      // The bass states the root wherever the chord changes.
      const isRootRequired = BASS_SYMBOLS.includes(event.symbol) && chord.startStep === startStep;
      const pitches = PATTERN_SYMBOLS[isRootRequired ? 'root' : event.symbol](chord, nextChord);
      const span = { startStep, stepCount: Math.max(event.stepCount, part.sustainSteps ?? 0) };
      const velocity = event.symbol === 'ghost' ? GHOST_VELOCITY : 1;
      notes.push(...createNotes(pitches, truncateAtChordEnd(span, chord), velocity));
    }
  }
  return notes;
};

const ROLES = {
  melody: arrangeMelody,
  harmony: arrangeHarmony,
  heldChords: ({ chords }) => chords.flatMap((chord) => createNotes(chord.voicing, chord)),
  heldRoots: ({ chords }) => chords.flatMap((chord) => createNotes([getBassPitch(chord)], chord)),
};

/** Expands a score's sections into { notes, stepCount }, with positions in steps. */
export const arrangeScore = (score) => {
  const stepsPerBar = getStepsPerBar(score);
  const notes = [];
  let sectionStartStep = 0;
  for (const { theme: themeName, dynamic, ...assignments } of score.sections) {
    const theme = parseTheme(score.themes[themeName], stepsPerBar);
    const section = { ...theme, chords: addVoicings(theme.chords), stepsPerBar };
    for (const [partName, assignment] of Object.entries(assignments)) {
      const part = score.parts[partName];
      const partNotes =
        assignment in ROLES
          ? ROLES[assignment](section)
          : arrangePattern(score.patterns[assignment], section, part);
      notes.push(
        ...partNotes.map((note) => ({
          ...note,
          partName,
          pitch: note.pitch + (part.transposeSemitones ?? 0),
          startStep: sectionStartStep + note.startStep,
          velocity: note.velocity * dynamic,
        })),
      );
    }
    sectionStartStep += theme.stepCount;
  }
  return { notes, stepCount: sectionStartStep };
};
