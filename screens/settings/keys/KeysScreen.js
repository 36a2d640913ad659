import { useTranslation } from 'react-i18next';

import PageScrollView from '../../../components/layout/PageScrollView';
import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/status/QueryView';
import { useKeySuffix } from '../../../queries/metadataQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import KeyForm from './KeyForm';
import KeyHelp from './KeyHelp';

const KeysScreen = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const keySuffixQuery = useKeySuffix();

  return (
    <Screen title={t('settings.keys')}>
      <QueryView query={keySuffixQuery}>
        {(keySuffix) => (
          <PageScrollView contentStyle={styles.content}>
            <KeyForm keySuffix={keySuffix} style={styles.form} />
            <KeyHelp style={styles.help} />
          </PageScrollView>
        )}
      </QueryView>
    </Screen>
  );
};

const useStyles = createStylesHook(({ isLandscape, isTv }) => ({
  content: {
    ...(isLandscape && { flexDirection: 'row', alignItems: 'flex-start' }),
    gap: isTv ? 40 : 24,
    paddingTop: 12,
  },
  form: { flex: isLandscape ? 1 : undefined },
  help: { width: isLandscape ? 290 : undefined },
}));

export default KeysScreen;
