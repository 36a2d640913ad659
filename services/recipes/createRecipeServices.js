export const createRecipeServices = () => ({});
