import { useTranslation } from 'react-i18next';

import SwitchRow from '../../../components/controls/SwitchRow';
import Sheet from '../../../components/overlay/Sheet';
import QueryView from '../../../components/status/QueryView';
import { useGameSettings, useUpdateGameSettings } from '../../../queries/gameSettingsQueries';

/** The settings of one emulated game. */
const GameSettingsSheet = ({ game, onClose }) => {
  const { t } = useTranslation();
  const settingsQuery = useGameSettings(game.id);
  const updateSettings = useUpdateGameSettings(game.id);
  // The N64 has four ports of its own.
  const needsAdapter = game.system !== 'n64';

  return (
    <Sheet title={t('gameSettings.title')} onClose={onClose}>
      <QueryView query={settingsQuery}>
        {(settings) => (
          <>
            <SwitchRow
              title={t('gameSettings.smooth')}
              detail={t('gameSettings.smoothDetail')}
              isOn={settings.scaling === 'smooth'}
              onChange={(isOn) => updateSettings({ scaling: isOn ? 'smooth' : 'sharp' })}
            />
            {needsAdapter && (
              <SwitchRow
                title={t('gameSettings.fourPlayerAdapter')}
                detail={t('gameSettings.appliesAtStart')}
                isOn={settings.hasFourPlayerAdapter}
                onChange={(isOn) => updateSettings({ hasFourPlayerAdapter: isOn })}
              />
            )}
            {game.system === 'ps1' && (
              <SwitchRow
                title={t('gameSettings.analogController')}
                detail={t('gameSettings.appliesAtStart')}
                isOn={settings.hasAnalogController}
                onChange={(isOn) => updateSettings({ hasAnalogController: isOn })}
              />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
};

export default GameSettingsSheet;
