import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../components/controls/IconButton';
import TextField from '../../components/controls/TextField';
import FocusGroup from '../../components/focus/FocusGroup';
import BackButton from '../../components/layout/BackButton';
import Screen from '../../components/layout/Screen';
import TvStatusBar from '../../components/layout/TvStatusBar';
import StatusView from '../../components/status/StatusView';
import { useTheme } from '../../context/ThemeContext';
import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import SearchResults from './SearchResults';

// More than anyone types to find a title, and it bounds the work of one query.
const MAXIMUM_TEXT_LENGTH = 100;

const SearchScreen = () => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();
  const [text, setText] = useState('');
  const searchText = text.trim();

  return (
    <Screen>
      {/* The field takes the header's row, which leaves more results above the keyboard. */}
      <FocusGroup
        trappedDirections={['right']}
        style={[styles.bar, padding.horizontal, { paddingTop: padding.top }]}
      >
        {!isTv && (
          <View style={styles.back}>
            <BackButton />
          </View>
        )}
        <TextField
          isSearch
          isPreferred
          autoFocus={!isTv}
          autoCapitalize="none"
          label={t('search.field')}
          value={text}
          maxLength={MAXIMUM_TEXT_LENGTH}
          style={styles.fill}
          onChangeText={setText}
        />
        {text !== '' && (
          <IconButton
            icon="close"
            label={t('search.clear')}
            style={styles.clear}
            onPress={() => setText('')}
          />
        )}
        {isTv && <TvStatusBar style={styles.statusBar} />}
      </FocusGroup>
      {searchText === '' ? (
        <StatusView
          illustration="search"
          title={t('search.introduction')}
          message={t('search.introductionMessage')}
        />
      ) : (
        <SearchResults text={searchText} />
      )}
    </Screen>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingBottom: isTv ? 14 : 4 },
  // These align the icons, not their touch targets, with the page.
  back: { marginLeft: -12 },
  clear: { marginRight: isTv ? 0 : -12 },
  statusBar: { marginLeft: 16 },
  fill: { flex: 1 },
}));

export default SearchScreen;
