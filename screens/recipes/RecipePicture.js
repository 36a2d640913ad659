import { View } from 'react-native';

import Artwork from '../../components/artwork/Artwork';
import { useRecipeArtwork } from '../../queries/recipeQueries';
import { createStylesHook } from '../../styles/createStylesHook';

/** The image of `recipe` in the box that `style` gives, which is plain while the image loads. */
const RecipePicture = ({ recipe, style }) => {
  const artwork = useRecipeArtwork(recipe);
  const styles = useStyles();
  return artwork ? (
    <Artwork style={style} {...artwork} />
  ) : (
    <View style={[styles.placeholder, style]} />
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  placeholder: { backgroundColor: colors.surface },
}));

export default RecipePicture;
