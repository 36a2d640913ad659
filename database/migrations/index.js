/** SQL scripts in order. The script at index n takes `user_version` from n to n + 1. */
export const MIGRATIONS = [];
