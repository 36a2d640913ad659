// A lullaby in 9/8. The motif falls and returns; the coda quotes the album's opening motif.
export const EMBERS = {
  id: 'embers',
  title: 'Embers',
  key: 'Eb major',
  tempoBpm: 54,
  beatsPerBar: 3,
  stepsPerBeat: 3,
  swingSteps: 0,
  reverbDecaySec: 3,
  seed: 606,
  parts: {
    celesta: { instrument: 'celesta', levelDb: 0, pan: 0.15, reverbSend: 0.55 },
    electricPiano: { instrument: 'electricPiano', levelDb: 0, pan: -0.05, reverbSend: 0.5 },
    secondVoice: { instrument: 'flute', levelDb: -10, pan: -0.2, reverbSend: 0.7 },
    piano: { instrument: 'piano', levelDb: -4, pan: -0.35, reverbSend: 0.5, sustainSteps: 6 },
    pad: { instrument: 'pad', levelDb: -9, pan: 0.4, reverbSend: 0.8 },
    bass: { instrument: 'bass', levelDb: -4, pan: 0, reverbSend: 0.05 },
  },
  patterns: {
    slowArpeggio: 'v1:2 v2 v3:3 v4:3 | v1:2 v3 v4:3 v2:3',
    arpeggio: 'v1 v2 v3 v4 v3 v2 v1 v3 v4 | v1 v3 v2 v4 v2 v3 v1:2 v3',
    rootAndFifth: 'root:6 fifth:3 | root:9',
  },
  themes: {
    intro: { chords: 'Ebadd9 | Abmaj7', melody: 'r:6 Bb5:3 | G5:6 r:3' },
    statement: {
      chords: 'Ebadd9 | Gm7 | Abmaj7 | Eb/G | Fm7 | Cm7 | Abmaj7 | Bb7sus4:6 Bb7:3',
      melody: `G5:3 F5:2 Bb4 Eb5:2 F5 | G5:3 D5:6 | Eb5:3 C5:2 Ab4 C5:2 Eb5 | Bb4:6 r:2 Bb4 |
        C5:2 F5 Ab5:3 G5:2 F5 | G5:3 Eb5:3 C5:2 D5 | Eb5:2 C5 G5:3 F5:2 Eb5 | F5:8 r`,
    },
    bridge: {
      chords: 'Cm7 | Abmaj7 | Ebadd9 | Bb/D | Dbmaj7 | Ab/C | Fm7 | G7sus4:6 G7:3',
      melody: `G4 C5 D5 Eb5:3 G5:3 | Bb5:5 Ab5 G5:3 | G4 Bb4 Eb5 F5:3 G5:3 | F5:5 Eb5 D5:3 |
        Ab4 Db5 Eb5 F5:3 Ab5:3 | C6:5 Bb5 Ab5:3 | Ab5:2 G5 F5:3 Eb5:3 | D5:6 B4:2 r`,
    },
    // The motif in the relative minor, then in a falling sequence that leads back to the tonic.
    development: {
      chords: 'Cm | Gm7 | Abmaj7 | Gm7:6 C7:3 | Fm7 | Gm7 | Abm6 | Bb7sus4:6 Bb7:3',
      melody: `Eb5:3 D5:2 G4 C5:2 D5 | F5:3 Bb4:6 | C6:3 Bb5:2 Eb5 G5:2 Ab5 | Bb5:3 F5:3 E5:3 |
        Ab5 G5 C5 F5:2 G5 Ab5:3 | G5 F5 Bb4 D5:2 F5 G5:3 | F5 Eb5 Ab4 Cb5:2 Eb5 F5:3 | Eb5:6 D5:2 r`,
    },
    answer: {
      chords: 'Ebadd9 | Eb7 | Abmaj7 | Abm6 | Eb/Bb | Cm7:6 F7:3 | Fm7:6 Bb7:3 | Ebadd9',
      melody: `G5:3 F5:2 Bb4 Eb5:2 F5 | G5:3 Bb5:6 | C6:3 Bb5:2 Eb5 G5:2 Ab5 | F5:6 r:2 Eb5 |
        G5:2 Bb5 G5:3 F5:2 Eb5 | G5:3 Eb5:3 C5:2 Eb5 | Ab5:2 G5 F5:3 Bb4:2 D5 | Eb5:8 r`,
    },
    coda: {
      chords: 'Ebmaj7 | Abmaj7:6 Abm6:3',
      melody: 'r G4 Bb4 C5 D5:4 Bb4 | r Ab4 C5 Eb5 G5:2 F5:3',
    },
    ending: { chords: 'Ebadd9', melody: 'Eb5:9' },
  },
  // prettier-ignore
  sections: [
    { theme: 'intro', dynamic: 0.72, celesta: 'melody', piano: 'slowArpeggio', pad: 'heldChords' },
    { theme: 'statement', dynamic: 0.82, celesta: 'melody', piano: 'slowArpeggio',
      bass: 'heldRoots' },
    { theme: 'bridge', dynamic: 0.9, electricPiano: 'melody', piano: 'arpeggio', pad: 'heldChords',
      bass: 'rootAndFifth' },
    { theme: 'development', dynamic: 0.8, electricPiano: 'melody', pad: 'heldChords',
      bass: 'heldRoots' },
    { theme: 'answer', dynamic: 0.96, celesta: 'melody', secondVoice: 'harmony', piano: 'arpeggio',
      pad: 'heldChords', bass: 'rootAndFifth' },
    { theme: 'coda', dynamic: 0.72, electricPiano: 'melody', piano: 'slowArpeggio',
      bass: 'heldRoots' },
    { theme: 'ending', dynamic: 0.62, celesta: 'melody', piano: 'heldChords', pad: 'heldChords',
      bass: 'heldRoots' },
  ],
};
