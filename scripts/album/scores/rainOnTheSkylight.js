// A piano waltz. The motif falls from a held note and turns back; it ends in the major.
export const RAIN_ON_THE_SKYLIGHT = {
  id: 'rain-on-the-skylight',
  title: 'Rain on the Skylight',
  key: 'A minor',
  tempoBpm: 82,
  beatsPerBar: 3,
  stepsPerBeat: 2,
  swingSteps: 0,
  reverbDecaySec: 2.6,
  seed: 303,
  parts: {
    lead: { instrument: 'piano', levelDb: 0, pan: 0.15, reverbSend: 0.45 },
    secondVoice: { instrument: 'piano', levelDb: -8, pan: 0.05, reverbSend: 0.45 },
    leftHand: { instrument: 'piano', levelDb: -5, pan: -0.3, reverbSend: 0.4, sustainSteps: 4 },
    celesta: { instrument: 'celesta', levelDb: -1, pan: 0.3, reverbSend: 0.55 },
    highCelesta: {
      instrument: 'celesta',
      levelDb: -16,
      pan: 0.55,
      reverbSend: 0.9,
      transposeSemitones: 24,
    },
    pad: { instrument: 'pad', levelDb: -11, pan: -0.45, reverbSend: 0.7 },
    bass: { instrument: 'bass', levelDb: -4, pan: 0, reverbSend: 0.05 },
    brush: { instrument: 'brush', levelDb: -24, pan: 0.25, reverbSend: 0.5 },
  },
  patterns: {
    waltz: 'v1:2 upper:2 upper:2 | v1:2 upper:4',
    arpeggio: 'v1 v2 v3 v4 v3 v2 | v1 v3 v2 v4 v2 v3',
    offbeats: 'r:3 v4 r v2 | r v3 r:4 | r:2 v4 v3 r:2 | r:3 v1 r v3',
    rootAndFifth: 'root:6 | root:4 fifth:2',
    weakBeats: 'r:2 hit:2 ghost:2 | r:2 hit ghost ghost:2',
  },
  themes: {
    intro: {
      chords: 'Am | Fmaj7 | Dm6 | E7',
      melody: 'r:6 | r:2 E5:2 C5:2 | B4:6 | r:2 G#4:2 B4:2',
    },
    statement: {
      chords: 'Am | Fmaj7 | Dm7 | Em7 | Fmaj7 | C/E | Bm7b5 | E7',
      melody: `E5:3 B4 C5 A4 | E5:4 G5:2 | F5:3 C5 D5 A4 | B4:6 |
        A4 C5 E5:2 A5:2 | G5:3 E5 C5:2 | D5:2 F5 E5 D5 A4 | B4:4 r:2`,
    },
    answer: {
      chords: 'Am | A7 | Dm7 | G7 | Cmaj7 | Dm6 | E7 | Am',
      melody: `E5:3 B4 C5 A4 | E5:4 G5:2 | A5:3 E5 F5 D5 | A5:4 B5:2 |
        G5:3 D5 E5 C5 | F5:3 A4 B4 D5 | E5:2 G#4:2 B4:2 | A4:6`,
    },
    bridge: {
      chords: 'Fmaj7 | G/F | Em7 | Am7 | Dm7 | G7 | Cmaj7 | E7',
      melody: `r C5 F5 G5 A5:2 | B5:4 G5:2 | r B4 E5 F5 G5:2 | C6:4 A5:2 |
        A5 G5 F5:2 D5:2 | G5 F5 D5:2 B4:2 | E5:3 G5 B5:2 | G#5:4 r:2`,
    },
    // The motif in the parallel major, which returns to the minor through the minor subdominant.
    development: {
      chords: 'Aadd9 | Dmaj7 | F#m7 | C#m7 | Dmaj7 | Dm6 | Bm7b5 | E7',
      melody: `E5:3 B4 C#5 A4 | F#5:4 A5:2 | A5:3 E5 F#5 C#5 | G#5:6 |
        F#5 A5 C#6:2 A5:2 | B5:3 A5 F5:2 | A5 F5 D5 F5 B4 D5 | E5:2 D5:2 B4:2`,
    },
    coda: {
      chords: 'Fmaj7 | Dm7 | Dm6 | E7sus4',
      melody: 'E5:3 B4 C5 A4 | F5:3 C5 D5 A4 | B4:4 D5:2 | E5:4 B4:2',
    },
    ending: { chords: 'Aadd9', melody: 'C#5:6' },
  },
  // prettier-ignore
  sections: [
    { theme: 'intro', dynamic: 0.72, lead: 'melody', leftHand: 'arpeggio',
      highCelesta: 'offbeats' },
    { theme: 'statement', dynamic: 0.8, lead: 'melody', leftHand: 'waltz', bass: 'heldRoots' },
    { theme: 'answer', dynamic: 0.88, lead: 'melody', leftHand: 'waltz', highCelesta: 'offbeats',
      bass: 'rootAndFifth' },
    { theme: 'bridge', dynamic: 0.96, lead: 'melody', leftHand: 'arpeggio', pad: 'heldChords',
      bass: 'rootAndFifth', brush: 'weakBeats' },
    { theme: 'development', dynamic: 0.8, celesta: 'melody', leftHand: 'arpeggio',
      pad: 'heldChords', bass: 'heldRoots' },
    { theme: 'statement', dynamic: 0.9, lead: 'melody', leftHand: 'arpeggio',
      highCelesta: 'offbeats', bass: 'rootAndFifth', brush: 'weakBeats' },
    { theme: 'answer', dynamic: 1, lead: 'melody', secondVoice: 'harmony', leftHand: 'arpeggio',
      pad: 'heldChords', bass: 'rootAndFifth', brush: 'weakBeats' },
    { theme: 'coda', dynamic: 0.76, lead: 'melody', leftHand: 'waltz', highCelesta: 'offbeats',
      bass: 'heldRoots' },
    { theme: 'ending', dynamic: 0.68, lead: 'melody', leftHand: 'heldChords', pad: 'heldChords',
      bass: 'heldRoots' },
  ],
};
