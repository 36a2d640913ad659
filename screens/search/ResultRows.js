import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import FocusScrollView from '../../components/focus/FocusScrollView';
import CardRow from '../../components/lists/CardRow';
import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import AlbumResult from './cards/AlbumResult';
import EpisodeResult from './cards/EpisodeResult';
import GameResult from './cards/GameResult';
import RecipeResult from './cards/RecipeResult';
import StationResult from './cards/StationResult';
import TitleResult from './cards/TitleResult';
import TrackResult from './cards/TrackResult';

const ROWS_BY_KIND = {
  film: { titleKey: 'search.groups.film', shape: 'poster', Result: TitleResult },
  show: { titleKey: 'search.groups.show', shape: 'poster', Result: TitleResult },
  episode: { titleKey: 'search.groups.episode', shape: 'landscape', Result: EpisodeResult },
  game: { titleKey: 'search.groups.game', shape: 'photo', Result: GameResult },
  album: { titleKey: 'search.groups.album', shape: 'square', Result: AlbumResult },
  track: { titleKey: 'search.groups.track', shape: 'square', Result: TrackResult },
  recipe: { titleKey: 'search.groups.recipe', shape: 'photo', Result: RecipeResult },
  station: { titleKey: 'search.groups.station', shape: 'square', Result: StationResult },
};

const ResultRows = ({ groups }) => {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const styles = useStyles();

  return (
    <FocusScrollView
      contentContainerStyle={{ paddingBottom: padding.bottom }}
      // After a tap or a drag, the keyboard would cover the next screen or the mini player.
      onTouchEnd={Keyboard.dismiss}
      onScrollBeginDrag={Keyboard.dismiss}
    >
      {groups.map(({ kind, records }) => {
        const { titleKey, shape, Result } = ROWS_BY_KIND[kind];
        return (
          <CardRow
            key={kind}
            title={t(titleKey)}
            shape={shape}
            snapAlignment="start"
            itemCount={records.length}
            style={styles.row}
            renderItem={(index) => <Result record={records[index]} shape={shape} />}
          />
        );
      })}
    </FocusScrollView>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({ row: { marginBottom: isTv ? 10 : 4 } }));

export default memo(ResultRows);
