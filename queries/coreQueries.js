import { CORE_TABLES, getCore } from '../database/coreRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The data is null when `system` has no core, or is null itself. */
export const useCore = (system) =>
  useDatabaseQuery({
    key: ['core', system],
    tables: CORE_TABLES,
    load: (database) => getCore(database, system),
  });
