export const AUDIO_MIGRATION = 'SELECT 1';
