import { isIgnoredDirectory } from '../../utils/isIgnoredDirectory';
import { composeAccents } from '../../utils/titleKeys';

// Hides the latency of a native call without making a USB disk seek for many listings at once.
export const CONCURRENT_LISTING_COUNT = 8;
// Far deeper than any library. It ends a loop of links that `isLinkToAncestor` does not detect.
const MAXIMUM_DEPTH = 24;

const isSameEntry = (first, second) =>
  first.name === second.name &&
  first.sizeBytes === second.sizeBytes &&
  first.modifiedMs === second.modifiedMs;

/**
 * Listings do not mark symbolic links, but a link to an ancestor lists exactly as that ancestor
 * does. One entry is no evidence (unzipping makes "Film/Film/"), nor is a listing without times.
 */
const isLinkToAncestor = ({ parent, entries }) => {
  if (entries.length < 2 || entries[0].modifiedMs === null) {
    return false;
  }
  for (let ancestor = parent; ancestor; ancestor = ancestor.parent) {
    if (
      ancestor.entries.length === entries.length &&
      ancestor.entries.every((entry, index) => isSameEntry(entry, entries[index]))
    ) {
      return true;
    }
  }
  return false;
};

const isExcluded = (listing) =>
  // A user who adds a directory that holds .nomedia still expects its files.
  (listing.parent !== null && listing.entries.some((entry) => entry.name === '.nomedia')) ||
  isLinkToAncestor(listing);

/**
 * Calls `visitListing({ directory, entries })` for the root and each directory below it, one call
 * at a time. `directory` is relative, and `entries` is empty if the listing failed.
 */
export const traverseDirectories = async (
  storage,
  { rootEntries, skippedDirectories, signal, visitListing },
) => {
  // A stack of `{ parent, entryIndex }`: each listing whose subdirectories are not all taken yet.
  const cursors = [];

  const readListing = async ({ location, directory, parent }) => ({
    directory,
    parent,
    depth: parent.depth + 1,
    entries: await storage.listDirectory(location).catch(() => []),
  });

  // Taking a few at a time keeps a directory with thousands of subdirectories from dropping a frame.
  const takeSubdirectories = () => {
    const subdirectories = [];
    while (cursors.length > 0 && subdirectories.length < CONCURRENT_LISTING_COUNT) {
      const cursor = cursors[cursors.length - 1];
      const { parent } = cursor;
      const entry = parent.entries[cursor.entryIndex];
      cursor.entryIndex += 1;
      if (entry === undefined) {
        cursors.pop();
      } else if (entry.isDirectory && !isIgnoredDirectory(entry.name)) {
        const directory = `${parent.directory}${composeAccents(entry.name)}/`;
        if (!skippedDirectories.has(directory)) {
          subdirectories.push({ location: entry.location, directory, parent });
        }
      }
    }
    return subdirectories;
  };

  let listings = [{ directory: '', parent: null, depth: 0, entries: rootEntries }];
  while (listings.length > 0 && !signal.aborted) {
    for (const listing of listings) {
      if (listing.depth <= MAXIMUM_DEPTH && !isExcluded(listing)) {
        cursors.push({ parent: listing, entryIndex: 0 });
        await visitListing(listing);
      }
    }
    listings = await Promise.all(takeSubdirectories().map(readListing));
  }
};
