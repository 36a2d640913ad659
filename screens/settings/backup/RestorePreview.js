import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import Overlay from '../../../components/overlay/Overlay';
import { useCloseOnce } from '../../../components/overlay/useCloseOnce';
import Banner from '../../../components/status/Banner';
import { createStylesHook } from '../../../styles/createStylesHook';
import { formatDateTime } from '../../../utils/formatDate';
import InformationRow from '../InformationRow';
import SettingsSection from '../SettingsSection';
import SummaryIcon from '../SummaryIcon';
import SummaryPage from '../SummaryPage';
import SummaryText from '../SummaryText';
import { RECORD_KINDS } from './recordKinds';

/** `preview` comes from usePreviewRestore. Restore calls `onClose` and then `onConfirm`, once. */
const RestorePreview = ({ preview, onConfirm, onClose }) => {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const closeWith = useCloseOnce(onClose);
  const close = () => closeWith();
  const { createdAt, backupCounts, changeCounts, replacedStateCount } = preview;

  const changedKinds = RECORD_KINDS.filter(({ kind }) => changeCounts[kind] > 0);
  const keptKinds = RECORD_KINDS.filter(
    ({ kind }) => changeCounts[kind] === 0 && backupCounts[kind] > 0,
  );
  const hasChanges = changedKinds.length > 0;

  const renderSection = (title, kinds, counts) =>
    kinds.length > 0 && (
      <SettingsSection isStacked title={title}>
        {kinds.map(({ kind, titleKey, icon }) => (
          <InformationRow
            key={kind}
            title={t(titleKey)}
            icon={icon}
            value={counts[kind].toLocaleString(i18n.language)}
          />
        ))}
      </SettingsSection>
    );

  const summary = (
    <SummaryText
      picture={
        <SummaryIcon name={hasChanges ? 'time-outline' : 'checkmark-circle'} color="accentText" />
      }
      title={t('backup.preview.date', { date: formatDateTime(createdAt) })}
      message={hasChanges ? t('backup.preview.merge') : t('backup.preview.noChanges')}
    />
  );
  return (
    <Overlay onClose={close}>
      <View role="dialog" aria-label={t('backup.restore')} style={styles.page}>
        <ScreenHeader title={t('backup.restore')} onBack={close} />
        <SummaryPage summary={summary}>
          {replacedStateCount > 0 && (
            <Banner
              icon="alert-circle"
              text={t('backup.preview.replacedStates', { count: replacedStateCount })}
              style={styles.banner}
            />
          )}
          <FocusGroup style={styles.actions}>
            {hasChanges && (
              <PillButton
                label={t('backup.preview.confirm')}
                icon="checkmark"
                variant="primary"
                style={styles.action}
                onPress={() => closeWith(onConfirm)}
              />
            )}
            <PillButton
              label={hasChanges ? t('common.cancel') : t('common.close')}
              isPreferred={replacedStateCount > 0}
              style={styles.action}
              onPress={close}
            />
          </FocusGroup>
          {renderSection(t('backup.preview.changedSection'), changedKinds, changeCounts)}
          {renderSection(t('backup.preview.keptSection'), keptKinds, backupCounts)}
        </SummaryPage>
      </View>
    </Overlay>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  banner: { marginTop: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 12 },
  action: { flexGrow: 1 },
}));

export default RestorePreview;
