import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ScrollableText from '../../../components/focus/ScrollableText';
import DetailLayout from '../../../components/layout/DetailLayout';
import { getBackdropArtwork, getPosterArtwork } from '../../../components/media/mediaCardProps';
import OptionSheet from '../../../components/overlay/OptionSheet';
import Sheet from '../../../components/overlay/Sheet';
import Banner from '../../../components/status/Banner';
import { MINUTE_MS, useNow } from '../../../hooks/useNow';
import { formatEndTime, formatFacts } from '../../../utils/describeMedia';
import { joinDetails } from '../../../utils/joinDetails';
import { selectItemToPlay } from '../../../utils/selectItemToPlay';
import { getUnreachableText } from '../../../utils/getUnreachableText';
import EpisodeBrowser from './EpisodeBrowser';
import { useTitleActions } from './useTitleActions';

const TitleDetail = ({ title, items }) => {
  const { t } = useTranslation();
  const nowMs = useNow(MINUTE_MS);
  const [chosenSeason, setChosenSeason] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const isShow = title.type === 'show';
  const itemToPlay = selectItemToPlay(items);
  const seasons = [...new Set(items.map((item) => item.season))];
  const season = seasons.includes(chosenSeason) ? chosenSeason : itemToPlay.season;
  const seasonItems = items.filter((item) => item.season === season);
  const { actions, menuOptions } = useTitleActions({
    title,
    items,
    seasonItems,
    itemToPlay,
    onOpenSheet: setOpenSheet,
  });

  const seasonCount = seasons.filter((number) => number > 0).length;
  const facts = isShow
    ? formatFacts(title, seasonCount > 0 && t('media.seasonCount', { count: seasonCount }))
    : formatFacts(itemToPlay);

  return (
    <>
      <DetailLayout
        poster={{ ...getPosterArtwork(title), tileTitle: title.title, tileCaption: title.year }}
        backdrop={getBackdropArtwork(title)}
        title={title.title}
        details={joinDetails(facts, title.isWatched && t('media.watched'))}
        highlight={itemToPlay.isReachable ? formatEndTime(itemToPlay, nowMs) : null}
        overview={title.overview}
        notice={
          !itemToPlay.isReachable && (
            <Banner icon="alert-circle" text={getUnreachableText(itemToPlay)} />
          )
        }
        actions={actions}
      >
        {isShow && (
          <EpisodeBrowser
            seasons={seasons}
            season={season}
            episodes={seasonItems}
            currentEpisode={itemToPlay}
            onChangeSeason={setChosenSeason}
          />
        )}
      </DetailLayout>
      {openSheet === 'menu' && (
        <OptionSheet title={title.title} options={menuOptions} onClose={closeSheet} />
      )}
      {openSheet === 'overview' && (
        <Sheet title={title.title} onClose={closeSheet}>
          <ScrollableText text={title.overview} />
        </Sheet>
      )}
    </>
  );
};

export default TitleDetail;
