import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import TextField from '../../../components/controls/TextField';
import FocusGroup from '../../../components/focus/FocusGroup';
import LocationPicker from '../../../components/locationPicker/LocationPicker';
import ConfirmDialog from '../../../components/overlay/ConfirmDialog';
import Banner from '../../../components/status/Banner';
import ThemedText from '../../../components/ThemedText';
import { useIsConnected } from '../../../hooks/useIsConnected';
import { useClearKey, useKeyTest } from '../../../queries/metadataQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import KeyTestResult from './KeyTestResult';
import SavedKey from './SavedKey';

const isTextFile = (name) => /\.txt$/i.test(name);

/** `keySuffix` is the end of the saved key, or null while there is none. */
const KeyForm = ({ keySuffix, style }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isConnected = useIsConnected();
  const keyTest = useKeyTest();
  const clearKey = useClearKey();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState(null);
  const [openOverlay, setOpenOverlay] = useState(null);
  const hasKey = keySuffix !== null;

  const changeText = (newText) => {
    setText(newText);
    setFieldError(null);
    keyTest.reset();
  };

  const testKey = (input) => {
    setFieldError(null);
    keyTest.mutate(input, { onSuccess: () => setText('') });
  };

  const submit = () =>
    hasKey || text.trim() ? testKey(hasKey ? {} : { text }) : setFieldError(t('keys.required'));

  return (
    <View style={[styles.form, style]}>
      {!isConnected && <Banner text={t('keys.offline')} />}
      <View style={styles.introduction}>
        <ThemedText role="heading" variant="subtitle">
          {t('keys.heading')}
        </ThemedText>
        <ThemedText color="secondaryText">{t('keys.description')}</ThemedText>
      </View>
      {hasKey ? (
        <SavedKey suffix={keySuffix} />
      ) : (
        <TextField
          label={t('keys.field')}
          value={text}
          errorText={fieldError}
          autoCapitalize="none"
          autoComplete="off"
          // Keyboards neither suggest nor learn what is typed in this type of field.
          keyboardType="visible-password"
          isPreferred
          onChangeText={changeText}
          onSubmitEditing={submit}
        />
      )}
      <FocusGroup style={styles.actions}>
        <PillButton
          variant="primary"
          label={t('keys.test')}
          icon="checkmark"
          isBusy={keyTest.isPending}
          style={styles.action}
          onPress={submit}
        />
        <PillButton
          label={hasKey ? t('keys.clear') : t('keys.fromFile')}
          icon={hasKey ? 'trash-outline' : 'document-text-outline'}
          style={styles.action}
          onPress={() => setOpenOverlay(hasKey ? 'confirmation' : 'picker')}
        />
      </FocusGroup>
      {(keyTest.isSuccess || keyTest.isError) && <KeyTestResult error={keyTest.error} />}
      {openOverlay === 'picker' && (
        <LocationPicker
          title={t('keys.fileTitle')}
          accessKind="games"
          isFileAccepted={isTextFile}
          onPick={(file) => testKey({ file })}
          onClose={() => setOpenOverlay(null)}
        />
      )}
      {openOverlay === 'confirmation' && (
        <ConfirmDialog
          title={t('keys.clearTitle')}
          message={t('keys.clearMessage')}
          confirmLabel={t('keys.clear')}
          onConfirm={() => clearKey(undefined, { onSuccess: keyTest.reset })}
          onClose={() => setOpenOverlay(null)}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ isLandscapePhone, isTv }) => ({
  form: { gap: 16 },
  // On a phone in landscape it would push the result of a test off the screen.
  introduction: { gap: 6, display: isLandscapePhone ? 'none' : 'flex' },
  actions: { flexDirection: 'row', gap: isTv ? 14 : 10 },
  action: isTv ? { minWidth: 120 } : { flexGrow: 1, flexShrink: 1 },
}));

export default KeyForm;
