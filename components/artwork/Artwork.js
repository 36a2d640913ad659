import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImageSource } from '../../hooks/useImageSource';
import { BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import ThemedText from '../ThemedText';
import GeneratedTile from './GeneratedTile';

/**
 * Fills `style` with `image` (see useImageSource). Without one, or when it cannot be read, it is a
 * generated tile that shows `tileTitle` and `tileCaption`. Other props go to GeneratedTile.
 */
const Artwork = ({
  image,
  contentFit = 'cover',
  blurRadius,
  tileTitle,
  tileCaption,
  style,
  ...tileProps
}) => {
  const styles = useStyles();
  const source = useImageSource(image);
  const [failedImage, setFailedImage] = useState(null);

  return (
    <View style={[styles.frame, style]}>
      {source && image !== failedImage ? (
        <Image
          testID="artwork-image"
          source={source}
          // Clears the previous picture when a list recycles the card.
          recyclingKey={source.uri}
          contentFit={contentFit}
          blurRadius={blurRadius}
          // The file is local already, so a disk cache would only store it twice.
          cachePolicy="memory"
          accessible={false}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
          onError={() => setFailedImage(image)}
        />
      ) : (
        <>
          <GeneratedTile style={StyleSheet.absoluteFill} {...tileProps} />
          {Boolean(tileTitle) && (
            <View style={styles.texts}>
              <ThemedText
                variant="tileTitle"
                color={BRAND_COLORS.cream}
                numberOfLines={3}
                maxFontSizeMultiplier={1.15}
              >
                {tileTitle}
              </ThemedText>
              {Boolean(tileCaption) && (
                <ThemedText variant="tab" color={BRAND_COLORS.mutedCream} numberOfLines={1}>
                  {tileCaption}
                </ThemedText>
              )}
            </View>
          )}
        </>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  frame: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.surface },
  texts: { gap: 1, paddingLeft: 10, paddingRight: 6, paddingBottom: 12 },
}));

export default Artwork;
