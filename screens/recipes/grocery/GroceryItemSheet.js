import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import TextField from '../../../components/controls/TextField';
import ConfirmDialog from '../../../components/overlay/ConfirmDialog';
import Sheet from '../../../components/overlay/Sheet';
import { useTheme } from '../../../context/ThemeContext';
import { createStylesHook } from '../../../styles/createStylesHook';

// Long enough for a note, and short enough for a row.
const MAXIMUM_FIELD_LENGTH = 200;

/** Edits `entry`, or without one adds an item. It closes only after `onSave` has succeeded. */
const GroceryItemSheet = ({ entry, onSave, onClose }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const styles = useStyles();
  const initialName = entry?.name ?? '';
  const initialQuantityText = entry?.quantityText ?? '';
  const [name, setName] = useState(initialName);
  const [quantityText, setQuantityText] = useState(initialQuantityText);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isNameMissing = name.trim() === '';
  const hasChanges = name !== initialName || quantityText !== initialQuantityText;

  const saveItem = () => {
    setHasTriedToSave(true);
    if (!isNameMissing && !isSaving) {
      setIsSaving(true);
      onSave(
        { name: name.trim(), quantityText: quantityText.trim() },
        { onSuccess: onClose, onError: () => setIsSaving(false) },
      );
    }
  };

  return (
    <>
      <Sheet
        title={entry ? t('grocery.editTitle') : t('grocery.add')}
        onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <View style={styles.form}>
          <TextField
            label={t('grocery.name')}
            value={name}
            errorText={hasTriedToSave && isNameMissing && t('grocery.nameMissing')}
            maxLength={MAXIMUM_FIELD_LENGTH}
            autoFocus={!isTv && !entry}
            onChangeText={setName}
          />
          <TextField
            label={t('grocery.amount')}
            placeholder={t('grocery.amountExample')}
            value={quantityText}
            // A merged amount can already be longer, and Android would cut it.
            maxLength={Math.max(MAXIMUM_FIELD_LENGTH, initialQuantityText.length)}
            autoCapitalize="none"
            onChangeText={setQuantityText}
            onSubmitEditing={saveItem}
          />
          <PillButton
            variant="primary"
            label={t('grocery.save')}
            isBusy={isSaving}
            onPress={saveItem}
          />
        </View>
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('grocery.discardTitle')}
          confirmLabel={t('grocery.discard')}
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
};

const useStyles = createStylesHook(() => ({ form: { gap: 16 } }));

export default GroceryItemSheet;
