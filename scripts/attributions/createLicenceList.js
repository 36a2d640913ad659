import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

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

/**
 * Returns `{ paragraphs, packages }` for the project in `projectDirectory`. Most licences differ
 * only in their copyright line, so each paragraph is stored once and packages hold its index.
 */
export const createLicenceList = (projectDirectory) => {
  const lockfile = JSON.parse(readFileSync(path.join(projectDirectory, 'package-lock.json')));
  const indexesByParagraph = new Map();
  const packagesById = new Map();

  const getParagraphIndex = (paragraph) => {
    if (!indexesByParagraph.has(paragraph)) {
      indexesByParagraph.set(paragraph, indexesByParagraph.size);
    }
    return indexesByParagraph.get(paragraph);
  };

  for (const { path: packagePath, ...entry } of listShippedPackages(lockfile)) {
    const paragraphs = readLicenceParagraphs(path.join(projectDirectory, packagePath));
    packagesById.set(`${entry.name}@${entry.version}`, {
      ...entry,
      paragraphIndexes: paragraphs.map(getParagraphIndex),
    });
  }
  return { paragraphs: [...indexesByParagraph.keys()], packages: [...packagesById.values()] };
};
