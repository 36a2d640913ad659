import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useSystemPicker } from '../../queries/storageQueries';
import { createStylesHook } from '../../styles/createStylesHook';
import { getErrorText } from '../../utils/getErrorText';
import ScreenHeader from '../layout/ScreenHeader';
import Overlay from '../overlay/Overlay';
import { useCloseOnce } from '../overlay/useCloseOnce';
import Banner from '../status/Banner';
import StatusView from '../status/StatusView';
import DirectoryBrowser from './DirectoryBrowser';

const BREADCRUMB_NAME_COUNT = 2;

/** The header cuts off the end of a long line, so the start of a deep path is left out. */
const formatBreadcrumb = (ancestors) => {
  const names = ancestors.slice(-BREADCRUMB_NAME_COUNT).map(({ name }) => name);
  return (ancestors.length > names.length ? ['…', ...names] : names).join(' › ');
};

/**
 * Lets the user choose a directory or, with `isFileAccepted(name)`, a file; with both that and
 * `isDirectoryAccepted`, either. It calls `onClose` and then `onPick({ location, name, isDirectory })`.
 * A TV opens on Snug's own browser, since most have no system picker. A phone offers the system
 * picker first, since it often reaches USB drives in no other way. `accessKind` is the source kind
 * whose permission the files need: 'games' for any file that is not video or audio.
 */
const LocationPicker = ({
  title,
  accessKind,
  isFileAccepted,
  isDirectoryAccepted = !isFileAccepted,
  onPick,
  onClose,
}) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();
  const closeWith = useCloseOnce(onClose);
  const [isBrowsing, setIsBrowsing] = useState(isTv);
  // The open volume, then each directory below it.
  const [ancestors, setAncestors] = useState([]);

  const pickEntry = (entry) => closeWith(() => onPick(entry));
  const systemPicker = useSystemPicker(isFileAccepted ? 'file' : 'directory', (entry) =>
    pickEntry({ ...entry, isDirectory: !isFileAccepted }),
  );
  const systemPickerAction = {
    label: t('picker.useSystemPicker'),
    icon: 'open-outline',
    isBusy: systemPicker.isPending,
    onPress: () => systemPicker.mutate(),
  };

  const goBack = () => (ancestors.length > 0 ? setAncestors(ancestors.slice(0, -1)) : closeWith());

  return (
    <Overlay onClose={goBack}>
      <View role="dialog" aria-label={title} style={styles.page}>
        <ScreenHeader title={title} subtitle={formatBreadcrumb(ancestors)} onBack={goBack} />
        {systemPicker.error && ancestors.length === 0 && (
          <View style={[padding.horizontal, styles.banner]}>
            <Banner icon="alert-circle" text={getErrorText(systemPicker.error)} />
          </View>
        )}
        {isBrowsing ? (
          <DirectoryBrowser
            accessKind={accessKind}
            ancestors={ancestors}
            isFileAccepted={isFileAccepted}
            isDirectoryAccepted={isDirectoryAccepted}
            systemPickerAction={systemPickerAction}
            onChangeAncestors={setAncestors}
            onPick={pickEntry}
            onBack={goBack}
          />
        ) : (
          <StatusView
            illustration="directory"
            title={t('picker.choiceTitle')}
            message={t('picker.choiceMessage')}
            actions={[
              systemPickerAction,
              {
                label: t('picker.browse'),
                icon: 'folder-open-outline',
                onPress: () => setIsBrowsing(true),
              },
            ]}
          />
        )}
      </View>
    </Overlay>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  banner: { paddingBottom: 12 },
}));

export default LocationPicker;
