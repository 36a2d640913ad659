import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Chip from '../../../components/controls/Chip';
import ChipGrid from '../../../components/controls/ChipGrid';
import ChipRow from '../../../components/controls/ChipRow';
import Sheet from '../../../components/overlay/Sheet';
import { useCloseOnce } from '../../../components/overlay/useCloseOnce';
import { useRecipeAreas, useRecipeCategories } from '../../../queries/recipeQueries';

const CuisineSheet = ({ selectedArea, onSelect, onClose }) => {
  const { t } = useTranslation();
  const areas = useRecipeAreas().data ?? [];
  const closeWith = useCloseOnce(onClose);

  return (
    <Sheet title={t('recipes.cuisine')} onClose={() => closeWith()}>
      <ChipGrid>
        {[null, ...areas].map((area) => (
          <Chip
            key={area ?? ''}
            label={area ?? t('recipes.allCuisines')}
            isSelected={area === selectedArea}
            isPreferred={area === selectedArea}
            onPress={() => closeWith(() => onSelect(area))}
          />
        ))}
      </ChipGrid>
    </Sheet>
  );
};

/** Favourites, a cuisine and a category narrow the grid together. */
const FilterChips = ({ filter, onChange }) => {
  const { t } = useTranslation();
  const categories = useRecipeCategories().data ?? [];
  const [isCuisineSheetOpen, setIsCuisineSheetOpen] = useState(false);

  return (
    <>
      <ChipRow style={styles.row}>
        <Chip
          label={t('recipes.favourites')}
          icon={filter.isFavouriteOnly ? undefined : 'heart-outline'}
          isSelected={filter.isFavouriteOnly}
          onPress={() => onChange({ isFavouriteOnly: !filter.isFavouriteOnly })}
        />
        <Chip
          label={filter.area ?? t('recipes.cuisine')}
          icon={filter.area ? undefined : 'earth-outline'}
          isSelected={Boolean(filter.area)}
          onPress={() => setIsCuisineSheetOpen(true)}
        />
        {categories.map((category) => (
          <Chip
            key={category}
            label={category}
            isSelected={category === filter.category}
            onPress={() => onChange({ category: category === filter.category ? null : category })}
          />
        ))}
      </ChipRow>
      {isCuisineSheetOpen && (
        <CuisineSheet
          selectedArea={filter.area}
          onSelect={(area) => onChange({ area })}
          onClose={() => setIsCuisineSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ row: { paddingBottom: 4 } });

export default FilterChips;
