import { CORES } from '../../services/games/page/cores';
import { isPlausibleGenesisRom, isPlausibleSnesRom } from './cartridgeHeaders';

// Device numbers are libretro subclass ids, in port order. Null keeps a port's standard pad.
const DUALSHOCK_DEVICES = [517, 517, 517, 517];

const PROFILES = {
  nes: {
    cartridgeExtensions: ['nes', 'unf', 'unif', 'fds'],
    canRewind: true,
    fourPlayerAdapter: { devices: [null, null, 513, 513] },
  },
  snes: {
    cartridgeExtensions: ['sfc', 'smc', 'fig', 'swc'],
    isPlausibleRom: isPlausibleSnesRom,
    canRewind: true,
    fourPlayerAdapter: { devices: [null, 257] },
  },
  genesis: {
    cartridgeExtensions: ['md', 'gen', 'smd', 'bin'],
    isPlausibleRom: isPlausibleGenesisRom,
    canRewind: true,
    fourPlayerAdapter: { devices: [1025, 1025] },
  },
  // Rewinding copies a state ten times a second, too much at 17 MB (N64) and 4 MB (PS1).
  n64: { cartridgeExtensions: ['z64', 'n64', 'v64'], hasStick: true },
  ps1: {
    usesDiscs: true,
    fourPlayerAdapter: { coreOptions: { pcsx_rearmed_multitap: 'port 1' } },
    analogController: { devices: DUALSHOCK_DEVICES, hasStick: true },
  },
};

/** Returns how to run a `start` command's core game, with its accessories applied. */
export const getSystemProfile = ({ core, hasFourPlayerAdapter, hasAnalogController }) => {
  const { fourPlayerAdapter, analogController, ...profile } = PROFILES[CORES[core.name].system];
  return {
    usesDiscs: false,
    hasStick: false,
    canRewind: false,
    isPlausibleRom: (bytes) => bytes.length > 0,
    devices: [],
    coreOptions: {},
    ...profile,
    ...(hasFourPlayerAdapter && fourPlayerAdapter),
    ...(hasAnalogController && analogController),
  };
};
