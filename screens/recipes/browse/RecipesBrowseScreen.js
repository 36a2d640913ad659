import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import GridSkeleton from '../../../components/lists/GridSkeleton';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import LoadingView from '../../../components/status/LoadingView';
import QueryView from '../../../components/status/QueryView';
import { useTheme } from '../../../context/ThemeContext';
import { joinDetails } from '../../../utils/joinDetails';
import ProviderBanner from '../ProviderBanner';
import FilterChips from './FilterChips';
import RecipeCard from './RecipeCard';
import SearchBar from './SearchBar';
import { useRecipeBrowser } from './useRecipeBrowser';

const RecipesBrowseScreen = () => {
  const { t } = useTranslation();
  const browser = useRecipeBrowser();
  const { filter, provider, countQuery } = browser;
  const skeleton = <GridSkeleton shape="photo" />;
  const { isLandscapePhone } = useTheme();
  // A phone in landscape has no height to spare for a row of its own.
  const isSearchInHeader = isLandscapePhone;

  const searchBar = (
    <SearchBar
      text={browser.typedText}
      isDisabled={provider.isOffline || Boolean(provider.error)}
      isInHeader={isSearchInHeader}
      onChangeText={browser.setTypedText}
    />
  );

  return (
    <Screen
      title={t('areas.recipes')}
      subtitle={joinDetails(
        countQuery.data > 0 && t('recipes.count', { count: countQuery.data }),
        provider.isSyncing && t('recipes.updating'),
      )}
      actions={isSearchInHeader && searchBar}
    >
      <ProviderBanner provider={provider} />
      {!isSearchInHeader && searchBar}
      <FilterChips filter={filter} onChange={browser.changeChoices} />
      {browser.isAwaitingFirstRecipes ? (
        <LoadingView skeleton={skeleton} />
      ) : (
        <QueryView query={countQuery} emptyStatus={browser.emptyStatus} skeleton={skeleton}>
          {(recipeCount) => (
            <VirtualGrid
              // Another filter starts at the top.
              key={JSON.stringify(filter)}
              shape="photo"
              itemCount={recipeCount}
              renderItem={(index) => <RecipeCard filter={filter} index={index} />}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
};

export default RecipesBrowseScreen;
