import { groupBy } from '../groupBy';
import { splitIntoParagraphs } from '../splitIntoParagraphs';
import { addQuantities } from './addQuantities';
import { normalizeFoodName } from './ingredientNames';

// An item is { id, name, quantityText, sourceMealId, sourceName, isChecked, createdAt }.
// The two source fields are null for a manual entry.

// A phone reads a code of this many characters from the sofa.
const MAXIMUM_PAGE_LENGTH = 500;

const sumQuantities = (items) =>
  items.map(({ quantityText }) => quantityText).reduce((sum, text) => addQuantities(sum, text));

/** Merges the items that have the same name and source into the first of them. */
export const mergeItems = (items) =>
  groupBy(items, ({ sourceMealId, name }) => `${sourceMealId}:${normalizeFoodName(name)}`).map(
    (group) => ({
      ...group[0],
      quantityText: sumQuantities(group),
      isChecked: group.every(({ isChecked }) => isChecked),
    }),
  );

/** Returns `[{ title, entries }]`, manual entries first. An entry is an item with its `ids`. */
export const groupBySource = (items, manualTitle) =>
  groupBy(items, ({ sourceMealId }) => sourceMealId)
    .sort(([first], [second]) => Boolean(first.sourceMealId) - Boolean(second.sourceMealId))
    .map((group) => ({
      title: group[0].sourceName ?? manualTitle,
      entries: group.map((item) => ({ ...item, ids: [item.id] })),
    }));

/**
 * Returns one untitled section in alphabetical order, with each ingredient added up across its
 * `sourceNames`. Checked amounts stay apart, so that an unchecked entry is what remains to buy.
 */
export const combineAcrossSources = (items, manualTitle) => {
  const entries = groupBy(items, ({ name, isChecked }) => `${isChecked}:${normalizeFoodName(name)}`)
    .map((group) => ({
      ids: group.map(({ id }) => id),
      name: group[0].name,
      quantityText: sumQuantities(group),
      isChecked: group[0].isChecked,
      sourceNames: group.map(({ sourceName }) => sourceName ?? manualTitle),
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
  return [{ title: null, entries }];
};

const formatEntry = ({ name, quantityText }) =>
  quantityText ? `- ${name}: ${quantityText}` : `- ${name}`;

/** Returns the unchecked entries of `sections` as plain text. */
export const formatSections = (sections) =>
  sections
    .map(({ title, entries }) => ({ title, entries: entries.filter((entry) => !entry.isChecked) }))
    .filter(({ entries }) => entries.length > 0)
    .map(({ title, entries }) => [title, ...entries.map(formatEntry)].filter(Boolean).join('\n'))
    .join('\n\n');

/** Splits `text` between lines into pages that each fit one QR code. */
export const splitIntoPages = (text) => {
  const lines = text
    .split('\n')
    .flatMap((line) => (line === '' ? [line] : splitIntoParagraphs(line, MAXIMUM_PAGE_LENGTH)));
  const pages = [];
  for (const line of lines) {
    const hasRoom = pages.length > 0 && pages.at(-1).length + line.length < MAXIMUM_PAGE_LENGTH;
    pages.push(hasRoom ? `${pages.pop()}\n${line}` : line);
  }
  return pages.map((page) => page.trim()).filter(Boolean);
};
