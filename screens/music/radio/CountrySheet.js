import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/controls/ListRow';
import TextField from '../../../components/controls/TextField';
import Sheet from '../../../components/overlay/Sheet';
import QueryView from '../../../components/status/QueryView';
import ThemedText from '../../../components/ThemedText';
import { useRadioCountries } from '../../../queries/radioQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { getComparableTitle } from '../../../utils/titleKeys';

// The countries with the most stations are listed, and the search finds the other 200.
const LISTED_COUNTRY_COUNT = 30;

/** `country` is `{ code, name }`, or null for all countries. */
const CountrySheet = ({ country, onChange, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const countriesQuery = useRadioCountries();
  const [searchText, setSearchText] = useState('');
  const searchKey = getComparableTitle(searchText.trim());

  const renderChoice = (choice) => {
    const isSelected = choice?.code === country?.code;
    return (
      <ListRow
        key={choice?.code}
        role="radio"
        aria-checked={isSelected}
        isPreferred={isSelected && !searchKey}
        title={choice?.name ?? t('radio.allCountries')}
        trailingIcon={isSelected ? 'checkmark' : undefined}
        onPress={() => {
          onClose();
          onChange(choice);
        }}
      />
    );
  };

  const renderMatches = (countries) => {
    const matches = countries.filter(({ name }) => getComparableTitle(name).includes(searchKey));
    return matches.length > 0 ? (
      matches.slice(0, LISTED_COUNTRY_COUNT).map(renderChoice)
    ) : (
      <ThemedText color="secondaryText">{t('radio.noCountries')}</ThemedText>
    );
  };

  return (
    <Sheet title={t('radio.country')} onClose={onClose}>
      <TextField
        isSearch
        label={t('radio.searchCountries')}
        value={searchText}
        style={styles.search}
        onChangeText={setSearchText}
      />
      {!searchKey && renderChoice(null)}
      <QueryView query={countriesQuery}>{renderMatches}</QueryView>
    </Sheet>
  );
};

const useStyles = createStylesHook(() => ({ search: { marginBottom: 8 } }));

export default CountrySheet;
