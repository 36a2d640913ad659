import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import ConfirmDialog from '../../../components/overlay/ConfirmDialog';
import Sheet from '../../../components/overlay/Sheet';
import { getErrorText } from '../../../utils/getErrorText';
import ButtonMappingSheet from '../controllers/ButtonMappingSheet';
import ControllerRows from '../controllers/ControllerRows';
import GameSettingsSheet from '../detail/GameSettingsSheet';
import PauseMenuRows from './PauseMenuRows';
import SessionNotice from './SessionNotice';
import SlotSheet from './SlotSheet';

const PauseMenu = ({ session, controllers, onExit }) => {
  const { t } = useTranslation();
  const { game, stateCore, isPausedByBackKey } = useStore(session.store);
  const [openSheet, setOpenSheet] = useState(null);
  const [isQuitting, setIsQuitting] = useState(false);
  const [quitError, setQuitError] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const quit = async () => {
    setIsQuitting(true);
    await session.saveBeforeQuit().then(onExit, setQuitError);
    setIsQuitting(false);
  };

  const resume = () => !isQuitting && session.resume();

  // Back quits, so that repeating it leads to Home. But Android also reports a gamepad's cancel
  // button as Back, so with a gamepad it resumes, unless Back itself opened the menu.
  const handleBack = () => {
    const hasGamepad = controllers.ports.some(({ status }) => status === 'connected');
    if (hasGamepad && !isPausedByBackKey) resume();
    else if (!isQuitting) quit();
  };

  // A sheet is a window of its own, which would take the press that the page is waiting for.
  if (controllers.isCapturing) return null;

  return (
    <>
      <Sheet title={game.title} onClose={resume} onBack={handleBack}>
        {openSheet !== 'controllers' && <SessionNotice session={session} />}
        <PauseMenuRows
          session={session}
          isQuitting={isQuitting}
          onOpenSheet={setOpenSheet}
          onQuit={quit}
        />
      </Sheet>
      {(openSheet === 'save' || openSheet === 'load') && (
        <SlotSheet
          game={game}
          stateCore={stateCore}
          isSaving={openSheet === 'save'}
          onChoose={openSheet === 'save' ? session.saveToSlot : session.loadSlot}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'settings' && <GameSettingsSheet game={game} onClose={closeSheet} />}
      {openSheet === 'controllers' && (
        <Sheet title={t('controllers.title')} onClose={closeSheet}>
          <SessionNotice session={session} />
          <ControllerRows controllers={controllers} />
        </Sheet>
      )}
      {controllers.remappedGamepad && (
        <ButtonMappingSheet controllers={controllers} system={game.system} />
      )}
      {quitError && (
        <ConfirmDialog
          title={t('gamePlayer.quitUnsavedTitle')}
          message={getErrorText(quitError)}
          confirmLabel={t('gamePlayer.quitUnsaved')}
          onConfirm={onExit}
          onClose={() => setQuitError(null)}
        />
      )}
    </>
  );
};

export default PauseMenu;
