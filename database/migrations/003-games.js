export const GAMES_MIGRATION = 'SELECT 1';
