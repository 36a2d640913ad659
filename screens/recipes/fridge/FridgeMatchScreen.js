import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Chip from '../../../components/controls/Chip';
import ChipRow from '../../../components/controls/ChipRow';
import Screen from '../../../components/layout/Screen';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import LoadingView from '../../../components/status/LoadingView';
import QueryView from '../../../components/status/QueryView';
import StatusView from '../../../components/status/StatusView';
import {
  useFridgeCatalog,
  useFridgeNames,
  useRemoveFridgeIngredient,
} from '../../../queries/fridgeQueries';
import { useRecipeProvider } from '../../../queries/recipeQueries';
import { rankRecipes } from '../../../utils/rankRecipes';
import ProviderBanner from '../ProviderBanner';
import IngredientSheet from './IngredientSheet';
import MatchRow from './MatchRow';

const FridgeMatchScreen = () => {
  const { t } = useTranslation();
  const provider = useRecipeProvider();
  const namesQuery = useFridgeNames();
  const catalogQuery = useFridgeCatalog();
  const removeIngredient = useRemoveFridgeIngredient();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const names = namesQuery.data;
  const catalog = catalogQuery.data;

  const matches = useMemo(
    () => (names && catalog ? rankRecipes(names, catalog.recipes) : []),
    [names, catalog],
  );
  const addAction = { label: t('fridge.add'), icon: 'add', onPress: () => setIsPickerOpen(true) };

  const renderMatches = () => {
    if (matches.length > 0) {
      return (
        <VirtualGrid
          // Another fridge starts at the top.
          key={names.join()}
          itemCount={matches.length}
          renderItem={(index) => (
            <MatchRow match={matches[index]} fridgeNames={names} isPreferred={index === 0} />
          )}
        />
      );
    }
    return provider.isSyncing ? (
      <LoadingView />
    ) : (
      <StatusView
        illustration="search"
        title={t('fridge.noMatchesTitle')}
        message={t('fridge.noMatchesMessage')}
      />
    );
  };

  return (
    <Screen
      title={t('fridge.title')}
      subtitle={matches.length > 0 && t('recipes.count', { count: matches.length })}
    >
      <ProviderBanner provider={provider} />
      <QueryView
        query={namesQuery}
        emptyStatus={{
          illustration: 'fridge',
          title: t('fridge.emptyTitle'),
          message: t('fridge.emptyMessage'),
          actions: [addAction],
        }}
      >
        {() => (
          <>
            <ChipRow style={styles.chips}>
              <Chip {...addAction} />
              {names.map((name) => (
                <Chip
                  key={name}
                  label={name}
                  aria-label={t('fridge.remove', { name })}
                  icon="close"
                  isSelected
                  onPress={() => removeIngredient(name)}
                />
              ))}
            </ChipRow>
            <QueryView query={catalogQuery}>{renderMatches}</QueryView>
          </>
        )}
      </QueryView>
      {isPickerOpen && (
        <IngredientSheet
          ingredients={catalog?.ingredients ?? []}
          fridgeNames={names}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ chips: { paddingBottom: 8 } });

export default FridgeMatchScreen;
