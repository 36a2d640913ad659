// A light swing in 4/4. The motif rises four notes to the major seventh, and the answer descends.
export const LAMPLIGHT_WALK = {
  id: 'lamplight-walk',
  title: 'Lamplight Walk',
  key: 'F major',
  tempoBpm: 90,
  beatsPerBar: 4,
  stepsPerBeat: 2,
  swingSteps: 0.14,
  reverbDecaySec: 1.9,
  seed: 101,
  parts: {
    lead: { instrument: 'electricPiano', levelDb: 0, pan: 0.05, reverbSend: 0.4 },
    vibraphone: { instrument: 'vibraphone', levelDb: -1, pan: 0.2, reverbSend: 0.45 },
    secondVoice: { instrument: 'vibraphone', levelDb: -8, pan: 0.45, reverbSend: 0.5 },
    guitar: { instrument: 'guitar', levelDb: -4, pan: -0.4, reverbSend: 0.3, sustainSteps: 4 },
    pad: { instrument: 'pad', levelDb: -11, pan: 0.35, reverbSend: 0.7 },
    bass: { instrument: 'bass', levelDb: -2, pan: 0, reverbSend: 0.03 },
    kick: { instrument: 'kick', levelDb: -11, pan: 0, reverbSend: 0.03 },
    brush: { instrument: 'brush', levelDb: -20, pan: -0.15, reverbSend: 0.35 },
    shaker: { instrument: 'shaker', levelDb: -25, pan: 0.5, reverbSend: 0.2 },
  },
  patterns: {
    picked: 'v1 v3 v2 v4 v1 v3 v4 v2 | v1 v2 v3 v4 v1 v4 v3:2',
    strummed: 'chord:3 upper chord:2 v3 v4 | chord:3 upper chord:4',
    twoFeel: 'root:3 root fifth:4 | root:3 fifth root:3 r',
    walking: 'root:3 root fifth:2 third approach | root:3 fifth root:2 fifth:2',
    downbeats: 'hit:3 ghost hit:4 | hit:4 hit:3 ghost',
    backbeat:
      'r:2 hit:4 hit:2 | r:2 hit:4 hit ghost | r:2 hit:4 hit:2 | r:2 hit ghost r ghost hit ghost',
    eighths: 'hit ghost hit ghost hit ghost hit hit',
  },
  themes: {
    intro: {
      chords: 'Fmaj7 | Bbmaj7 | Gm7 | C7sus4',
      melody: 'r:8 | r:4 F5 D5 A5:2 | G5:6 r:2 | r:2 F5 D5 C5:4',
    },
    statement: {
      chords: 'Fmaj7 | Am7 | Bbmaj7 | C7sus4:4 C7:4 | Dm7 | Am7 | Gm7 | C7sus4:4 C7:4',
      melody: `r A4 C5 D5 E5:3 C5 | E5:2 G5 E5:5 | r Bb4 D5 F5 A5:3 F5 | G5:2 F5 D5 E5:4 |
        F5:3 E5 D5:2 A4:2 | C5:3 D5 E5:2 C5:2 | D5:2 Bb4 A4 Bb4:2 D5:2 | C5:6 r:2`,
    },
    answer: {
      chords: 'Fmaj7 | Am7 | Cm7:4 F7:4 | Bbmaj7 | Bbm6 | Am7:4 Dm7:4 | Gm7:4 C7:4 | F6',
      melody: `r A4 C5 D5 E5:3 C5 | E5:2 G5 E5:5 | r C5 Eb5 G5 A5:3 G5 | A5:2 F5 D5:5 |
        G5:3 F5 Db5:2 F5:2 | E5:2 C5:2 F5:2 A4:2 | Bb4:2 D5 F5 E5:2 G5:2 | F5:6 r:2`,
    },
    bridge: {
      chords: 'Dm7 | G7 | Bbmaj7 | F/A | Em7b5:4 A7:4 | Dm7:4 G7:4 | Gm7 | C7sus4:4 C7:4',
      melody: `A5:4 G5 F5 E5 F5 | D5:3 B4:3 r:2 | F5:4 E5 D5 C5 D5 | C5:3 A4:3 r:2 |
        G4 Bb4 D5:2 C#5:2 E5:2 | F5 D5 A5:2 G5:2 B5:2 | Bb5:4 A5 G5 F5 D5 | F5:4 E5:2 r:2`,
    },
    // The motif inverted, then compressed into a rising sequence.
    development: {
      chords: 'Bbmaj7 | C/Bb | Am7 | Dm7 | Gm7 | Am7 | Bbmaj7 | C7sus4:4 C7:4',
      melody: `r A5 F5 D5 C5:3 D5 | E5:2 C5 G5:5 | r G5 E5 D5 C5:3 E5 | D5:2 A4 F5:5 |
        r G4 Bb4 C5 D5:2 Bb4:2 | r A4 C5 D5 E5:2 C5:2 | r Bb4 D5 F5 A5:2 C6:2 | Bb5:3 A5 G5:3 r`,
    },
    coda: {
      chords: 'Bbmaj7 | Bbm6 | Gm7:4 C7sus4:4',
      melody: 'r Bb4 D5 F5 A5:4 | r Bb4 Db5 F5 G5:4 | F5:2 D5:2 r Bb4 C5 G4',
    },
    ending: { chords: 'Fadd9', melody: 'F5:8' },
  },
  // prettier-ignore
  sections: [
    { theme: 'intro', dynamic: 0.72, vibraphone: 'melody', guitar: 'picked', pad: 'heldChords' },
    { theme: 'statement', dynamic: 0.82, lead: 'melody', guitar: 'picked', bass: 'twoFeel' },
    { theme: 'answer', dynamic: 0.9, lead: 'melody', guitar: 'picked', bass: 'twoFeel',
      kick: 'downbeats', brush: 'backbeat' },
    { theme: 'bridge', dynamic: 0.94, lead: 'melody', guitar: 'strummed', pad: 'heldChords',
      bass: 'walking', kick: 'downbeats', brush: 'backbeat', shaker: 'eighths' },
    { theme: 'development', dynamic: 0.82, vibraphone: 'melody', guitar: 'picked',
      pad: 'heldChords', bass: 'heldRoots', shaker: 'eighths' },
    { theme: 'answer', dynamic: 1, lead: 'melody', secondVoice: 'harmony', guitar: 'strummed',
      pad: 'heldChords', bass: 'walking', kick: 'downbeats', brush: 'backbeat', shaker: 'eighths' },
    { theme: 'coda', dynamic: 0.78, lead: 'melody', secondVoice: 'harmony', guitar: 'picked',
      bass: 'heldRoots' },
    { theme: 'ending', dynamic: 0.7, lead: 'melody', guitar: 'heldChords', pad: 'heldChords',
      bass: 'heldRoots' },
  ],
};
