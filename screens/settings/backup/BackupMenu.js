import { useTranslation } from 'react-i18next';

import Illustration from '../../../components/artwork/Illustration';
import ListRow from '../../../components/controls/ListRow';
import { useTheme } from '../../../context/ThemeContext';
import InformationRow from '../InformationRow';
import SettingsSection from '../SettingsSection';
import SummaryPage from '../SummaryPage';
import SummaryText from '../SummaryText';

const BackupMenu = ({ onBackUp, onRestore }) => {
  const { t } = useTranslation();
  const { toDp } = useTheme();

  const summary = (
    <SummaryText
      picture={<Illustration name="backup" size={toDp(128)} />}
      title={t('backup.headline')}
      message={t('backup.introduction')}
    />
  );
  return (
    <SummaryPage summary={summary}>
      <SettingsSection isStacked title={t('backup.actionsSection')}>
        <ListRow
          title={t('backup.backUp')}
          detail={t('backup.backUpDetail')}
          icon="save-outline"
          trailingIcon="chevron-forward"
          isPreferred
          onPress={onBackUp}
        />
        <ListRow
          title={t('backup.restore')}
          detail={t('backup.restoreDetail')}
          icon="time-outline"
          trailingIcon="chevron-forward"
          onPress={onRestore}
        />
      </SettingsSection>
      <SettingsSection isStacked title={t('backup.contents.section')}>
        <InformationRow
          title={t('backup.contents.media')}
          detail={t('backup.contents.mediaDetail')}
          icon="film-outline"
        />
        <InformationRow
          title={t('backup.contents.games')}
          detail={t('backup.contents.gamesDetail')}
          icon="game-controller-outline"
        />
        <InformationRow
          title={t('backup.contents.lists')}
          detail={t('backup.contents.listsDetail')}
          icon="heart-outline"
        />
        <InformationRow
          title={t('backup.contents.excluded')}
          detail={t('backup.contents.excludedDetail')}
          icon="lock-closed-outline"
        />
      </SettingsSection>
    </SummaryPage>
  );
};

export default BackupMenu;
