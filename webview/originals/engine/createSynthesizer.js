// Leaves headroom for the several sounds that four players can start at once.
const MASTER_GAIN = 0.18;
const ATTACK_SECONDS = 0.005;
const SILENT_GAIN = 0.001;

// `notes` are MIDI note numbers, played in turn. Each slides by `slide` semitones as it decays.
const SOUNDS = {
  select: { notes: [76], seconds: 0.04 },
  confirm: { notes: [72, 79], seconds: 0.07 },
  refuse: { notes: [50, 47], seconds: 0.07 },
  tick: { notes: [69], seconds: 0.09 },
  start: { notes: [69, 76, 81], seconds: 0.09 },
  victory: { notes: [67, 72, 76, 79, 76, 79, 84], seconds: 0.12 },
  defeat: { notes: [64, 62, 60, 55], seconds: 0.24, slide: -1 },
  chime: { notes: [72, 76, 79], seconds: 0.05 },
  pickup: { notes: [84, 91], seconds: 0.04, wave: 'sine', gain: 0.6 },
  swoosh: { notes: [55], seconds: 0.1, slide: 17, wave: 'sine', gain: 0.7 },
  thud: { notes: [50], seconds: 0.06, slide: -12 },
  pop: { notes: [70], seconds: 0.04, slide: 10, wave: 'sine', gain: 0.7 },
  spark: { notes: [88], seconds: 0.02, slide: -8, wave: 'sine', gain: 0.2 },
  hurt: { notes: [76, 67], seconds: 0.08, slide: -9, wave: 'square', gain: 0.3 },
  blast: { notes: [48], seconds: 0.2, slide: -19, wave: 'sawtooth', gain: 0.5 },
  sleep: { notes: [79, 76, 72], seconds: 0.11, wave: 'sine' },
};

const getFrequency = (note) => 440 * 2 ** ((note - 69) / 12);

export const createSynthesizer = () => {
  const audioContext = new AudioContext();
  const output = new GainNode(audioContext, { gain: MASTER_GAIN });
  output.connect(audioContext.destination);

  const playNote = (note, startTime, { seconds, slide = 0, wave = 'triangle', gain = 1 }) => {
    const endTime = startTime + seconds * 2.5;
    const oscillator = new OscillatorNode(audioContext, { type: wave });
    oscillator.frequency.setValueAtTime(getFrequency(note), startTime);
    oscillator.frequency.exponentialRampToValueAtTime(getFrequency(note + slide), endTime);
    const envelope = new GainNode(audioContext, { gain: 0 });
    envelope.gain.setValueAtTime(0, startTime);
    envelope.gain.linearRampToValueAtTime(gain, startTime + ATTACK_SECONDS);
    envelope.gain.exponentialRampToValueAtTime(SILENT_GAIN, endTime);
    oscillator.connect(envelope).connect(output);
    oscillator.start(startTime);
    oscillator.stop(endTime);
  };

  return {
    playSound: (name) => {
      // Notes scheduled on a context that awaits a user gesture would all play at once later.
      if (audioContext.state !== 'running') {
        audioContext.resume();
        return;
      }
      const sound = SOUNDS[name];
      sound.notes.forEach((note, index) =>
        playNote(note, audioContext.currentTime + index * sound.seconds, sound),
      );
    },
    setMuted: (isMuted) => {
      output.gain.value = isMuted ? 0 : MASTER_GAIN;
    },
  };
};
