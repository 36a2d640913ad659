export const MUSIC_MIGRATION = 'SELECT 1';
