const PITCH_CLASSES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTALS = { '': 0, '#': 1, b: -1 };
const REST_SYMBOL = 'r';

// Semitones above the root, in the order root, third (or suspension), fifth, added tone.
const CHORD_INTERVALS = {
  '': [0, 4, 7],
  m: [0, 3, 7],
  6: [0, 4, 7, 9],
  m6: [0, 3, 7, 9],
  7: [0, 4, 7, 10],
  m7: [0, 3, 7, 10],
  maj7: [0, 4, 7, 11],
  m7b5: [0, 3, 6, 10],
  add9: [0, 4, 7, 2],
  '7sus4': [0, 5, 7, 10],
};

export const getPitchClass = (pitch) => ((pitch % 12) + 12) % 12;

const parseNoteName = ([letter, accidental = '']) =>
  PITCH_CLASSES[letter] + ACCIDENTALS[accidental];

/** Returns the MIDI note number of a symbol such as "Bb4". */
export const parsePitch = (symbol) => {
  const match = /^([A-G][#b]?)(\d)$/.exec(symbol);
  if (!match) throw new Error(`Invalid pitch symbol "${symbol}".`);
  return parseNoteName(match[1]) + 12 * (Number(match[2]) + 1);
};

/** Returns the pitch classes and the bass pitch class of a symbol such as "Dm7" or "F/A". */
export const parseChord = (symbol) => {
  const match = /^([A-G][#b]?)([^/]*)(?:\/([A-G][#b]?))?$/.exec(symbol);
  const intervals = match && CHORD_INTERVALS[match[2]];
  if (!intervals) throw new Error(`Invalid chord symbol "${symbol}".`);
  const root = parseNoteName(match[1]);
  return {
    pitchClasses: intervals.map((interval) => getPitchClass(root + interval)),
    bassPitchClass: getPitchClass(parseNoteName(match[3] ?? match[1])),
  };
};

const parseBar = (barText, defaultStepCount) =>
  barText
    .trim()
    .split(/\s+/)
    .map((token) => {
      const [symbol, stepCount = defaultStepCount] = token.split(':');
      return { symbol, stepCount: Number(stepCount) };
    });

/**
 * Parses "symbol:stepCount" tokens in bars separated by "|". A step is an eighth note.
 * Rests take time but produce no event. Throws unless every bar has stepsPerBar steps.
 */
export const parseSequence = (text, stepsPerBar, defaultStepCount = 1) => {
  const events = [];
  let startStep = 0;
  text.split('|').forEach((barText, barIndex) => {
    for (const token of parseBar(barText, defaultStepCount)) {
      if (token.symbol !== REST_SYMBOL) events.push({ ...token, startStep });
      startStep += token.stepCount;
    }
    if (startStep !== (barIndex + 1) * stepsPerBar) {
      throw new Error(`Bar "${barText.trim()}" does not have ${stepsPerBar} steps.`);
    }
  });
  return { events, stepCount: startStep };
};

/** Parses a theme's chords and melody. A chord without a step count lasts one bar. */
export const parseTheme = (theme, stepsPerBar) => {
  const chords = parseSequence(theme.chords, stepsPerBar, stepsPerBar);
  const melody = parseSequence(theme.melody, stepsPerBar);
  if (melody.stepCount !== chords.stepCount) {
    throw new Error(`The melody over "${theme.chords}" has a different bar count.`);
  }
  return {
    stepCount: chords.stepCount,
    chords: chords.events.map((event) => ({ ...event, ...parseChord(event.symbol) })),
    melody: melody.events.map((event) => ({ ...event, pitch: parsePitch(event.symbol) })),
  };
};
