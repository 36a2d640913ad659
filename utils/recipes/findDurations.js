import { DASH, findNumbers } from './findNumbers';

const SECONDS_BY_INITIAL = { h: 3600, m: 60, s: 1 };
const UNIT_PATTERN = new RegExp(
  String.raw`^${DASH}? ?(?:more |further |extra |or so )?(hours?|hrs?|h|minutes?|mins?|seconds?|secs?)\b( and a half)?`,
  'i',
);
const RANGE_PATTERN = new RegExp(String.raw`^ ?(?:[a-z]+ ?)?(?:${DASH}|to|or) ?$`, 'i');
const COMPOUND_PATTERN = /^ ?[a-z]+,?(?: and)? ?$/i;
const ARTICLE_PATTERN = /\b(half |quarter of )?(?:an?|another) (?=hour|minute)/gi;

const readDuration = ({ value, suffix }) => {
  const [, unit, half] = UNIT_PATTERN.exec(suffix) ?? [];
  const unitSec = SECONDS_BY_INITIAL[unit?.[0].toLowerCase()];
  return unit ? { unitSec, durationSec: (half ? value + 0.5 : value) * unitSec } : null;
};

/**
 * Returns the distinct durations that `step` names, in seconds. A range gives its lower bound,
 * which is when the cook should first check.
 */
export const findDurations = (step) => {
  const numbers = findNumbers(
    step.replace(ARTICLE_PATTERN, (text, fraction) => (fraction ? text : '1 ')),
  );
  const durationsSec = [];
  numbers.forEach((number, index) => {
    const duration = readDuration(number);
    if (!duration) {
      return;
    }
    const previousNumber = numbers[index - 1];
    const previousDuration = previousNumber && readDuration(previousNumber);
    const isRangeEnd = previousNumber && RANGE_PATTERN.test(number.prefix);

    if (isRangeEnd && previousDuration) {
      return;
    }
    if (isRangeEnd && previousNumber.value < number.value) {
      durationsSec.push(previousNumber.value * duration.unitSec);
    } else if (
      previousDuration?.unitSec > duration.unitSec &&
      COMPOUND_PATTERN.test(number.prefix)
    ) {
      durationsSec.push(durationsSec.pop() + duration.durationSec);
    } else {
      durationsSec.push(duration.durationSec);
    }
  });
  return [...new Set(durationsSec.map(Math.round))].filter((durationSec) => durationSec > 0);
};
