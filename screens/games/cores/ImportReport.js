import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import Dialog from '../../../components/overlay/Dialog';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';
import { getSystemName } from '../../../utils/gameSystems';
import { getErrorText } from '../../../utils/getErrorText';
import { joinDetails } from '../../../utils/joinDetails';

const ImportReport = ({ entryName, report: { results, skippedCount }, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const addedCount = results.filter(({ status }) => status === 'added').length;

  return (
    <Dialog
      title={
        addedCount > 0 ? t('cores.addedTitle', { count: addedCount }) : t('cores.noneAddedTitle')
      }
      message={results.length === 0 && t('cores.noneFound', { name: entryName })}
      actions={[{ label: t('cores.done'), variant: 'primary' }]}
      onClose={onClose}
    >
      {results.map(({ fileName, status, core, error }) => (
        <View key={fileName} accessible style={styles.result}>
          <Icon
            name={status === 'added' ? 'checkmark-circle' : 'alert-circle'}
            size={22}
            color={status === 'added' ? 'accentText' : 'warningText'}
          />
          <View style={styles.texts}>
            <ThemedText>{joinDetails(core && getSystemName(core.system), fileName)}</ThemedText>
            {status !== 'added' && (
              <ThemedText variant="metadata" color="secondaryText">
                {error ? getErrorText(error) : t('cores.declined')}
              </ThemedText>
            )}
          </View>
        </View>
      ))}
      {skippedCount > 0 && (
        <ThemedText variant="metadata" color="secondaryText">
          {t('cores.skipped', { count: skippedCount })}
        </ThemedText>
      )}
    </Dialog>
  );
};

const useStyles = createStylesHook(() => ({
  result: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: 2 },
}));

export default ImportReport;
