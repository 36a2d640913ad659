export const SEARCH_MIGRATION = 'SELECT 1';
