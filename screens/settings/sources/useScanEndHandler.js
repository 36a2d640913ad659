import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenTab } from '../../../hooks/useOpenTab';
import { useToast } from '../../../hooks/useToast';
import { AREAS } from '../../../navigation/areas';

/**
 * Returns the function that opens a source's area after a scan, or says why there is nothing new.
 * It calls `onAccessRefused(kind)` if the source could not be read for lack of permission.
 */
export const useScanEndHandler = (onAccessRefused) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { showToast } = useToast();

  return ({ kind, label }, { outcome, fileCount }) => {
    if (outcome === 'accessNeeded' && navigation.isFocused()) {
      onAccessRefused(kind);
    } else if (outcome === 'unreachable') {
      showToast(t('sources.unreachableToast', { label }));
    } else if (outcome === 'completed' && fileCount === 0) {
      showToast(t(`sources.${kind}.nothingFound`, { label }));
    } else if (outcome === 'completed' && navigation.isFocused()) {
      openTab(AREAS.find((area) => area.sourceKind === kind).route);
    }
  };
};
