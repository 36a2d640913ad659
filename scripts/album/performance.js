import { arrangeScore, getStepsPerBar } from './arrangement';
import { createRandom } from './signal';

// Leaves room for a first note that is played early, and for the encoder's delay.
const LEAD_IN_SEC = 0.25;
// Time for the last chord and its reverberation to decay.
const TAIL_SEC = 3;
const RITARDANDO_BAR_COUNT = 3;
const FINAL_STEP_STRETCH = 0.45;
const TIMING_JITTER_SEC = 0.007;
const VELOCITY_JITTER = 0.06;
const OFFBEAT_VELOCITY = 0.86;
// The notes of a chord are played from low to high, this far apart.
const STRUM_INTERVAL_SEC = 0.011;

// Returns a function from a step to seconds, with the score's swing and closing ritardando.
const createTempoMap = (score, stepCount) => {
  const stepSec = 60 / score.tempoBpm / score.stepsPerBeat;
  const ritardandoStepCount = RITARDANDO_BAR_COUNT * getStepsPerBar(score);
  return (step) => {
    const swingSteps = step % 2 === 1 ? score.swingSteps : 0;
    const slowedSteps = Math.max(0, step - (stepCount - ritardandoStepCount));
    const delaySteps = (FINAL_STEP_STRETCH * slowedSteps ** 2) / (2 * ritardandoStepCount);
    return LEAD_IN_SEC + (step + swingSteps + delaySteps) * stepSec;
  };
};

/** Returns { notes, durationSec }, with seeded variation in each note's timing and velocity. */
export const performScore = (score) => {
  const { notes, stepCount } = arrangeScore(score);
  const getTimeSec = createTempoMap(score, stepCount);
  const getRandom = createRandom(score.seed);
  return {
    durationSec: Math.ceil(getTimeSec(stepCount) + TAIL_SEC),
    notes: notes.map(({ partName, pitch, startStep, stepCount: noteStepCount, ...note }) => {
      const strumSec = note.voiceIndex * STRUM_INTERVAL_SEC;
      const accent = startStep % score.stepsPerBeat === 0 ? 1 : OFFBEAT_VELOCITY;
      return {
        partName,
        pitch,
        startSec: getTimeSec(startStep) + strumSec + TIMING_JITTER_SEC * getRandom(),
        durationSec: getTimeSec(startStep + noteStepCount) - getTimeSec(startStep) - strumSec,
        velocity: note.velocity * accent * (1 + VELOCITY_JITTER * getRandom()),
      };
    }),
  };
};
