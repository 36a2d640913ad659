import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Thumbnail from '../../../components/artwork/Thumbnail';
import ListRow from '../../../components/controls/ListRow';
import ConfirmDialog from '../../../components/overlay/ConfirmDialog';
import Sheet from '../../../components/overlay/Sheet';
import { useCloseOnce } from '../../../components/overlay/useCloseOnce';
import QueryView from '../../../components/status/QueryView';
import { useSaveStates } from '../../../queries/saveStateQueries';
import {
  findStateInSlot,
  isFromOtherCore,
  MANUAL_SLOTS,
} from '../../../services/games/saves/saveRules';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { formatDateTime } from '../../../utils/formatDate';
import OtherCoreDialog from '../detail/OtherCoreDialog';
import { getSlotProps } from '../detail/slotProps';

/** Calls `onChoose(slot)` for the slot to save to (`isSaving`) or to load, after any confirmation. */
const SlotSheet = ({ game, stateCore, isSaving, onChoose, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const statesQuery = useSaveStates(game.id);
  const [stateToConfirm, setStateToConfirm] = useState(null);
  const closeWith = useCloseOnce(onClose);
  const chooseSlot = (slot) => closeWith(() => onChoose(slot));

  const renderSlots = (states) => {
    const newestSlot = states.find(({ slot }) => MANUAL_SLOTS.includes(slot))?.slot;
    return MANUAL_SLOTS.map((slot) => {
      const state = findStateInSlot(states, slot);
      const { artwork, ...textProps } = getSlotProps(game, slot, state);
      const needsConfirmation = state && (isSaving || isFromOtherCore(state, stateCore));
      return (
        <ListRow
          key={slot}
          leading={
            <Thumbnail
              shape="landscape"
              style={[styles.thumbnail, !state && styles.emptyThumbnail]}
              {...artwork}
            />
          }
          isDisabled={!isSaving && !state}
          isPreferred={slot === newestSlot}
          onPress={() => (needsConfirmation ? setStateToConfirm(state) : chooseSlot(slot))}
          {...textProps}
        />
      );
    });
  };

  return (
    <>
      <Sheet title={isSaving ? t('saves.save') : t('saves.load')} onClose={() => closeWith()}>
        <QueryView query={statesQuery}>{renderSlots}</QueryView>
      </Sheet>
      {stateToConfirm && isSaving && (
        <ConfirmDialog
          title={t('saves.overwriteTitle', stateToConfirm)}
          message={t('saves.lossMessage', { time: formatDateTime(stateToConfirm.createdAt) })}
          confirmLabel={t('saves.overwrite')}
          onConfirm={() => chooseSlot(stateToConfirm.slot)}
          onClose={() => setStateToConfirm(null)}
        />
      )}
      {stateToConfirm && !isSaving && (
        <OtherCoreDialog
          game={game}
          state={stateToConfirm}
          stateCore={stateCore}
          onLoad={() => chooseSlot(stateToConfirm.slot)}
          onClose={() => setStateToConfirm(null)}
        />
      )}
    </>
  );
};

const useStyles = createStylesHook(() => ({
  thumbnail: { width: 68, height: 40, borderRadius: RADII.small },
  emptyThumbnail: { opacity: 0.25 },
}));

export default SlotSheet;
