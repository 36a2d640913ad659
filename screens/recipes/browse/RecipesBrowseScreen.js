import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import GridSkeleton from '../../../components/lists/GridSkeleton';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import LoadingView from '../../../components/status/LoadingView';
import QueryView from '../../../components/status/QueryView';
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

  return (
    <Screen
      title={t('areas.recipes')}
      subtitle={joinDetails(
        countQuery.data > 0 && t('recipes.count', { count: countQuery.data }),
        provider.isSyncing && t('recipes.updating'),
      )}
    >
      <ProviderBanner provider={provider} />
      <SearchBar
        text={browser.typedText}
        isDisabled={provider.isOffline || Boolean(provider.error)}
        onChangeText={browser.setTypedText}
      />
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
