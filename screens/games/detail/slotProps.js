import i18next from 'i18next';

import { getGameArtwork } from '../../../components/games/gameCardProps';
import { formatDateTime } from '../../../utils/formatDate';

/** Returns the `title`, `detail` and `artwork` of a slot's card or row. An empty slot has no `state`. */
export const getSlotProps = (game, slot, state) => ({
  title: i18next.t('saves.slot', { slot }),
  detail: state ? formatDateTime(state.createdAt) : i18next.t('saves.empty'),
  artwork: { ...getGameArtwork(game), image: state?.thumbPath, contentFit: 'cover' },
});
