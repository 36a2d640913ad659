import { isIgnoredDirectory } from '../../utils/isIgnoredDirectory';
import { composeAccents } from '../../utils/titleKeys';

// Hides the latency of a native call without making a USB disk seek for many listings at once.
export const CONCURRENT_LISTING_COUNT = 8;
// Far deeper than any library. It ends a loop of links that `isLinkToAncestor` does not detect.
const MAX_DEPTH = 24;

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
  const pendingDirectories = [];

  const readListing = async ({ location, directory, parent }) => ({
    directory,
    parent,
    depth: parent.depth + 1,
    entries: await storage.listDirectory(location).catch(() => []),
  });

  const queueSubdirectories = (parent) => {
    for (const { name, location, isDirectory } of parent.entries) {
      if (isDirectory && !isIgnoredDirectory(name)) {
        const directory = `${parent.directory}${composeAccents(name)}/`;
        if (!skippedDirectories.has(directory)) {
          pendingDirectories.push({ location, directory, parent });
        }
      }
    }
  };

  let listings = [{ directory: '', parent: null, depth: 0, entries: rootEntries }];
  while (listings.length > 0 && !signal.aborted) {
    for (const listing of listings) {
      if (listing.depth <= MAX_DEPTH && !isExcluded(listing)) {
        queueSubdirectories(listing);
        await visitListing(listing);
      }
    }
    listings = await Promise.all(
      pendingDirectories.splice(-CONCURRENT_LISTING_COUNT).map(readListing),
    );
  }
};
