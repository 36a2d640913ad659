// Signs and songs overlap the dialogue, but more cues than this would cover the picture.
const MAXIMUM_VISIBLE_CUE_COUNT = 3;
// A cue that is still showing started among this many before the latest.
const LOOK_BACK_CUE_COUNT = 20;

const countStartedCues = (cues, timeMs) => {
  let lowIndex = 0;
  let highIndex = cues.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (cues[middleIndex].startMs <= timeMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
};

/** Returns the text to show at `timeMs`, or ''. `cues` are sorted by start time. */
export const getCueText = (cues, timeMs) => {
  const startedCount = countStartedCues(cues, timeMs);
  return cues
    .slice(Math.max(0, startedCount - LOOK_BACK_CUE_COUNT), startedCount)
    .filter((cue) => cue.endMs > timeMs)
    .slice(-MAXIMUM_VISIBLE_CUE_COUNT)
    .map((cue) => cue.text)
    .join('\n');
};
