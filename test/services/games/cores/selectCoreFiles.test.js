import { selectCoreFiles } from '../../../../services/games/cores/selectCoreFiles';

const selectNames = (names) =>
  selectCoreFiles(names.map((name) => ({ name }))).map(({ name }) => name);

test.each([
  ['snes9x-legacy-wasm.data', 'snes9x-wasm.data'],
  ['snes9x-wasm.data', 'snes9x-thread-legacy-wasm.data'],
  ['parallel_n64-legacy-wasm.data', 'mupen64plus_next-legacy-wasm.data'],
  ['fceumm-legacy-wasm (1).data', 'nestopia-legacy-wasm.data'],
  ['fceumm-thread-wasm.data', 'fceumm_libretro_android.so'],
])('%s is preferred to %s', (expectedName, otherName) => {
  expect(selectNames([otherName, expectedName])).toEqual([expectedName]);
});
