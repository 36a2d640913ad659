import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/controls/Chip';
import ChipRow from '../../../components/controls/ChipRow';
import OptionSheet from '../../../components/overlay/OptionSheet';
import { joinDetails } from '../../../utils/joinDetails';
import FilterSheet from './FilterSheet';
import TitleLetterSheet from './TitleLetterSheet';

const CATEGORY_KEYS = { films: 'media.films', shows: 'media.shows', unmatched: 'media.unmatched' };
const SORT_KEYS = { title: 'media.sortTitle', added: 'media.sortAdded', year: 'media.sortYear' };

const LibraryToolbar = ({ libraryQuery, canJump, onChange, onJump }) => {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const filterText = joinDetails(
    libraryQuery.genre,
    libraryQuery.isUnwatchedOnly && t('media.unwatchedOnly'),
  );

  return (
    <>
      <ChipRow style={styles.toolbar}>
        {Object.entries(CATEGORY_KEYS).map(([category, labelKey]) => (
          <Chip
            key={category}
            label={t(labelKey)}
            isSelected={category === libraryQuery.category}
            onPress={() => onChange({ category, genre: null })}
          />
        ))}
        <View style={styles.spacer} />
        <Chip
          label={t(SORT_KEYS[libraryQuery.sort])}
          icon="swap-vertical"
          onPress={() => setOpenSheet('sort')}
        />
        <Chip
          label={filterText || t('media.filter')}
          icon="funnel-outline"
          isSelected={Boolean(filterText)}
          onPress={() => setOpenSheet('filter')}
        />
        {libraryQuery.sort === 'title' && canJump && (
          <Chip label={t('media.jump')} onPress={() => setOpenSheet('letter')} />
        )}
      </ChipRow>
      {openSheet === 'sort' && (
        <OptionSheet
          title={t('media.sortBy')}
          options={Object.entries(SORT_KEYS).map(([sort, labelKey]) => ({
            title: t(labelKey),
            isSelected: sort === libraryQuery.sort,
            onPress: () => onChange({ sort }),
          }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'filter' && (
        <FilterSheet libraryQuery={libraryQuery} onChange={onChange} onClose={closeSheet} />
      )}
      {openSheet === 'letter' && (
        <TitleLetterSheet libraryQuery={libraryQuery} onJump={onJump} onClose={closeSheet} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: { paddingBottom: 8 },
  spacer: { flexGrow: 1, marginLeft: -10 },
});

export default LibraryToolbar;
