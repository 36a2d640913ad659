import { useTranslation } from 'react-i18next';

import Chip from '../../../components/controls/Chip';
import ChipGrid from '../../../components/controls/ChipGrid';
import SwitchRow from '../../../components/controls/SwitchRow';
import SectionHeading from '../../../components/layout/SectionHeading';
import Sheet from '../../../components/overlay/Sheet';
import { useGenres } from '../../../queries/titleQueries';
import { createStylesHook } from '../../../styles/createStylesHook';

const FilterSheet = ({ libraryQuery, onChange, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const genres = useGenres(libraryQuery.category).data ?? [];

  return (
    <Sheet title={t('media.filter')} onClose={onClose}>
      <SwitchRow
        title={t('media.unwatchedOnly')}
        isOn={libraryQuery.isUnwatchedOnly}
        onChange={(isUnwatchedOnly) => onChange({ isUnwatchedOnly })}
      />
      {genres.length > 0 && (
        <>
          <SectionHeading title={t('media.genre')} style={styles.heading} />
          <ChipGrid>
            {[null, ...genres].map((genre) => (
              <Chip
                key={genre ?? ''}
                label={genre ?? t('media.allGenres')}
                isSelected={genre === libraryQuery.genre}
                onPress={() => onChange({ genre })}
              />
            ))}
          </ChipGrid>
        </>
      )}
    </Sheet>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  heading: { marginVertical: isTv ? 12 : 0 },
}));

export default FilterSheet;
