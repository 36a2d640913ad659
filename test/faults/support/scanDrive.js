/** Adds `drive` as a source of `kind`, scans it, and waits for the work that follows a scan. */
export const scanDrive = async ({ sources, music, media }, drive, kind) => {
  const source = await sources.addSource({ kind, location: drive.location, label: 'USB' });
  await sources.scanSource(source.id);
  await Promise.all([music.waitForTags(), media.waitForMatching()]);
  return source;
};
