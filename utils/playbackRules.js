// A shorter play is a look at the file rather than the start of watching it.
const MINIMUM_RESUME_POSITION_SEC = 60;
// What remains after this share of a video is usually the credits.
const FINISHED_PERCENT = 95;

export const isFinishedPosition = ({ positionSec, durationSec }) =>
  durationSec > 0 && positionSec * 100 >= durationSec * FINISHED_PERCENT;

export const isResumable = ({ positionSec, durationSec, isWatched }) =>
  !isWatched &&
  positionSec > MINIMUM_RESUME_POSITION_SEC &&
  !isFinishedPosition({ positionSec, durationSec });
