import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '../../../hooks/useSetting';
import { ROUTES } from '../../../navigation/routeNames';
import { useTitleCount } from '../../../queries/titleQueries';

const NO_FILTERS = { genre: null, isUnwatchedOnly: false };
const COUNT_KEYS = {
  films: 'media.filmCount',
  shows: 'media.showCount',
  unmatched: 'media.titleCount',
};

export const useLibrary = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sort, setSort] = useSetting('librarySort');
  const [choices, setChoices] = useState({ category: null, ...NO_FILTERS });

  const filmCount = useTitleCount({ category: 'films' }).data;
  const showCount = useTitleCount({ category: 'shows' }).data;
  const hasTitles = filmCount > 0 || showCount > 0;
  // A library of only shows opens on them.
  const category = choices.category ?? (filmCount === 0 && showCount > 0 ? 'shows' : 'films');

  const libraryQuery = useMemo(() => ({ ...choices, category, sort }), [choices, category, sort]);
  const countQuery = useTitleCount(libraryQuery);

  const changeQuery = ({ sort: newSort, ...changes }) =>
    newSort ? setSort(newSort) : setChoices({ ...choices, ...changes });

  const getEmptyStatus = () => {
    const addAction = {
      label: t('sources.video.add'),
      icon: 'folder',
      onPress: () => navigation.navigate(ROUTES.sources, { kind: 'video', isAdding: true }),
    };
    if (!hasTitles) {
      return {
        title: t('media.emptyTitle'),
        message: t('media.emptyMessage'),
        actions: [addAction],
      };
    }
    if (choices.genre || choices.isUnwatchedOnly) {
      return {
        illustration: 'search',
        title: t('media.noMatchesTitle'),
        actions: [{ label: t('media.clearFilters'), onPress: () => changeQuery(NO_FILTERS) }],
      };
    }
    return {
      films: { title: t('media.noFilmsTitle'), actions: [addAction] },
      shows: {
        title: t('media.noShowsTitle'),
        message: t('media.noShowsMessage'),
        actions: [addAction],
      },
      unmatched: { title: t('media.noUnmatchedTitle') },
    }[category];
  };

  return {
    libraryQuery,
    changeQuery,
    hasTitles,
    // Until the show count is known, an empty film list may not be the list to show.
    countQuery: showCount === undefined ? { ...countQuery, data: undefined } : countQuery,
    countText: countQuery.data > 0 ? t(COUNT_KEYS[category], { count: countQuery.data }) : null,
    emptyStatus: { illustration: 'media', ...getEmptyStatus() },
  };
};
