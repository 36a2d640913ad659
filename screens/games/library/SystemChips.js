import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/controls/Chip';
import ChipRow from '../../../components/controls/ChipRow';
import LetterSheet from '../../../components/lists/LetterSheet';
import { useTheme } from '../../../context/ThemeContext';
import { useGameInitials } from '../../../queries/gameQueries';
import { GAME_SYSTEMS } from '../../../utils/gameSystems';
import { useAddRomAction } from './useAddRomAction';

// Initials are queried only while the sheet is open.
const GameLetterSheet = ({ system, ...sheetProps }) => (
  <LetterSheet initials={useGameInitials(system).data} {...sheetProps} />
);

const SystemChips = ({ counts, system, onChange, onJump }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const addRomAction = useAddRomAction();
  const [isJumping, setIsJumping] = useState(false);
  const choices = [
    { id: null, name: t('games.all') },
    ...GAME_SYSTEMS.filter(({ id }) => counts[id] > 0),
  ];

  return (
    <>
      <ChipRow style={styles.toolbar}>
        {choices.map(({ id, name }) => (
          <Chip key={name} label={name} isSelected={id === system} onPress={() => onChange(id)} />
        ))}
        <View style={styles.spacer} />
        {isTv && <Chip {...addRomAction} />}
        <Chip label={t('media.jump')} onPress={() => setIsJumping(true)} />
      </ChipRow>
      {isJumping && (
        <GameLetterSheet system={system} onJump={onJump} onClose={() => setIsJumping(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: { paddingBottom: 8 },
  spacer: { flexGrow: 1, marginLeft: -10 },
});

export default SystemChips;
