import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StatusView from '../../../components/status/StatusView';
import { DARK_COLORS } from '../../../styles/colors';

const describeFailures = (t, label) => ({
  unreachable: {
    illustration: 'drive',
    title: t('common.driveNotFound'),
    message: t('common.connectDrive', { label }),
  },
  accessNeeded: {
    illustration: 'access',
    title: t('sources.accessNeeded'),
    message: t('player.failures.accessNeededMessage', { label }),
  },
  fileMissing: {
    illustration: 'search',
    title: t('player.failures.fileMissingTitle'),
    message: t('player.failures.fileMissingMessage', { label }),
  },
  unsupported: {
    illustration: 'error',
    title: t('player.failures.unsupportedTitle'),
    message: t('player.failures.unsupportedMessage'),
  },
  damaged: {
    illustration: 'error',
    title: t('player.failures.damagedTitle'),
    message: t('player.failures.damagedMessage'),
  },
});

/** `failure` comes from diagnoseFailure. */
const PlaybackFailure = ({ failure, item, onRetry, onOpenInOtherPlayer, onLeave }) => {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), icon: 'refresh', onPress: onRetry };
  const open = {
    label: t('player.openInOtherPlayer'),
    icon: 'open-outline',
    onPress: onOpenInOtherPlayer,
  };
  const isFileReadable = failure === 'unsupported' || failure === 'damaged';

  return (
    <View style={styles.page}>
      <StatusView
        {...describeFailures(t, item.sourceLabel)[failure]}
        actions={[
          ...(isFileReadable ? [open, retry] : [retry, open]),
          { label: t('common.back'), onPress: onLeave },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: DARK_COLORS.background },
});

export default PlaybackFailure;
