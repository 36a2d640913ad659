import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import TextField from '../../../components/controls/TextField';
import FocusGroup from '../../../components/focus/FocusGroup';
import ConfirmDialog from '../../../components/overlay/ConfirmDialog';
import Banner from '../../../components/status/Banner';
import LoadingView from '../../../components/status/LoadingView';
import StatusView from '../../../components/status/StatusView';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsConnected } from '../../../hooks/useIsConnected';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { useToast } from '../../../hooks/useToast';
import { ROUTES } from '../../../navigation/routeNames';
import { useKeySuffix, useManualMatch } from '../../../queries/metadataQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import CandidateList from './CandidateList';

// Each search is two of the four requests allowed in a second.
const SEARCH_DELAY_MS = 500;

/** The search field, its results and Clear match, for a `title` from useMatchState. */
const MatchEditor = ({ title }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const padding = usePagePadding();
  const styles = useStyles();
  const { showToast } = useToast();
  const isConnected = useIsConnected();
  const keySuffixQuery = useKeySuffix();
  const manualMatch = useManualMatch(title.id);
  const [text, setText] = useState(title.title);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const hasKey = Boolean(keySuffixQuery.data);

  const saveMatch = (candidate) => {
    const onSuccess = () => {
      showToast(
        candidate ? t('fixMatch.matched', { title: candidate.title }) : t('fixMatch.cleared'),
      );
      navigation.goBack();
    };
    if (!manualMatch.isPending) {
      manualMatch.mutate(candidate, { onSuccess });
    }
  };

  const renderResults = () => {
    if (!hasKey) {
      return (
        <StatusView
          illustration="key"
          title={t('fixMatch.noKeyTitle')}
          message={t('fixMatch.noKeyMessage')}
          actions={[
            { label: t('fixMatch.addKey'), onPress: () => navigation.navigate(ROUTES.keys) },
          ]}
        />
      );
    }
    if (!isConnected) {
      return (
        <StatusView
          illustration="offline"
          title={t('fixMatch.offlineTitle')}
          actions={[{ label: t('common.back'), onPress: navigation.goBack }]}
        />
      );
    }
    return searchText ? (
      <CandidateList
        text={searchText}
        title={title}
        savingCandidate={manualMatch.isPending ? manualMatch.variables : null}
        onSelect={saveMatch}
      />
    ) : (
      <StatusView illustration="search" title={t('fixMatch.promptTitle')} />
    );
  };

  if (keySuffixQuery.isPending) {
    return <LoadingView />;
  }
  return (
    <>
      <View style={[styles.controls, padding.horizontal]}>
        {!isConnected && <Banner text={t('fixMatch.offline')} />}
        <FocusGroup style={styles.toolbar}>
          <TextField
            label={t('fixMatch.search')}
            value={text}
            isSearch
            isDisabled={!hasKey || !isConnected}
            style={styles.field}
            onChangeText={setText}
          />
          {title.matchId !== null && (
            <PillButton
              label={t('fixMatch.clear')}
              style={styles.clearButton}
              onPress={() => setIsConfirmingClear(true)}
            />
          )}
        </FocusGroup>
      </View>
      {renderResults()}
      {isConfirmingClear && (
        <ConfirmDialog
          title={t('fixMatch.clearTitle')}
          message={t('fixMatch.clearMessage')}
          confirmLabel={t('fixMatch.clear')}
          onConfirm={() => saveMatch(null)}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  controls: { gap: 10, paddingTop: 4, paddingBottom: 10 },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: isTv ? 14 : 10 },
  field: { flex: 1 },
  clearButton: isTv ? {} : { minHeight: 48, maxWidth: '40%' },
}));

export default MatchEditor;
