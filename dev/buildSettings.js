/** TheMealDB's public key for development. A release needs its own: see docs/recipes.md. */
export const DEVELOPMENT_BUILD_SETTINGS = { mealDbApiKey: '1' };
