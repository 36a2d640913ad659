import { renderPart } from './mixer';
import { parsePitch, parseSequence } from './notation';

const DURATION_SEC = 3;
const LEAD_IN_SEC = 0.08;
const STEP_SEC = 0.125;
const STEP_COUNT = 17;
// Between 1 and 2 kHz, where small speakers are loudest. It ends early enough to loop in silence.
const CHIME = 'C6 E6 G6 E6 A6:4 C6 E6 G6 A6 C7:5';

export const renderTimerAlarm = () => {
  const notes = parseSequence(CHIME, STEP_COUNT).events.map((event) => ({
    pitch: parsePitch(event.symbol),
    startSec: LEAD_IN_SEC + event.startStep * STEP_SEC,
    durationSec: event.stepCount * STEP_SEC,
    velocity: event.stepCount > 1 ? 1 : 0.7,
  }));
  return renderPart({ instrument: 'celesta', pan: 0 }, notes, DURATION_SEC);
};
