// A release build bundles with `expo export:embed`, which sets NODE_ENV and then reads this file.
module.exports = ({ config }) => {
  const mealDbApiKey = process.env.SNUG_MEALDB_API_KEY?.trim();
  if (!mealDbApiKey && process.env.NODE_ENV === 'production') {
    throw new Error(
      'SNUG_MEALDB_API_KEY is not set. A release build needs a TheMealDB key: see docs/recipes.md.',
    );
  }
  return { ...config, extra: { ...config.extra, mealDbApiKey } };
};
