import { strToU8 } from 'fflate';

import { inspectCore } from '../../../webview/core/inspectCore';

const MEMBERS = {
  'core.json': '{"name":"snes9x"}',
  'build.json': '{"version":"2.0.2"}',
  'snes9x_libretro.js': 'var EJS_Runtime; Module["FS"] = FS;',
  'snes9x_libretro.wasm': '',
};

const inspectMembers = (changes) =>
  inspectCore(
    new Map(
      Object.entries({ ...MEMBERS, ...changes }).map(([name, text]) => [name, strToU8(text)]),
    ),
  );

test('a core without the exports that the host calls names the file to use', () => {
  expect(() => inspectMembers({})).toThrow(
    expect.objectContaining({
      code: 'missingExports',
      values: { fileName: 'snes9x-legacy-wasm.data' },
    }),
  );
});

test.each([
  ['a core for another system', '{"name":"gambatte"}', 'unsupportedCore'],
  ['a core name that is an object property', '{"name":"constructor"}', 'unsupportedCore'],
  ['a manifest of another core than the script', '{"name":"fceumm"}', 'corruptArchive'],
  ['a damaged manifest', '{"na', 'corruptArchive'],
])('%s is refused', (_, manifest, code) => {
  expect(() => inspectMembers({ 'core.json': manifest })).toThrow(
    expect.objectContaining({ code }),
  );
});
