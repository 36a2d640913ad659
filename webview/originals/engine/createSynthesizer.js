// Leaves headroom for the several sounds that four players can start at once.
const MASTER_GAIN = 0.18;
const ATTACK_SECONDS = 0.005;
const SILENT_GAIN = 0.001;

// `notes` are MIDI note numbers, played in sequence. Each bends by `slideSemitones` as it decays.
const SOUNDS = {
  select: { notes: [76], durationSec: 0.04 },
  confirm: { notes: [72, 79], durationSec: 0.07 },
  refuse: { notes: [50, 47], durationSec: 0.07 },
  tick: { notes: [69], durationSec: 0.09 },
  start: { notes: [69, 76, 81], durationSec: 0.09 },
  victory: { notes: [67, 72, 76, 79, 76, 79, 84], durationSec: 0.12 },
  defeat: { notes: [64, 62, 60, 55], durationSec: 0.24, slideSemitones: -1 },
  chime: { notes: [72, 76, 79], durationSec: 0.05 },
  pickup: { notes: [84, 91], durationSec: 0.04, waveform: 'sine', gain: 0.6 },
  swoosh: { notes: [55], durationSec: 0.1, slideSemitones: 17, waveform: 'sine', gain: 0.7 },
  thud: { notes: [50], durationSec: 0.06, slideSemitones: -12 },
  pop: { notes: [70], durationSec: 0.04, slideSemitones: 10, waveform: 'sine', gain: 0.7 },
  spark: { notes: [88], durationSec: 0.02, slideSemitones: -8, waveform: 'sine', gain: 0.2 },
  hurt: { notes: [76, 67], durationSec: 0.08, slideSemitones: -9, waveform: 'square', gain: 0.3 },
  blast: { notes: [48], durationSec: 0.2, slideSemitones: -19, waveform: 'sawtooth', gain: 0.5 },
  sleep: { notes: [79, 76, 72], durationSec: 0.11, waveform: 'sine' },
};

const getFrequency = (note) => 440 * 2 ** ((note - 69) / 12);

export const createSynthesizer = () => {
  const audioContext = new AudioContext();
  const output = new GainNode(audioContext, { gain: MASTER_GAIN });
  output.connect(audioContext.destination);

  const playNote = (
    note,
    startTime,
    { durationSec, slideSemitones = 0, waveform = 'triangle', gain = 1 },
  ) => {
    const endTime = startTime + durationSec * 2.5;
    const oscillator = new OscillatorNode(audioContext, { type: waveform });
    oscillator.frequency.setValueAtTime(getFrequency(note), startTime);
    oscillator.frequency.exponentialRampToValueAtTime(getFrequency(note + slideSemitones), endTime);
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
        playNote(note, audioContext.currentTime + index * sound.durationSec, sound),
      );
    },
    setMuted: (isMuted) => {
      output.gain.value = isMuted ? 0 : MASTER_GAIN;
    },
  };
};
