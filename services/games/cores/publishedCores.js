/** The SHA-256 of each single-threaded build in EmulatorJS 4.2.3's `@emulatorjs/core-*` packages. */
export const PUBLISHED_CORE_HASHES = {
  'fceumm-legacy-wasm.data': 'f1054b094e7149fd6278485bc1b2e51ff75c5259048ddb1134171e53d651f239',
  'fceumm-wasm.data': '8c449fd5c36646fb0769423ed6ffa9efbdfc21fbfdc9bac7952b559d34d5b493',
  'genesis_plus_gx-legacy-wasm.data':
    '2a1edeb68d7ec882149ed3cd5d3aa95a6ac231ebabaf82cdb56175a8b62967cc',
  'genesis_plus_gx-wasm.data': '190297a6f86757405090f1a2266f67dfe1a570a528c583434ed3641a5664f768',
  'mupen64plus_next-legacy-wasm.data':
    '425072f4bf94eec02633cbe9b84f47d6803dc0ec1b3c3b8de3ebbd2eb5617c3f',
  'mupen64plus_next-wasm.data': '2da1cbce9fda395e3ae83ca5787353baa159142d45ef3ea90f108b92524f76cc',
  'parallel_n64-legacy-wasm.data':
    'de0db87bb2d99c8aa6c9d70e9a101025cecf8dcd83d1c5a7ade25ac919b20485',
  'parallel_n64-wasm.data': '873755608d41a604f3eee11b631f1cbe7e4d8c4d10c92859c27941299c8ef6a6',
  'pcsx_rearmed-legacy-wasm.data':
    '88faee73d06c597a68a8b78e5621d97feefca134c64b623e65f0a900037456da',
  'pcsx_rearmed-wasm.data': 'fe5515f6c29f093f0e8c01824b213804f1f76eb9cb4c97c72fe2cc17606bfbc2',
  'snes9x-legacy-wasm.data': '7d427a575cefad98ff400493fa1d7e892da63fe7bab68979babd9cea0bfaaf3b',
  'snes9x-wasm.data': 'eaa0bcfce67673809886e50387a80a616b719502175db64c090d04c9d75958ee',
};

export const CORE_DOWNLOAD_URL = 'https://github.com/EmulatorJS/EmulatorJS/releases/tag/v4.2.3';

export const isPublishedCore = ({ sha256 }) =>
  Object.values(PUBLISHED_CORE_HASHES).includes(sha256);
