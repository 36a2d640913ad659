import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/controls/Chip';
import ChipRow from '../../../components/controls/ChipRow';
import IconButton from '../../../components/controls/IconButton';
import Screen from '../../../components/layout/Screen';
import { useTheme } from '../../../context/ThemeContext';
import { useDriveMonitor } from '../../../hooks/useDriveMonitor';
import { useMusicCount, useShuffleAll } from '../../../queries/musicQueries';
import RadioSection from '../radio/RadioSection';
import AlbumSection from './AlbumSection';
import ArtistRow from './ArtistRow';
import DirectoryRow from './DirectoryRow';
import RowSection from './RowSection';
import TagProgress from './TagProgress';

const SECTIONS = {
  albums: { labelKey: 'music.albums', countKey: 'music.albumCount' },
  artists: { labelKey: 'music.artists', countKey: 'music.artistCount' },
  directories: { labelKey: 'music.directories', countKey: 'music.directoryCount' },
  radio: { labelKey: 'music.radio' },
};

const MusicScreen = () => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const [section, setSection] = useState('albums');
  const isRadio = section === 'radio';
  const countQuery = useMusicCount(isRadio ? 'albums' : section);
  const count = isRadio ? 0 : countQuery.data;
  const shuffleAll = useShuffleAll();
  useDriveMonitor(!isRadio);

  const shuffleProps = {
    icon: 'shuffle',
    label: t('music.shuffleAll'),
    onPress: () => shuffleAll(),
  };

  return (
    <Screen
      title={t('areas.music')}
      subtitle={count > 0 ? t(SECTIONS[section].countKey, { count }) : undefined}
      actions={!isTv && !isRadio && <IconButton {...shuffleProps} />}
    >
      <ChipRow style={styles.chips}>
        {Object.entries(SECTIONS).map(([name, { labelKey }]) => (
          <Chip
            key={name}
            label={t(labelKey)}
            isSelected={name === section}
            onPress={() => setSection(name)}
          />
        ))}
        {isTv && !isRadio && (
          <View style={styles.shuffle}>
            <Chip {...shuffleProps} />
          </View>
        )}
      </ChipRow>
      {!isRadio && <TagProgress />}
      {section === 'albums' && <AlbumSection countQuery={countQuery} />}
      {section === 'artists' && <RowSection countQuery={countQuery} Row={ArtistRow} />}
      {section === 'directories' && <RowSection countQuery={countQuery} Row={DirectoryRow} />}
      {isRadio && <RadioSection />}
    </Screen>
  );
};

const styles = StyleSheet.create({ chips: { paddingBottom: 8 }, shuffle: { marginLeft: 'auto' } });

export default MusicScreen;
