import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FocusScope from '../../../components/focus/FocusScope';
import StatusView from '../../../components/status/StatusView';
import { useTheme } from '../../../context/ThemeContext';
import { useBackKey } from '../../../hooks/useBackKey';
import { createStylesHook } from '../../../styles/createStylesHook';
import { CONTROL_NAME_KEYS } from './controlNameKeys';

/**
 * Covers the screen while the game page waits for a press. Only a focused page receives gamepad
 * input, so this is not a dialog and holds nothing focusable. Its scope returns focus afterwards.
 */
const CapturePrompt = ({ capture: { port, control }, onCancel }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const styles = useStyles();
  useBackKey(onCancel);

  const cancelAction = {
    label: t('common.cancel'),
    variant: 'secondary',
    isFocusable: false,
    onPress: onCancel,
  };
  return (
    <FocusScope>
      <View role="alert" style={styles.prompt}>
        <StatusView
          illustration="controller"
          title={
            control
              ? t('controllers.pressForControl', { control: t(CONTROL_NAME_KEYS[control]) })
              : t('controllers.pressForPort', { port })
          }
          message={isTv && t('controllers.backCancels')}
          actions={isTv ? [] : [cancelAction]}
        />
      </View>
    </FocusScope>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  prompt: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));

export default CapturePrompt;
