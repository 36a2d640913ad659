import * as z from 'zod/mini';

import { mapValues } from '../../utils/mapValues';
import { CREATED_AT_SCHEMA, RECORD_SCHEMAS } from './backupFormat';
import { yieldThread } from './yieldThread';

// About 10 ms without a JIT. A library of 50,000 videos has some 65,000 records.
const BATCH_SIZE = 1000;

const OUTLINE_SCHEMA = z.object({
  createdAt: CREATED_AT_SCHEMA,
  ...mapValues(RECORD_SCHEMAS, () => z.custom(Array.isArray)),
});

const validateList = async (list, schema, signal) => {
  const validList = [];
  for (let offset = 0; offset < list.length; offset += BATCH_SIZE) {
    await yieldThread(signal);
    validList.push(...list.slice(offset, offset + BATCH_SIZE).map((item) => schema.parse(item)));
  }
  return validList;
};

/** Resolves to `records` with only the format's fields, and rejects if one does not match it. */
export const validateRecords = async (records, signal) => {
  const validRecords = OUTLINE_SCHEMA.parse(records);
  for (const [kind, schema] of Object.entries(RECORD_SCHEMAS)) {
    validRecords[kind] = await validateList(validRecords[kind], schema, signal);
  }
  return validRecords;
};
