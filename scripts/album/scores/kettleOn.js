// A swing in 4/4. The motif repeats one note, then rises through the chord.
export const KETTLE_ON = {
  id: 'kettle-on',
  title: 'Kettle On',
  key: 'D major',
  tempoBpm: 132,
  beatsPerBar: 4,
  stepsPerBeat: 2,
  swingSteps: 0.28,
  reverbDecaySec: 1.3,
  seed: 202,
  parts: {
    marimba: { instrument: 'marimba', levelDb: 0, pan: 0.15, reverbSend: 0.35 },
    flute: { instrument: 'flute', levelDb: -1, pan: -0.1, reverbSend: 0.4 },
    secondVoice: { instrument: 'flute', levelDb: -10, pan: -0.35, reverbSend: 0.45 },
    electricPiano: { instrument: 'electricPiano', levelDb: -6, pan: -0.4, reverbSend: 0.3 },
    guitar: { instrument: 'guitar', levelDb: -7, pan: 0.45, reverbSend: 0.2 },
    bass: { instrument: 'bass', levelDb: -2, pan: 0, reverbSend: 0.03 },
    kick: { instrument: 'kick', levelDb: -13, pan: 0, reverbSend: 0.03 },
    brush: { instrument: 'brush', levelDb: -18, pan: -0.1, reverbSend: 0.3 },
    shaker: { instrument: 'shaker', levelDb: -23, pan: 0.35, reverbSend: 0.2 },
  },
  patterns: {
    syncopated: 'chord:2 r upper r:2 chord r | r chord:2 r chord:2 r:2',
    offbeats: 'r:2 chord r:3 chord r',
    stops: 'chord:2 r:6 | chord:2 r chord r:4',
    twoFeel: 'root:3 r fifth:3 r | root:3 root fifth:2 octave:2',
    walking: `root:2 third:2 fifth:2 approach:2 | root:2 fifth:2 third:2 approach:2 |
      root:2 octave:2 fifth:2 approach:2 | root:2 third:2 fifth:2 fifth third`,
    bassStops: 'root:2 r:5 fifth | root:2 r root r:2 fifth:2',
    downbeats: 'hit:4 ghost:4',
    backbeat: `ghost:2 hit:2 ghost:2 hit:2 | ghost:2 hit:2 ghost:2 hit ghost |
      ghost:2 hit:2 ghost:2 hit:2 | ghost:2 hit ghost r hit ghost hit`,
    ride: 'ghost:2 hit ghost ghost:2 hit ghost',
  },
  themes: {
    intro: {
      chords: 'D6 | Bm7 | Em7 | A7',
      melody: 'A4 A4 r:6 | B4 B4 r:6 | D5 D5 r:2 E5 E5 r:2 | G5 F#5 E5 C#5 A4:2 r:2',
    },
    statement: {
      chords: 'D6 | Bm7 | Em7 | A7 | F#m7 | B7 | E7 | A7',
      melody: `A4 A4 r D5 F#5:2 E5 D5 | F#5 B4:3 r:4 | B4 B4 r E5 G5:2 F#5 E5 | G5 C#5:3 r:2 E5 G5 |
        A5:2 F#5 E5 r C#5 E5:2 | D#5:2 F#5 A5:3 F#5:2 | G#5:2 E5 D5 r B4 D5:2 | C#5:2 E5 A4:3 r:2`,
    },
    answer: {
      chords: 'D6 | D7 | G6 | Gm6 | D/A:4 B7:4 | Em7:4 A7:4 | D6:4 A7:4 | D6',
      melody: `A4 A4 r D5 F#5:2 E5 D5 | F#5 C5:3 r:4 | B4 B4 r E5 G5:2 A5 B5 | Bb5 G5:3 r:2 E5 G5 |
        F#5:2 A5 F#5 r D#5 B4:2 | G5:2 E5 B4 r C#5 E5:2 | D5:3 r:2 A4 B4 C#5 | D5:2 r:6`,
    },
    bridge: {
      chords: 'Am7 | D7 | Gmaj7 | G6 | Bm7 | E7 | Em7 | A7',
      melody: `E5:3 G5:3 B5:2 | A5:5 F#5 E5 D5 | F#5:3 D5:3 B4:2 | E5:6 r:2 |
        F#5:3 A5:3 C#6:2 | B5:5 G#5 F#5 E5 | G5:3 B5:3 G5:2 | A5:2 G5 E5 C#5:2 r:2`,
    },
    // The motif in the relative minor, over a stop-time accompaniment.
    development: {
      chords: 'Bm7 | F#7 | Bm7 | E7 | Gmaj7 | F#m7 | Em7 | F#7',
      melody: `F#4 F#4 r B4 D5:2 C#5 B4 | C#5 A#4:2 r:2 C#5 E5 C#5 | D5 D5 r F#5 B5:2 A5 F#5 |
        G#5 E5:2 r:2 B4 D5 E5 | F#5 F#5 r D5 B4 D5 F#5 G5 | E5 E5 r C#5 A4 C#5 E5 F#5 |
        D5 D5 r B4 G4 B4 D5 E5 | C#5:2 A#4 F#4:3 r:2`,
    },
    // The bass and the repeated note both rise by step until the flute enters.
    buildUp: {
      chords: 'Em7 | D/F# | G6 | G#m7b5 | D/A | Bm7 | E7 | A7',
      melody: `G4 G4 r B4 E5:2 D5 B4 | A4 A4 r D5 F#5:2 E5 D5 | B4 B4 r E5 G5:2 E5 D5 |
        D5 D5 r F#5 G#5:2 F#5 G#5 | A5 F#5 D5 A5 F#5 D5 A5:2 | B5 F#5 D5 B5 F#5 D5 B5:2 |
        G#5 B5 G#5 E5 D5 E5 G#5 B5 | A5:3 r G5 E5 C#5 A4`,
    },
    coda: {
      chords: 'F#m7:4 B7:4 | Em7 | A7',
      melody: 'A5:2 F#5 C#5 r D#5 F#5:2 | G5 G5 r:2 B4 B4 r:2 | A4 A4 r C#5 E5:2 F#5 E5',
    },
    ending: { chords: 'D6', melody: 'D5 F#5 A5 D6:5' },
  },
  // prettier-ignore
  sections: [
    { theme: 'intro', dynamic: 0.8, marimba: 'melody', guitar: 'offbeats', bass: 'bassStops',
      shaker: 'ride' },
    { theme: 'statement', dynamic: 0.86, marimba: 'melody', guitar: 'offbeats', bass: 'twoFeel',
      brush: 'backbeat' },
    { theme: 'answer', dynamic: 0.9, marimba: 'melody', electricPiano: 'syncopated',
      guitar: 'offbeats', bass: 'twoFeel', kick: 'downbeats', brush: 'backbeat' },
    { theme: 'bridge', dynamic: 0.88, flute: 'melody', electricPiano: 'syncopated', bass: 'walking',
      brush: 'backbeat', shaker: 'ride' },
    { theme: 'answer', dynamic: 0.94, marimba: 'melody', electricPiano: 'syncopated',
      guitar: 'offbeats', bass: 'walking', kick: 'downbeats', brush: 'backbeat', shaker: 'ride' },
    { theme: 'development', dynamic: 0.82, marimba: 'melody', electricPiano: 'stops',
      bass: 'bassStops', shaker: 'ride' },
    { theme: 'buildUp', dynamic: 0.92, marimba: 'melody', electricPiano: 'heldChords',
      guitar: 'offbeats', bass: 'twoFeel', kick: 'downbeats', brush: 'backbeat' },
    { theme: 'bridge', dynamic: 0.96, flute: 'melody', secondVoice: 'harmony',
      electricPiano: 'syncopated', guitar: 'offbeats', bass: 'walking', kick: 'downbeats',
      brush: 'backbeat', shaker: 'ride' },
    { theme: 'answer', dynamic: 1, marimba: 'melody', secondVoice: 'harmony',
      electricPiano: 'syncopated', guitar: 'offbeats', bass: 'walking', kick: 'downbeats',
      brush: 'backbeat', shaker: 'ride' },
    { theme: 'coda', dynamic: 0.9, marimba: 'melody', electricPiano: 'heldChords',
      bass: 'heldRoots' },
    { theme: 'ending', dynamic: 0.85, marimba: 'melody', electricPiano: 'heldChords',
      guitar: 'heldChords', bass: 'heldRoots' },
  ],
};
