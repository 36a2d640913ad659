import { getSource } from '../../database/sourceRepository';
import { listSourceRoot } from '../sources/reachability';

/** Returns 'unsupported', 'damaged', 'fileMissing', 'unreachable' or 'accessNeeded'. */
export const diagnoseFailure = async ({ database, storage }, item, { isDecoderError }) => {
  const fileInfo = await storage.getFileInfo(item.location).catch(() => null);
  if (fileInfo) {
    return isDecoderError ? 'unsupported' : 'damaged';
  }
  const source = await getSource(database, item.sourceId);
  const { failure } = await listSourceRoot({ database, storage }, source);
  return failure ?? 'fileMissing';
};
