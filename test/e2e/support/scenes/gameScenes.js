import { ROUTES } from '../../../../navigation/routeNames';
import {
  addSystem,
  connectGamepad,
  failRomRead,
  importCore,
  loseGraphicsContext,
  prepareSnesGame,
  stallGamePage,
  waitForRunningGame,
} from './gameSteps';
import { EMPTY, ISOLATED, LIBRARY, listScenes, UNPLUGGED } from './listScenes';
import { addInternalFile, replaceNextCall, runSql } from './standInSteps';
import {
  browseDrive,
  browseInternalStorage,
  openGameMenu,
  openRoute,
  press,
  pressPlay,
  resetToHome,
  waitForControl,
  waitForText,
} from './steps';

// The library has no core, so the scenes that need one share another installation.
const SNES = { installation: 'snes' };
// A game page that stayed open would keep running, and take the next scene's keys.
const PAGE_HAS_FOCUS = { hasControls: false, toggleStep: resetToHome() };

const BIOS_SIZE_BYTES = 512 * 1024;

const games = openRoute(ROUTES.gamesLibrary);
const coreManager = openRoute(ROUTES.coreManager);
const originalGame = [games, press(/^Quilt Quarrel/), waitForControl('Continue')];
const originalMenu = [originalGame, press('Continue'), openGameMenu()];
const gamepadControllers = [
  originalGame,
  press('Continue'),
  waitForRunningGame(),
  connectGamepad('Wireless Controller'),
  openGameMenu(),
  press('Controllers'),
];
const snesGame = [prepareSnesGame(), games, press(/^Comet Courier/), waitForText('Save slots')];

export const GAME_SCENES = [
  ...listScenes(EMPTY, {
    'games-empty': [games, waitForControl(/^Quilt Quarrel/)],
    'game-missing': [
      openRoute(ROUTES.gameDetail, { gameId: 'snes:removed' }),
      waitForText('This game is no longer here'),
    ],
    'core-manager': [coreManager, waitForControl(/^SNES/)],
    'core-import-loading': [
      stallGamePage(),
      importCore(/^fceumm-legacy/),
      waitForText(/^Checking/),
    ],
    'core-import-error': [importCore(/^fceumm-thread/), waitForText('No core added')],
    'core-trust-dialog': [
      replaceNextCall('appFiles/computeSha256', { result: 'unpublished' }),
      importCore(/^fceumm-legacy/),
      waitForControl('Trust and add'),
    ],
    'bios-picker': [
      coreManager,
      press(/^PS1 BIOS/),
      browseDrive('Games', 'PS1'),
      waitForControl(/^Velvet Rally/),
    ],
    'bios-error': [
      coreManager,
      press(/^PS1 BIOS/),
      browseDrive('Games', 'PS1', /^Velvet Rally/),
      waitForText(/isn’t a PS1 BIOS/),
    ],
  }),
  ...listScenes(LIBRARY, {
    games: [games, waitForControl(/^Acorn Patrol/)],
    'games-letter-dialog': [games, press('A–Z'), waitForControl('V')],
    game: [games, press(/^Acorn Patrol/), waitForText('Save slots')],
    'game-original': [originalGame],
    'game-long-text': [games, press('SNES', /Teapot/), waitForText('Save slots')],
    'game-core-dialog': [
      games,
      press(/^Acorn Patrol/),
      waitForText('Save slots'),
      pressPlay(),
      waitForControl('Open Core Manager'),
    ],
    'game-settings': [
      games,
      press('PS1', /^Clockwork Tide/, 'Game settings'),
      waitForControl(/^Analogue/),
    ],
    'game-slot-options': [originalGame, press(/^Slot 1/), waitForControl('Delete slot')],
    'game-slot-delete-dialog': [
      originalGame,
      press(/^Slot 1/, 'Delete slot'),
      waitForText('Delete slot 1?'),
    ],
    'game-slot-picker': [originalMenu, press('Save to slot'), waitForControl(/^Slot 1/)],
    'game-overwrite-dialog': [
      originalMenu,
      press('Save to slot', /^Slot 1/),
      waitForControl('Overwrite'),
    ],
    'game-quit-dialog': [
      originalMenu,
      replaceNextCall('appFiles/writeBytes', { errorMessage: 'ENOSPC' }),
      press('Quit'),
      waitForControl('Quit anyway'),
    ],
    'game-controllers': [gamepadControllers, waitForControl(/^Change buttons/)],
    'game-buttons': [
      gamepadControllers,
      press(/^Change buttons/),
      waitForControl(/^Bottom button/),
    ],
    controllers: [openRoute(ROUTES.controllers), waitForText('Port 4')],
  }),
  ...listScenes(
    { ...LIBRARY, ...PAGE_HAS_FOCUS },
    {
      'game-player-loading': [
        originalGame,
        stallGamePage(),
        press('Continue'),
        waitForText('Starting…'),
      ],
      'game-player-original': [originalGame, press('Continue'), waitForRunningGame()],
      'controllers-reassign': [
        openRoute(ROUTES.controllers),
        press(/^Port 2/),
        waitForText(/^Press any button on/),
      ],
    },
  ),
  ...listScenes(UNPLUGGED, {
    'games-unreachable': [games, waitForControl(/Drive not found/)],
    'game-unreachable': [games, press(/^Acorn Patrol.*Drive not found/), waitForText('Save slots')],
  }),
  ...listScenes(SNES, {
    'core-import': [prepareSnesGame(), importCore(/^snes9x-legacy/), waitForText('1 core added')],
    'core-options': [prepareSnesGame(), coreManager, press(/^SNES/), waitForControl('Remove core')],
    'core-remove-dialog': [
      prepareSnesGame(),
      coreManager,
      press(/^SNES/, 'Remove core'),
      waitForControl('Cancel'),
    ],
    'game-restore-dialog': [snesGame, press('Earlier saves', /Restore$/), waitForControl('Cancel')],
    'game-earlier-saves': [snesGame, press('Earlier saves'), waitForControl(/Restore$/)],
    'game-player-dialog': [snesGame, pressPlay(), openGameMenu()],
    'game-player-stopped': [
      snesGame,
      pressPlay(),
      waitForRunningGame(),
      loseGraphicsContext(),
      waitForText('The game stopped'),
    ],
    'game-player-error': [snesGame, failRomRead(), pressPlay(), waitForControl('Retry')],
  }),
  ...listScenes(
    { ...SNES, ...PAGE_HAS_FOCUS },
    { 'game-player': [snesGame, pressPlay(), waitForRunningGame()] },
  ),
  ...listScenes(ISOLATED, {
    'bios-options': [
      addInternalFile('scph5501.bin', new Uint8Array(BIOS_SIZE_BYTES)),
      coreManager,
      press(/^PS1 BIOS/),
      browseInternalStorage(),
      press('scph5501.bin', /^PS1 BIOS.*Ready/),
      waitForControl('Remove BIOS'),
    ],
    'game-other-version-dialog': [
      runSql(`INSERT INTO save_states (game_id, slot, file_path, core_name, core_version, created_at)
        VALUES ('original:quilt-quarrel', 1, 'game.state', 'snug', '0', 1700000000000)`),
      games,
      press(/^Quilt Quarrel/, /^Slot 1/, /^Load slot/),
      waitForControl('Load anyway'),
    ],
    'game-disc-dialog': [
      addSystem(/^pcsx_rearmed-legacy/, 'PS1', /files here$/),
      press(/^Clockwork Tide/),
      pressPlay(),
      openGameMenu(),
      press(/^Swap disc/),
      waitForControl('Disc 2'),
    ],
  }),
];
