import { findSourceFailure } from '../sources/reachability';

/** Returns 'unsupported', 'damaged', 'fileMissing', 'unreachable' or 'accessNeeded'. */
export const diagnoseFailure = async ({ database, storage }, item, { isDecoderError }) => {
  const fileInfo = await storage.getFileInfo(item.location).catch(() => null);
  if (fileInfo) {
    return isDecoderError ? 'unsupported' : 'damaged';
  }
  return (await findSourceFailure({ database, storage }, item.sourceId)) ?? 'fileMissing';
};
