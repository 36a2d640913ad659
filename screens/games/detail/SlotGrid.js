import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/cards/Card';
import FocusGroup from '../../../components/focus/FocusGroup';
import SectionHeading from '../../../components/layout/SectionHeading';
import ConfirmDialog from '../../../components/overlay/ConfirmDialog';
import OptionSheet from '../../../components/overlay/OptionSheet';
import { useTheme } from '../../../context/ThemeContext';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { useToast } from '../../../hooks/useToast';
import { useDeleteSaveState } from '../../../queries/saveStateQueries';
import { findStateInSlot, MANUAL_SLOTS } from '../../../services/games/saves/saveRules';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { formatDateTime } from '../../../utils/formatDate';
import { getSlotProps } from './slotProps';

/** Slots 1-8, each of which opens Load and Delete. */
const SlotGrid = ({ game, states, onLoad }) => {
  const { t } = useTranslation();
  const { isLandscape, metrics, toDp } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();
  const { showToast } = useToast();
  const deleteSaveState = useDeleteSaveState(game.id);
  const [openState, setOpenState] = useState(null);
  const [stateToDelete, setStateToDelete] = useState(null);

  const columnCount = isLandscape ? 4 : 2;
  const gapsWidth = toDp(metrics.gap) * (columnCount - 1);
  const width = Math.floor((padding.contentWidth - gapsWidth) / columnCount);

  const renderSlot = (slot) => {
    const state = findStateInSlot(states, slot);
    const { artwork, ...textProps } = getSlotProps(game, slot, state);
    return (
      <Card
        key={slot}
        shape="landscape"
        artwork={state ? artwork : { ...artwork, style: styles.emptyArtwork }}
        style={{ width }}
        onPress={() => (state ? setOpenState(state) : showToast(t('saves.emptyHint')))}
        {...textProps}
      />
    );
  };

  return (
    <View style={padding.horizontal}>
      <SectionHeading title={t('saves.heading')} />
      <FocusGroup style={styles.grid}>{MANUAL_SLOTS.map(renderSlot)}</FocusGroup>
      {openState && (
        <OptionSheet
          title={t('saves.slot', openState)}
          options={[
            {
              title: t('saves.load'),
              detail: formatDateTime(openState.createdAt),
              icon: 'play',
              onPress: () => onLoad(openState),
            },
            {
              title: t('saves.delete'),
              icon: 'trash-outline',
              onPress: () => setStateToDelete(openState),
            },
          ]}
          onClose={() => setOpenState(null)}
        />
      )}
      {stateToDelete && (
        <ConfirmDialog
          title={t('saves.deleteTitle', stateToDelete)}
          message={t('saves.lossMessage', { time: formatDateTime(stateToDelete.createdAt) })}
          confirmLabel={t('saves.deleteConfirm')}
          onConfirm={() => deleteSaveState(stateToDelete.slot)}
          onClose={() => setStateToDelete(null)}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ isTv, metrics }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: metrics.gap,
    rowGap: 14,
    paddingVertical: isTv ? metrics.focusInset : 0,
  },
  emptyArtwork: { flex: 1, borderRadius: RADII.card, opacity: 0.12 },
}));

export default SlotGrid;
