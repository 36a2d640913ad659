// A state file is a gzip stream, whose checksum reveals damage, of this header and the core's state.
const createHeader = (coreName) => new TextEncoder().encode(`snug-state 1 ${coreName}\n`);

const transformBytes = async (parts, transformStream) => {
  const stream = new Blob(parts).stream().pipeThrough(transformStream);
  return new Uint8Array(await new Response(stream).arrayBuffer());
};

export const encodeStateFile = (coreName, state) =>
  transformBytes([createHeader(coreName), state], new CompressionStream('gzip'));

/** Returns the core's state. Rejects a damaged file, or one from another core. */
export const decodeStateFile = async (coreName, fileBytes) => {
  const bytes = await transformBytes([fileBytes], new DecompressionStream('gzip'));
  const header = createHeader(coreName);
  if (!header.every((byte, index) => bytes[index] === byte)) {
    throw new Error(`The state was not saved by ${coreName}`);
  }
  return bytes.subarray(header.length);
};
