// A folk tune in 6/8. The motif rises a sixth; the last verse modulates up a whole tone.
export const LAST_BUS_HOME = {
  id: 'last-bus-home',
  title: 'Last Bus Home',
  key: 'G major',
  tempoBpm: 64,
  beatsPerBar: 2,
  stepsPerBeat: 3,
  swingSteps: 0,
  reverbDecaySec: 2,
  seed: 505,
  parts: {
    flute: { instrument: 'flute', levelDb: 0, pan: 0.1, reverbSend: 0.45 },
    piano: { instrument: 'piano', levelDb: 0, pan: 0.2, reverbSend: 0.4 },
    secondVoice: { instrument: 'piano', levelDb: -7, pan: 0.4, reverbSend: 0.4 },
    guitar: { instrument: 'guitar', levelDb: -3, pan: -0.35, reverbSend: 0.3, sustainSteps: 3 },
    pad: { instrument: 'pad', levelDb: -11, pan: 0.4, reverbSend: 0.7 },
    bass: { instrument: 'bass', levelDb: -2, pan: 0, reverbSend: 0.03 },
    kick: { instrument: 'kick', levelDb: -12, pan: 0, reverbSend: 0.05 },
    brush: { instrument: 'brush', levelDb: -19, pan: -0.1, reverbSend: 0.35 },
    shaker: { instrument: 'shaker', levelDb: -24, pan: 0.5, reverbSend: 0.2 },
  },
  patterns: {
    picked: 'v1 v2 v3 v4 v3 v2 | v1 v3 v4 v2 v4 v3',
    strummed: 'chord:3 chord:2 v1 | chord:3 upper:3',
    rootAndFifth: 'root:3 fifth:3 | root:5 fifth',
    dottedOctaves: 'root:2 root fifth:2 octave | root:3 fifth:2 third',
    downbeats: 'hit:5 ghost | hit:6',
    backbeat: 'r:3 hit:3 | r:3 hit:2 ghost | r:3 hit:3 | r:2 ghost hit ghost ghost',
    eighths: 'hit ghost ghost hit ghost hit',
  },
  themes: {
    intro: {
      chords: 'Gadd9 | Cadd9 | Em7 | D7sus4',
      melody: 'r:6 | r:3 G5:2 E5 | D5:6 | r:3 C5:2 A4',
    },
    statement: {
      chords: 'G | D/F# | Em7 | Cadd9 | G/B | Am7 | Cmaj7 | D',
      melody: `B4:2 D5 G5:2 F#5 | E5:2 D5 A4:3 | G4:2 B4 E5:2 D5 | E5:5 r |
        D5:2 G5 B5:2 G5 | A5 G5 E5 C5:3 | B4 C5 D5 E5:2 G5 | D5:5 r`,
    },
    answer: {
      chords: 'G | B7 | Em7 | Cmaj7 | G/D | A7 | Am7:3 D7:3 | G',
      melody: `B4:2 D5 G5:2 A5 | F#5:2 D#5 B4:3 | B4:2 E5 G5:2 A5 | B5:5 r |
        B5 A5 G5 D5:2 G5 | E5:2 C#5 E5:2 G5 | E5 C5 A4 D5:2 F#5 | G5:5 r`,
    },
    bridge: {
      chords: 'Em | Bm7 | Cmaj7 | G | Fadd9 | C/E | Am7 | D7sus4:3 D7:3',
      melody: `B5:3 G5 A5 B5 | A5:3 F#5:3 | G5:3 E5 F#5 G5 | D5:5 r |
        A5:3 F5 G5 A5 | G5:3 C5:2 D5 | E5:2 A5 G5:2 E5 | D5:3 C5:2 r`,
    },
    // The motif in the relative minor, ornamented.
    development: {
      chords: 'Em | Am7 | D | Gmaj7 | Cmaj7 | F#m7b5 | B7 | Em',
      melody: `G4 A4 B4 E5:2 D5 | C5 B4 A4 E5:3 | F#4 G4 A4 D5:2 C5 | B4 A4 G4 D5:3 |
        E5 G5 B5 G5 E5 B4 | C5 E5 A5 F#5 E5 C5 | B4:2 D#5 F#5:2 A5 | G5:2 F#5 E5:3`,
    },
    modulation: {
      chords: 'Cmaj7 | D | Bm7 | Em7 | Cmaj7 | D6 | E7sus4 | E7',
      melody: `G4:2 B4 E5:3 | A4:2 D5 F#5:3 | B4:2 D5 F#5:2 A5 | G5:5 r |
        E5:2 G5 B5:3 | F#5:2 A5 B5:3 | A5:3 B5 A5 E5 | G#5:3 E5 D5 r`,
    },
    finalVerse: {
      chords: 'A | C#7 | F#m7 | Dmaj7 | A/E | B7 | Bm7:3 E7:3 | A',
      melody: `C#5:2 E5 A5:2 B5 | G#5:2 E#5 C#5:3 | C#5:2 F#5 A5:2 B5 | C#6:5 r |
        C#6 B5 A5 E5:2 A5 | F#5:2 D#5 F#5:2 A5 | F#5 D5 B4 E5:2 G#5 | A5:5 r`,
    },
    coda: {
      chords: 'Dadd9 | A/C# | Bm7 | E7sus4',
      melody: 'A4:2 D5 F#5:2 E5 | E5:2 C#5 A4:3 | B4 C#5 D5 F#5:3 | E5:3 B4:3',
    },
    ending: { chords: 'Aadd9', melody: 'A4:6' },
  },
  // prettier-ignore
  sections: [
    { theme: 'intro', dynamic: 0.76, piano: 'melody', guitar: 'picked' },
    { theme: 'statement', dynamic: 0.8, flute: 'melody', guitar: 'picked', bass: 'heldRoots' },
    { theme: 'answer', dynamic: 0.86, flute: 'melody', guitar: 'picked', bass: 'rootAndFifth',
      shaker: 'eighths' },
    { theme: 'bridge', dynamic: 0.92, flute: 'melody', guitar: 'strummed', pad: 'heldChords',
      bass: 'rootAndFifth', kick: 'downbeats', brush: 'backbeat' },
    { theme: 'statement', dynamic: 0.9, piano: 'melody', secondVoice: 'harmony', guitar: 'strummed',
      bass: 'dottedOctaves', kick: 'downbeats', brush: 'backbeat', shaker: 'eighths' },
    { theme: 'development', dynamic: 0.8, piano: 'melody', pad: 'heldChords', bass: 'heldRoots' },
    { theme: 'modulation', dynamic: 0.88, flute: 'melody', guitar: 'picked', pad: 'heldChords',
      bass: 'rootAndFifth', kick: 'downbeats', shaker: 'eighths' },
    { theme: 'finalVerse', dynamic: 1, flute: 'melody', secondVoice: 'harmony', guitar: 'strummed',
      pad: 'heldChords', bass: 'dottedOctaves', kick: 'downbeats', brush: 'backbeat',
      shaker: 'eighths' },
    { theme: 'coda', dynamic: 0.78, flute: 'melody', guitar: 'picked', bass: 'heldRoots' },
    { theme: 'ending', dynamic: 0.7, piano: 'melody', guitar: 'heldChords', pad: 'heldChords',
      bass: 'heldRoots' },
  ],
};
