import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/controls/ListRow';
import ConfirmDialog from '../../../components/overlay/ConfirmDialog';
import Sheet from '../../../components/overlay/Sheet';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';
import { formatDateTime } from '../../../utils/formatDate';

const BatterySaveCopiesSheet = ({ copies, onRestore, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosenCopy, setChosenCopy] = useState(null);

  if (chosenCopy) {
    return (
      <ConfirmDialog
        title={t('saves.restoreTitle')}
        message={t('saves.restoreMessage', { time: formatDateTime(chosenCopy.savedAt) })}
        confirmLabel={t('saves.restore')}
        onConfirm={() => onRestore(chosenCopy)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('saves.copies')} onClose={onClose}>
      <ThemedText color="secondaryText" style={styles.message}>
        {t('saves.copiesMessage')}
      </ThemedText>
      {copies.map((copy) => (
        <ListRow
          key={copy.filePath}
          icon="time-outline"
          title={formatDateTime(copy.savedAt)}
          value={t('saves.restore')}
          onPress={() => setChosenCopy(copy)}
        />
      ))}
    </Sheet>
  );
};

const useStyles = createStylesHook(() => ({ message: { marginBottom: 8 } }));

export default BatterySaveCopiesSheet;
