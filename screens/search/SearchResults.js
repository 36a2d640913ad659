import { useTranslation } from 'react-i18next';

import QueryView from '../../components/status/QueryView';
import StatusView from '../../components/status/StatusView';
import { useSearchResults } from '../../queries/searchQueries';
import IndexingNotice from './IndexingNotice';
import ResultRows from './ResultRows';

/** `text` is not empty. */
const SearchResults = ({ text }) => {
  const { t } = useTranslation();
  const query = useSearchResults(text);

  return (
    <QueryView query={query} skeleton={<IndexingNotice />}>
      {(results) =>
        results.groups.length > 0 ? (
          // New rows for a new text, so that scrolling and focus start at the best match.
          <ResultRows key={results.text} groups={results.groups} />
        ) : (
          <StatusView
            illustration="search"
            title={t('search.noResults', { text: results.text })}
            message={t('search.noResultsMessage')}
          />
        )
      }
    </QueryView>
  );
};

export default SearchResults;
