import { useTranslation } from 'react-i18next';

import { useVolumes } from '../../queries/storageQueries';
import { createStylesHook } from '../../styles/createStylesHook';
import PillButton from '../controls/PillButton';
import PageScrollView from '../layout/PageScrollView';
import QueryView from '../status/QueryView';
import ThemedText from '../ThemedText';
import LocationRow from './LocationRow';

const VolumeList = ({ preferredLocation, systemPickerAction, onOpen }) => {
  const { t } = useTranslation();
  const volumesQuery = useVolumes();
  const styles = useStyles();

  const renderVolume = ({ location, name, isRemovable }, index) => {
    const title = isRemovable ? t('picker.removableVolume', { name }) : t('picker.internalVolume');
    return (
      <LocationRow
        key={location}
        title={title}
        icon={isRemovable ? 'server' : 'hardware-chip'}
        isDirectory
        isPreferred={preferredLocation ? location === preferredLocation : index === 0}
        onPress={() => onOpen({ location, name: title, isDirectory: true })}
      />
    );
  };

  return (
    <QueryView query={volumesQuery}>
      {(volumes) => (
        <PageScrollView>
          {volumes.map(renderVolume)}
          <ThemedText color="secondaryText" style={styles.hint}>
            {t('picker.volumeHint')}
          </ThemedText>
          <PillButton style={styles.button} {...systemPickerAction} />
        </PageScrollView>
      )}
    </QueryView>
  );
};

const useStyles = createStylesHook(() => ({
  hint: { marginVertical: 16 },
  button: { alignSelf: 'flex-start' },
}));

export default VolumeList;
