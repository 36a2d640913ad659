import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ListRow from '../../../components/controls/ListRow';
import ConfirmDialog from '../../../components/overlay/ConfirmDialog';
import { useToast } from '../../../hooks/useToast';
import { useClearCaches } from '../../../queries/storageUsageQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { formatSize } from '../../../utils/formatSize';
import InformationRow from '../InformationRow';
import SettingsSection from '../SettingsSection';
import SummaryPage from '../SummaryPage';
import SummaryText from '../SummaryText';
import { CACHE_KINDS, DATA_KINDS } from './storageKinds';
import UsageRing from './UsageRing';

const StorageUsage = ({ usage }) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const styles = useStyles();
  const { mutate, isPending: isClearing } = useClearCaches();
  const [isConfirming, setIsConfirming] = useState(false);

  const clearCaches = () => mutate(undefined, { onSuccess: () => showToast(t('storage.cleared')) });

  const renderKind = ({ kind, titleKey, color }) => (
    <InformationRow
      isPreferred={kind === CACHE_KINDS[0].kind}
      key={kind}
      title={t(titleKey)}
      value={formatSize(usage.sizes[kind])}
      leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
    />
  );

  const summary = (
    <SummaryText
      picture={
        <View style={styles.ring}>
          <UsageRing usage={usage} />
        </View>
      }
      title={t('storage.used', { size: formatSize(usage.totalBytes) })}
      message={t('storage.free', { size: formatSize(usage.freeBytes) })}
    />
  );
  return (
    <SummaryPage summary={summary}>
      <SettingsSection isStacked title={t('storage.cachesSection')}>
        {CACHE_KINDS.map(renderKind)}
        <ListRow
          title={isClearing ? t('storage.clearing') : t('storage.clear')}
          detail={t('storage.clearDetail')}
          icon="trash-outline"
          titleColor="accentText"
          isDisabled={isClearing}
          onPress={() => setIsConfirming(true)}
        />
      </SettingsSection>
      <SettingsSection isStacked title={t('storage.dataSection')}>
        {DATA_KINDS.map(renderKind)}
      </SettingsSection>
      {isConfirming && (
        <ConfirmDialog
          title={t('storage.clearTitle')}
          message={t('storage.clearMessage')}
          confirmLabel={t('storage.clearConfirm')}
          onConfirm={clearCaches}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SummaryPage>
  );
};

const useStyles = createStylesHook(() => ({
  ring: { marginVertical: 8 },
  swatch: { width: 14, height: 14, margin: 4, borderRadius: RADII.pill },
}));

export default StorageUsage;
