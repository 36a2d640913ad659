import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import PillButton from '../../../components/controls/PillButton';
import Sheet from '../../../components/overlay/Sheet';
import QrCode from '../../../components/QrCode';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';
import { joinDetails } from '../../../utils/joinDetails';
import { splitIntoPages } from '../../../utils/recipes/groceryList';

const QR_SIZE = 264;

/** Shows `text` as a QR code, or as several in turn when it is long. */
const GroceryQrSheet = ({ text, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useState(0);
  const pages = splitIntoPages(text);
  const pageText = t('grocery.page', { number: pageIndex + 1, pageCount: pages.length });

  return (
    <Sheet title={t('grocery.sendToPhone')} onClose={onClose}>
      <View style={styles.content}>
        <ThemedText variant="metadata" color="secondaryText">
          {joinDetails(pages.length > 1 && pageText, t('grocery.scanHint'))}
        </ThemedText>
        <View style={styles.code}>
          <QrCode text={pages[pageIndex]} label={t('grocery.qrCode')} size={QR_SIZE} />
        </View>
        <View style={styles.buttons}>
          {pageIndex > 0 && (
            <IconButton
              variant="filled"
              icon="arrow-back"
              label={t('grocery.previousPage')}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
          )}
          <PillButton
            isPreferred
            variant="primary"
            style={styles.mainButton}
            {...(pageIndex < pages.length - 1
              ? { label: t('grocery.nextPage'), onPress: () => setPageIndex(pageIndex + 1) }
              : { label: t('common.close'), onPress: onClose })}
          />
        </View>
      </View>
    </Sheet>
  );
};

const useStyles = createStylesHook(() => ({
  content: { gap: 14 },
  code: { alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: 10 },
  mainButton: { flex: 1 },
}));

export default GroceryQrSheet;
