import { SOURCES_MIGRATION } from './001-sources';
import { MEDIA_MIGRATION } from './002-media';

/** SQL scripts in order. The script at index n takes `user_version` from n to n + 1. */
export const MIGRATIONS = [SOURCES_MIGRATION, MEDIA_MIGRATION];
