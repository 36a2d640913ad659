// A state file is a gzip stream, whose checksum reveals damage, of this header, one byte for the
// inserted disc (which a core's state omits), and the core's state.
const createHeader = (coreName) => new TextEncoder().encode(`snug-state 1 ${coreName}\n`);

const transformBytes = async (parts, transformStream) => {
  const stream = new Blob(parts).stream().pipeThrough(transformStream);
  return new Uint8Array(await new Response(stream).arrayBuffer());
};

export const encodeStateFile = (coreName, { discIndex, state }) =>
  transformBytes(
    [createHeader(coreName), Uint8Array.of(discIndex), state],
    new CompressionStream('gzip'),
  );

/** Returns `{ discIndex, state }`. Rejects a damaged file, or one from another core. */
export const decodeStateFile = async (coreName, fileBytes) => {
  const bytes = await transformBytes([fileBytes], new DecompressionStream('gzip'));
  const header = createHeader(coreName);
  if (!header.every((byte, index) => bytes[index] === byte)) {
    throw new Error(`The state was not saved by ${coreName}`);
  }
  return { discIndex: bytes[header.length], state: bytes.subarray(header.length + 1) };
};
