import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/cards/Card';
import Chip from '../../../components/controls/Chip';
import ChipRow from '../../../components/controls/ChipRow';
import CardRow from '../../../components/lists/CardRow';
import ItemOptionSheet from '../../../components/media/ItemOptionSheet';
import { getStatusCardProps, getStillArtwork } from '../../../components/media/mediaCardProps';
import { usePlayItem } from '../../../hooks/usePlayItem';
import { createStylesHook } from '../../../styles/createStylesHook';
import { formatEpisodeNumber, formatTimeLeft } from '../../../utils/describeMedia';
import { joinDetails } from '../../../utils/joinDetails';

const SPECIALS_SEASON = 0;

/** A show's seasons, and the `episodes` of the chosen one, scrolled to `currentEpisode`. */
const EpisodeBrowser = ({ seasons, season, episodes, currentEpisode, onChangeSeason }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const playItem = usePlayItem();
  const [menuEpisode, setMenuEpisode] = useState(null);

  const renderEpisode = (index) => {
    const episode = episodes[index];
    const number = formatEpisodeNumber(episode);
    return (
      <Card
        shape="landscape"
        artwork={getStillArtwork(episode)}
        title={
          episode.episodeTitle
            ? joinDetails(number, episode.episodeTitle)
            : t('media.episode', { number })
        }
        detail={formatTimeLeft(episode)}
        {...getStatusCardProps(episode)}
        onPress={() => playItem(episode)}
        onLongPress={() => setMenuEpisode(episode)}
      />
    );
  };

  return (
    <>
      <ChipRow style={styles.seasons}>
        {seasons.map((number) => (
          <Chip
            key={number}
            label={
              number === SPECIALS_SEASON
                ? t('media.specials')
                : t('media.season', { season: number })
            }
            isSelected={number === season}
            onPress={() => onChangeSeason(number)}
          />
        ))}
      </ChipRow>
      <CardRow
        key={season}
        shape="landscape"
        itemCount={episodes.length}
        initialIndex={Math.max(0, episodes.indexOf(currentEpisode))}
        renderItem={renderEpisode}
      />
      {menuEpisode && <ItemOptionSheet item={menuEpisode} onClose={() => setMenuEpisode(null)} />}
    </>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  seasons: { marginVertical: isTv ? 7 : 4 },
}));

export default EpisodeBrowser;
