/** The supported cores, by the name in an archive's `core.json`. */
export const CORES = {
  fceumm: { system: 'nes', needsSimd: false, needsWebGl2: false },
  snes9x: { system: 'snes', needsSimd: false, needsWebGl2: false },
  genesis_plus_gx: { system: 'genesis', needsSimd: false, needsWebGl2: false },
  parallel_n64: { system: 'n64', needsSimd: true, needsWebGl2: false },
  // Its legacy build starts with WebGL 1 but draws stripes.
  mupen64plus_next: { system: 'n64', needsSimd: true, needsWebGl2: true },
  pcsx_rearmed: { system: 'ps1', needsSimd: true, needsWebGl2: false },
};

/** Returns the archive to recommend for a system. Legacy builds run with WebGL 1 and 2. */
export const getRecommendedCoreFileName = (system) => {
  const coreName = Object.keys(CORES).find((name) => CORES[name].system === system);
  return `${coreName}-legacy-wasm.data`;
};
