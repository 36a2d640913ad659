import { scaleMeasure } from '../scaleMeasure';

export const MINIMUM_SERVINGS = 1;
export const MAXIMUM_SERVINGS = 24;

const OPEN_MEASURE_PATTERN =
  /\bto (?:taste|serve|glaze)\b|\bas (?:required|needed|desired)\b|\bfor [a-z]+ing\b|\bgarnish/i;

/** Whether `measure` itself leaves the amount to the cook, as "To taste" and "For frying" do. */
export const isOpenMeasure = (measure) => OPEN_MEASURE_PATTERN.test(measure);

/** Returns `[{ name, quantityText, hasQuantity }]` for the ingredients of `recipe` at `servings`. */
export const scaleIngredients = ({ ingredients, baseServings }, servings) =>
  ingredients.map(({ name, measure }) => {
    const { text, hasQuantity } = scaleMeasure(measure, servings / baseServings);
    return { name, quantityText: text, hasQuantity };
  });
