import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ANDROID_LIBRARIES_BY_LICENCE } from './androidLibraries';
import { listShippedPackages } from './listShippedPackages';

const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Licence files are wrapped for a terminal, so their lines are joined again. */
const splitParagraphs = (text) =>
  text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);

const readLicenceParagraphs = (directory) =>
  readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap((fileName) => splitParagraphs(readFileSync(path.join(directory, fileName), 'utf8')));

/** Copies of one version at several paths count once. */
const listNpmEntries = (projectDirectory) => {
  const lockfile = JSON.parse(readFileSync(path.join(projectDirectory, 'package-lock.json')));
  const entriesById = new Map(
    listShippedPackages(lockfile).map(({ path: packagePath, ...entry }) => [
      `${entry.name}@${entry.version}`,
      { ...entry, paragraphs: readLicenceParagraphs(path.join(projectDirectory, packagePath)) },
    ]),
  );
  return [...entriesById.values()];
};

const listAndroidEntries = () =>
  Object.entries(ANDROID_LIBRARIES_BY_LICENCE).flatMap(([licence, libraries]) => {
    const text = readFileSync(path.join(__dirname, 'licenceTexts', `${licence}.txt`), 'utf8');
    return libraries.map(({ name, notice }) => ({
      name,
      licence,
      paragraphs: [notice, ...splitParagraphs(text)],
    }));
  });

/**
 * Returns `{ paragraphs, packages }` for the project in `projectDirectory`. Most licences differ
 * only in their copyright line, so each paragraph is stored once and packages hold its index.
 */
export const createLicenceList = (projectDirectory) => {
  const entries = [...listNpmEntries(projectDirectory), ...listAndroidEntries()].sort(
    (first, second) => first.name.localeCompare(second.name, 'en'),
  );
  const allParagraphs = [...new Set(entries.flatMap(({ paragraphs }) => paragraphs))];
  return {
    paragraphs: allParagraphs,
    packages: entries.map(({ paragraphs, ...entry }) => ({
      ...entry,
      paragraphIndexes: paragraphs.map((paragraph) => allParagraphs.indexOf(paragraph)),
    })),
  };
};
