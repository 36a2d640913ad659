import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import PageScrollView from '../../../components/layout/PageScrollView';
import Screen from '../../../components/layout/Screen';
import LocationPicker from '../../../components/locationPicker/LocationPicker';
import QueryView from '../../../components/status/QueryView';
import { useCoresAndBios } from '../../../queries/coreQueries';
import { isCoreFileName } from '../../../services/games/cores/selectCoreFiles';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { GAME_SYSTEMS } from '../../../utils/gameSystems';
import BiosRow from './BiosRow';
import CoreHelp from './CoreHelp';
import CoreImport from './CoreImport';
import CoreRow from './CoreRow';

/** Route parameter: the `system` to highlight, such as that of a game that could not start. */
const CoreManagerScreen = ({ route }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useCoresAndBios();
  const [isPicking, setIsPicking] = useState(false);
  const [importedEntry, setImportedEntry] = useState(null);
  const highlightedSystem = route.params?.system;

  return (
    <Screen title={t('settings.cores')}>
      <QueryView query={query}>
        {({ coresBySystem, bios }) => (
          <PageScrollView contentStyle={styles.content}>
            <FocusGroup style={styles.controls}>
              <PillButton
                label={t('cores.addCores')}
                icon="add"
                variant="primary"
                isPreferred={!highlightedSystem}
                onPress={() => setIsPicking(true)}
              />
              <View style={styles.rows}>
                {GAME_SYSTEMS.map((system) => (
                  <CoreRow
                    key={system.id}
                    system={system}
                    core={coresBySystem[system.id]}
                    isHighlighted={system.id === highlightedSystem}
                    onAdd={() => setIsPicking(true)}
                  />
                ))}
                <BiosRow bios={bios} />
              </View>
            </FocusGroup>
            <CoreHelp />
          </PageScrollView>
        )}
      </QueryView>
      {isPicking && (
        <LocationPicker
          title={t('cores.add')}
          accessKind="games"
          isFileAccepted={isCoreFileName}
          isDirectoryAccepted
          onPick={setImportedEntry}
          onClose={() => setIsPicking(false)}
        />
      )}
      {importedEntry && <CoreImport entry={importedEntry} onClose={() => setImportedEntry(null)} />}
    </Screen>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape, isTv }) => ({
  content: { flexDirection: isLandscape ? 'row' : 'column', gap: isTv ? 32 : 20, paddingTop: 8 },
  controls: { flex: isLandscape ? 1.15 : undefined, gap: 12 },
  rows: {
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
}));

export default CoreManagerScreen;
