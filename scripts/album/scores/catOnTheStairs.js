// In 5/4, grouped 3+3+2+2 eighth notes. The motif rises by step, then by a leap.
export const CAT_ON_THE_STAIRS = {
  id: 'cat-on-the-stairs',
  title: 'Cat on the Stairs',
  key: 'E dorian',
  tempoBpm: 116,
  beatsPerBar: 5,
  stepsPerBeat: 2,
  swingSteps: 0.06,
  reverbDecaySec: 1.5,
  seed: 404,
  parts: {
    guitar: { instrument: 'guitar', levelDb: 0, pan: -0.15, reverbSend: 0.35 },
    vibraphone: { instrument: 'vibraphone', levelDb: 0, pan: 0.15, reverbSend: 0.45 },
    secondVoice: { instrument: 'vibraphone', levelDb: -8, pan: 0.3, reverbSend: 0.45 },
    marimba: { instrument: 'marimba', levelDb: -6, pan: 0.45, reverbSend: 0.3 },
    electricPiano: { instrument: 'electricPiano', levelDb: -7, pan: -0.45, reverbSend: 0.35 },
    bass: { instrument: 'bass', levelDb: -2, pan: 0, reverbSend: 0.03 },
    kick: { instrument: 'kick', levelDb: -11, pan: 0, reverbSend: 0.03 },
    brush: { instrument: 'brush', levelDb: -19, pan: 0.1, reverbSend: 0.3 },
    shaker: { instrument: 'shaker', levelDb: -24, pan: -0.4, reverbSend: 0.2 },
  },
  patterns: {
    staccato: 'v1 r v3 v2 r v4 v1 r v3 r | v1 r v3 v2 r v4 v3 v2 v1 r',
    arpeggio: 'v1 v3 v4 v2 v3 v4 v1 v3 v2 v4',
    accents: 'chord:2 r upper:2 r chord:3 r',
    riff: 'root:2 r fifth:2 r root:2 fifth r | root:2 r root:2 fifth root r octave r',
    legato: 'root:3 fifth:3 root:3 approach | root:3 fifth:3 root:2 fifth:2',
    downbeats: 'hit:3 ghost:3 hit:4',
    backbeat: 'r:3 hit:3 r:2 hit:2 | r:3 hit:2 ghost r ghost hit ghost',
    eighths: 'hit ghost ghost hit ghost ghost hit ghost hit ghost',
  },
  themes: {
    intro: {
      chords: 'Em7 | Em7:6 A7:4 | Em7 | Em7:6 Bm7:4',
      melody: 'r:10 | r:6 E4 r G4 r | r:10 | r:3 G4 r A4 B4 r D5 r',
    },
    statement: {
      chords: 'Em7 | A7 | Em7 | Bm7 | Gmaj7 | F#m7 | Em7:6 A7:4 | Bm7',
      melody: `E4 r F#4 G4 r A4 B4:2 E5:2 | C#5:3 A4:3 r:4 | E4 r F#4 G4 r A4 B4:2 G5:2 |
        F#5:3 D5:3 r:2 B4 D5 | F#5:2 E5 D5:2 B4 D5:2 B4:2 | E5:2 D5 C#5:2 A4 C#5:2 A4:2 |
        B4 A4 G4 E4:2 G4 A4:2 C#5:2 | B4:6 r:4`,
    },
    answer: {
      chords: 'Em7 | A7 | Gmaj7 | Dadd9 | Cmaj7 | Bm7 | Am7:6 B7:4 | Em7',
      melody: `E4 r F#4 G4 r A4 B4:2 E5:2 | C#5:3 A4:3 r:4 | G4 r A4 B4 r C#5 D5:2 F#5:2 |
        A5:3 F#5:3 r:2 E5 F#5 | G5:2 F#5 E5:2 B4 E5:2 G5:2 | F#5:2 E5 D5:2 A4 D5:2 F#5:2 |
        E5 D5 C5 A4:2 C5 B4:2 D#5:2 | E5:6 r:4`,
    },
    bridge: {
      chords: 'Cmaj7 | D6 | Bm7 | Em7 | Am7 | D7 | Gmaj7 | F#m7b5:6 B7:4',
      melody: `G5:6 E5:2 B5:2 | A5:3 F#5:3 D5:4 | F#5:6 D5:2 A5:2 | G5:3 E5:3 B4:4 |
        C5:3 E5:3 G5:2 B5:2 | A5:3 C6:3 A5:2 F#5:2 | B5:6 A5 G5 F#5 D5 | E5:3 C5:3 D#5:2 r:2`,
    },
    // The motif inverted, so that it runs downwards, then in unbroken eighth notes.
    development: {
      chords: 'Em7 | A7 | Gm7 | C7 | Am7 | Bm7 | Cmaj7 | B7sus4:6 B7:4',
      melody: `B5 r A5 G5 r F#5 E5:2 B4:2 | C#5 E5 G5 F#5:3 E5:2 r:2 | Bb5 r A5 G5 r F5 D5:2 Bb4:2 |
        C5 E5 G5 A5:3 G5:2 r:2 | A4 B4 C5 E5 C5 E5 G5:2 E5:2 | B4 C#5 D5 F#5 D5 F#5 A5:2 F#5:2 |
        C5 D5 E5 G5 E5 G5 B5:2 G5:2 | B5 A5 F#5 E5 B4 A4 F#4:2 r:2`,
    },
    coda: {
      chords: 'Em7 | A7 | Cmaj7:6 Bm7:4',
      melody: 'E4 r F#4 G4 r A4 B4:2 r:2 | G4 r A4 B4 r C#5 E5:2 r:2 | G5:3 E5:3 D5 r B4 r',
    },
    ending: { chords: 'Em6', melody: 'E5:10' },
  },
  // prettier-ignore
  sections: [
    { theme: 'intro', dynamic: 0.8, guitar: 'melody', marimba: 'staccato', bass: 'riff' },
    { theme: 'statement', dynamic: 0.86, guitar: 'melody', marimba: 'staccato', bass: 'riff',
      shaker: 'eighths' },
    { theme: 'answer', dynamic: 0.92, guitar: 'melody', marimba: 'staccato',
      electricPiano: 'accents', bass: 'riff', kick: 'downbeats', brush: 'backbeat' },
    { theme: 'bridge', dynamic: 0.82, vibraphone: 'melody', electricPiano: 'heldChords',
      bass: 'legato', shaker: 'eighths' },
    { theme: 'development', dynamic: 0.94, vibraphone: 'melody', marimba: 'arpeggio',
      electricPiano: 'accents', bass: 'riff', kick: 'downbeats', brush: 'backbeat',
      shaker: 'eighths' },
    { theme: 'answer', dynamic: 1, guitar: 'melody', secondVoice: 'harmony', marimba: 'arpeggio',
      electricPiano: 'accents', bass: 'legato', kick: 'downbeats', brush: 'backbeat',
      shaker: 'eighths' },
    { theme: 'coda', dynamic: 0.8, guitar: 'melody', marimba: 'staccato', bass: 'heldRoots' },
    { theme: 'ending', dynamic: 0.75, guitar: 'melody', secondVoice: 'harmony',
      electricPiano: 'heldChords', bass: 'heldRoots' },
  ],
};
