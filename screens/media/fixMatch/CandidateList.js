import { useTranslation } from 'react-i18next';

import PageScrollView from '../../../components/layout/PageScrollView';
import QueryView from '../../../components/status/QueryView';
import { useTitleSearch } from '../../../queries/metadataQueries';
import CandidateRow from './CandidateRow';

// Each row downloads a poster, and the right one is rarely further down.
const MAXIMUM_ROW_COUNT = 20;

/** TMDB's results for `text`. Down from the search field always enters at the first one. */
const CandidateList = ({ text, title, savingCandidate, onSelect }) => {
  const { t } = useTranslation();
  const searchQuery = useTitleSearch(text);

  return (
    <QueryView
      query={searchQuery}
      emptyStatus={{
        illustration: 'search',
        title: t('fixMatch.noResultsTitle', { text }),
        message: t('fixMatch.noResultsMessage'),
      }}
    >
      {(candidates) => (
        <PageScrollView>
          {candidates.slice(0, MAXIMUM_ROW_COUNT).map((candidate) => (
            <CandidateRow
              key={`${candidate.type}/${candidate.id}`}
              candidate={candidate}
              isCurrent={
                candidate.type === title.matchType && String(candidate.id) === title.matchId
              }
              isSaving={candidate === savingCandidate}
              onPress={() => onSelect(candidate)}
            />
          ))}
        </PageScrollView>
      )}
    </QueryView>
  );
};

export default CandidateList;
