import * as z from 'zod/mini';

import { CONTROL_NAMES, PORT_COUNT } from './controls';
import { CORES } from './cores';
import { ERROR_CODES } from './pageErrors';

// Small enough that decoding one chunk does not stall the app's JavaScript thread.
export const CHUNK_SIZE_BYTES = 256 * 1024;
// Several times the largest core (7 MB) and the largest uncompressed state (17 MB).
export const MAXIMUM_TRANSFER_BYTES = 64 * 1024 * 1024;

const count = z.int().check(z.gte(0));
const port = z.int().check(z.gte(1), z.lte(PORT_COUNT));
const bytes = z.instanceof(Uint8Array);
const empty = z.object({});
const coreName = z.enum(Object.keys(CORES));
const control = z.enum(CONTROL_NAMES);
const file = z.object({ name: z.string(), uri: z.string(), sizeBytes: count });
const gamepad = z.object({ port, deviceId: z.string(), deviceName: z.string() });
const ports = z.array(
  z.object({
    port,
    deviceId: z.nullable(z.string()),
    deviceName: z.nullable(z.string()),
    isConnected: z.boolean(),
  }),
);
const portHints = z._default(z.array(z.object({ port, deviceId: z.nullable(z.string()) })), []);
const binding = z.discriminatedUnion('type', [
  z.object({ type: z.literal('button'), index: count }),
  z.object({ type: z.literal('axis'), index: count, direction: z.literal([-1, 1]) }),
]);
const failure = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});

const options = z.partial(
  z.object({
    scaling: z.enum(['sharp', 'smooth']),
    isMuted: z.boolean(),
    hasTouchControls: z.boolean(),
    insets: z.object({ top: z.number(), right: z.number(), bottom: z.number(), left: z.number() }),
    buttonMappings: z.record(z.string(), z.partialRecord(control, binding)),
  }),
);

const game = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('core'),
    core: z.object({ name: coreName, scriptUri: z.string(), wasmUri: z.string() }),
    files: z.array(file).check(z.minLength(1)),
    bios: z.nullish(z.object({ name: z.string(), uri: z.string() })),
    hasFourPlayerAdapter: z._default(z.boolean(), false),
    hasAnalogController: z._default(z.boolean(), false),
  }),
  z.object({
    kind: z.literal('original'),
    gameId: z.string(),
    strings: z.record(z.string(), z.unknown()),
  }),
]);

const defineCommand = (parameters, result = empty) => ({ parameters, result });

/** The parameter and result schemas of each command. docs/game-page.md describes them. */
export const COMMANDS = {
  probeCapabilities: defineCommand(
    empty,
    z.object({
      webViewVersion: z.nullable(count),
      hasWebAssembly: z.boolean(),
      hasSimd: z.boolean(),
      hasWebGl: z.boolean(),
      hasWebGl2: z.boolean(),
      hasRangeReads: z.boolean(),
      hasGamepadApi: z.boolean(),
    }),
  ),
  extractCore: defineCommand(
    z.object({ file }),
    z.object({
      name: coreName,
      system: z.string(),
      version: z.string(),
      script: bytes,
      wasm: bytes,
    }),
  ),
  start: defineCommand(
    z.object({
      game,
      labels: z.record(z.string(), z.string()),
      batterySaveUri: z.nullish(z.string()),
      stateUri: z.nullish(z.string()),
      options: z._default(options, {}),
      portHints,
    }),
    z.object({
      discCount: count,
      discIndex: count,
      canFastForward: z.boolean(),
      canRewind: z.boolean(),
      isStateRejected: z.boolean(),
    }),
  ),
  setOptions: defineCommand(options),
  setInput: defineCommand(z.object({ port, control, value: z.number().check(z.gte(0), z.lte(1)) })),
  pause: defineCommand(empty),
  resume: defineCommand(empty),
  saveState: defineCommand(empty, z.object({ bytes })),
  loadState: defineCommand(z.object({ uri: z.string() }), z.object({ discIndex: count })),
  captureThumbnail: defineCommand(empty, z.object({ bytes })),
  flushBatterySave: defineCommand(empty),
  setFastForward: defineCommand(z.object({ isEnabled: z.boolean() })),
  setRewind: defineCommand(z.object({ isEnabled: z.boolean() })),
  swapDisc: defineCommand(z.object({ discIndex: count }), z.object({ discIndex: count })),
  watchGamepads: defineCommand(z.object({ portHints }), z.object({ ports })),
  reassignPort: defineCommand(z.object({ port }), z.object({ ports: z.nullable(ports) })),
  captureBinding: defineCommand(z.object({ port }), z.object({ binding: z.nullable(binding) })),
  cancelCapture: defineCommand(empty),
};

/** The payload schema of each event. */
export const EVENTS = {
  ready: empty,
  started: empty,
  error: failure,
  batterySaveChanged: z.object({ bytes }),
  menuRequested: empty,
  hapticFeedback: empty,
  portsChanged: z.object({ ports }),
  gamepadConnected: gamepad,
  gamepadDisconnected: gamepad,
  tooManyGamepads: empty,
};

const appMessage = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('command'),
    id: count,
    name: z.enum(Object.keys(COMMANDS)),
    parameters: z.unknown(),
  }),
  z.object({ type: z.literal('chunkReceived'), transferId: count }),
]);

// A payload's byte arrays travel ahead of it as chunks. `transfers` maps each field to its transfer.
const payloadFields = {
  payload: z.record(z.string(), z.unknown()),
  transfers: z.record(z.string(), count),
};

const pageMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('result'), id: count, ...payloadFields }),
  z.object({ type: z.literal('outdatedWebView'), version: count }),
  z.object({ type: z.literal('failure'), id: count, failure }),
  z.object({ type: z.literal('event'), name: z.enum(Object.keys(EVENTS)), ...payloadFields }),
  z.object({
    type: z.literal('chunk'),
    transferId: count,
    totalBytes: count.check(z.lte(MAXIMUM_TRANSFER_BYTES)),
    base64: z.string().check(z.maxLength(Math.ceil(CHUNK_SIZE_BYTES / 3) * 4)),
  }),
]);

const parseMessage = (schema, text) => {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
};

/** Returns the message that the app sent, or null if `text` is not one. */
export const parseAppMessage = (text) => parseMessage(appMessage, text);

/** Returns the message that the page sent, or null if `text` is not one. */
export const parsePageMessage = (text) => parseMessage(pageMessage, text);
