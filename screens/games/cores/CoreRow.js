import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Thumbnail from '../../../components/artwork/Thumbnail';
import ListRow from '../../../components/controls/ListRow';
import { useTheme } from '../../../context/ThemeContext';
import { useCoreActions } from '../../../queries/coreQueries';
import { isPublishedCore } from '../../../services/games/cores/publishedCores';
import { getRecommendedCoreFileName } from '../../../services/games/page/cores';
import { createStylesHook } from '../../../styles/createStylesHook';
import InstalledFileMenu from './InstalledFileMenu';

const CoreRow = ({ system, core, isHighlighted, onAdd }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const styles = useStyles();
  const { removeCore } = useCoreActions();
  const [menuStep, setMenuStep] = useState(null);

  const stateProps = core
    ? {
        detail: core.name,
        value: isPublishedCore(core) ? t('cores.installed') : t('cores.unverified'),
        onPress: () => setMenuStep('options'),
      }
    : {
        detail: t('cores.missingDetail', { fileName: getRecommendedCoreFileName(system.id) }),
        detailColor: isHighlighted ? 'warningText' : undefined,
        value: t('cores.missing'),
        onPress: onAdd,
      };

  return (
    <>
      <ListRow
        // The detail names the file to download, so it is never cut short.
        detailLineCount={0}
        title={system.name}
        leading={<Thumbnail motif="game" seed={system.name} paletteSeed={system.id} />}
        // A phone needs the width for the file name.
        trailingIcon={isTv && (core ? 'checkmark-circle' : 'add-circle-outline')}
        isPreferred={isHighlighted}
        aria-selected={isHighlighted}
        style={isHighlighted && styles.highlighted}
        {...stateProps}
      />
      <InstalledFileMenu
        step={menuStep}
        texts={{
          title: system.name,
          replace: t('cores.replace'),
          remove: t('cores.remove'),
          removeTitle: t('cores.removeTitle', { system: system.name }),
          removeMessage: t('cores.removeMessage', { system: system.name }),
        }}
        onChangeStep={setMenuStep}
        onReplace={onAdd}
        onRemove={() => removeCore(system.id)}
      />
    </>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  highlighted: { backgroundColor: colors.control },
}));

export default CoreRow;
