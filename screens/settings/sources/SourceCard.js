import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { useScannedFileCount } from '../../../queries/sourceQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { formatTimeAgo } from '../../../utils/formatDate';
import { joinDetails } from '../../../utils/joinDetails';

const PROBLEM_KEYS = { unreachable: 'sources.unreachable', accessNeeded: 'sources.accessNeeded' };

const SourceCard = ({ source, onRescan, onCancelScan, onRemove }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const scannedFileCount = useScannedFileCount(source.id);
  const isScanning = scannedFileCount !== undefined;
  const problemKey = isScanning ? undefined : PROBLEM_KEYS[source.status];

  const getStatusText = () => {
    if (isScanning) {
      return t('sources.scanning', { fileCount: scannedFileCount });
    }
    if (problemKey) {
      return t(problemKey);
    }
    return joinDetails(
      t(`sources.${source.kind}.count`, { count: source.fileCount }),
      source.lastScanAt
        ? t('sources.lastScan', { timeAgo: formatTimeAgo(source.lastScanAt) })
        : t('sources.notScanned'),
    );
  };

  const rescanLabel = source.status === 'accessNeeded' ? t('common.retry') : t('sources.rescan');

  return (
    <FocusGroup scrollSnapAlign="center" style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.icon}>
          {isScanning ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Icon
              name={problemKey ? 'alert-circle' : 'folder'}
              color={problemKey ? 'warningText' : 'accent'}
            />
          )}
        </View>
        <View style={styles.texts}>
          <ThemedText variant="heading" numberOfLines={2}>
            {source.label}
          </ThemedText>
          {source.path.startsWith('/') && (
            <ThemedText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {source.path}
            </ThemedText>
          )}
          <ThemedText variant="metadata" color={problemKey ? 'warningText' : 'bodyText'} isTabular>
            {getStatusText()}
          </ThemedText>
        </View>
      </View>
      <View style={styles.actions}>
        <PillButton
          label={isScanning ? t('sources.cancelScan') : rescanLabel}
          icon={isScanning ? 'close' : 'refresh'}
          style={styles.action}
          onPress={isScanning ? onCancelScan : onRescan}
        />
        <PillButton
          label={t('common.remove')}
          icon="trash-outline"
          style={styles.action}
          onPress={onRemove}
        />
      </View>
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape }) => ({
  card: {
    ...(isLandscape && { flexDirection: 'row', alignItems: 'center' }),
    gap: 14,
    padding: 16,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
  summary: {
    flex: isLandscape ? 1 : undefined,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  icon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.control,
  },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: isLandscape ? 'nowrap' : 'wrap', gap: 10 },
  action: { flexGrow: 1 },
}));

export default SourceCard;
