import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/controls/ListRow';
import OptionSheet from '../../../components/overlay/OptionSheet';
import Sheet from '../../../components/overlay/Sheet';
import SubtitleDelayRow from './SubtitleDelayRow';
import { useTrackSettings } from './useTrackSettings';

/** A setting's options replace the menu, since a second scrim would hide the picture. */
const PlayerMenu = ({ session, onPlayNext, onClose }) => {
  const { t } = useTranslation();
  const { settings, hasSidecar } = useTrackSettings(session);
  const [openTitle, setOpenTitle] = useState(null);
  const [lastOpenTitle, setLastOpenTitle] = useState(null);
  const openSetting = settings.find(({ title }) => title === openTitle);

  const openOptions = (title) => {
    setOpenTitle(title);
    setLastOpenTitle(title);
  };

  const openInOtherPlayer = () => {
    onClose();
    session.openInOtherPlayer();
  };

  if (openSetting) {
    return (
      <OptionSheet
        title={openSetting.title}
        options={openSetting.options}
        onClose={() => setOpenTitle(null)}
      />
    );
  }
  return (
    <Sheet title={t('player.menu')} onClose={onClose}>
      {settings.map(({ options, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          value={options.find(({ isSelected }) => isSelected).title}
          trailingIcon="chevron-forward"
          isPreferred={rowProps.title === lastOpenTitle}
          onPress={() => openOptions(rowProps.title)}
          {...rowProps}
        />
      ))}
      {hasSidecar && <SubtitleDelayRow session={session} />}
      {onPlayNext && (
        <ListRow
          icon="play-skip-forward-outline"
          title={t('player.nextEpisode')}
          onPress={onPlayNext}
        />
      )}
      <ListRow
        icon="open-outline"
        title={t('player.openInOtherPlayer')}
        detail={t('player.openInOtherPlayerDetail')}
        onPress={openInOtherPlayer}
      />
    </Sheet>
  );
};

export default PlayerMenu;
