/** Returns a copy of `array` with the element at `fromIndex` moved to `toIndex`. */
export const moveElement = (array, fromIndex, toIndex) => {
  const result = [...array];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
};
