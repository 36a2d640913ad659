import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { createGamePageClient } from '../../services/games/page/createGamePageClient';
import { COMMANDS, EVENTS, parsePageMessage } from '../../services/games/page/protocol';
import { isPlausibleGenesisRom, isPlausibleSnesRom } from '../../webview/core/cartridgeHeaders';
import { inspectCore } from '../../webview/core/inspectCore';
import { unzipCartridge } from '../../webview/core/loadCartridge';
import { planDiscFiles } from '../../webview/core/planDiscFiles';
import { decodeStateFile, encodeStateFile } from '../../webview/core/stateFile';
import { createBridge } from '../../webview/createBridge';
import { createSession } from '../../webview/originals/engine/createSession';
import { tuckIn } from '../../webview/originals/tuckIn/tuckIn';
import { PageError } from '../../webview/PageError';
import { startGame } from './originals/support/sessions';

const checkProperty = (...parameters) =>
  fc.assert(fc.asyncProperty(...parameters), { seed: 1, numRuns: 300 });

/** Copies of `bytes` with a few bytes replaced, some of them truncated. */
const createDamagedBytes = (bytes) =>
  fc
    .tuple(
      fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { maxLength: 4 }),
      fc.nat(4 * bytes.length),
    )
    .map(([changes, length]) =>
      Object.assign(bytes.slice(), Object.fromEntries(changes)).slice(0, length),
    );

/** Resolves to the result of `parse()`, or to null for a PageError. Any other error rejects. */
const catchPageError = async (parse) => {
  try {
    return await parse();
  } catch (error) {
    if (error instanceof PageError) return null;
    throw error;
  }
};

const jsonValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom('constructor', '__proto__', { toString: 0 }),
);

describe('game files', () => {
  test('a damaged zip gives a ROM or a page error', async () => {
    const zip = zipSync({ 'a.sfc': new Uint8Array(500), 'b.txt': strToU8('b') }, { mtime: 1e12 });

    await checkProperty(createDamagedBytes(zip), async (bytes) => {
      const rom = await catchPageError(() => unzipCartridge('a.zip', bytes, ['sfc']));
      return rom === null || rom.bytes instanceof Uint8Array;
    });
  });

  test.each([isPlausibleSnesRom, isPlausibleGenesisRom])(
    '%p rejects any bytes too short for a header',
    (isPlausibleRom) =>
      checkProperty(
        fc.uint8Array({ maxLength: 512, size: 'max' }),
        async (bytes) => !isPlausibleRom(bytes),
      ),
  );

  test('any sheets give a page error, or paths inside the ROM directory', async () => {
    const path = fc.constantFrom(
      'a.bin',
      'b.cue',
      'a.m3u',
      '../../a.bin',
      'C:\\A.BIN',
      '..',
      '',
      'constructor',
    );
    const line = fc.oneof(
      path,
      path.map((name) => `FILE "${name}" BINARY`),
      fc.string({ unit: 'binary' }),
    );
    const sheet = fc.array(line, { maxLength: 3 }).map((lines) => lines.join('\r\n'));
    const fileNames = fc.shuffledSubarray(['a.m3u', 'b.cue', 'a.bin', '../b.bin', 'b.sbi'], {
      minLength: 3,
    });

    await checkProperty(fileNames, sheet, sheet, async (names, playlist, cueSheet) => {
      const files = names.map((name) => ({ name, sizeBytes: 1 }));
      const readSheet = async ({ name }) => (name === 'a.m3u' ? playlist : cueSheet);
      const entries = await catchPageError(() => planDiscFiles(files, readSheet));
      return (entries ?? []).every((entry) => /^(disc\d+\/)?[ab]\.\w+$/.test(entry.path));
    });
  });
});

test('any manifests in a core archive without a core give a page error', async () => {
  const manifest = fc.oneof(
    jsonValue,
    fc.record({ name: fc.oneof(jsonValue, fc.constant('snes9x')), version: jsonValue }),
  );

  await checkProperty(manifest, fc.uint8Array(), async (value, bytes) => {
    const members = new Map([
      ['core.json', strToU8(JSON.stringify(value))],
      ...['build.json', 'snes9x_libretro.js', 'snes9x_libretro.wasm'].map((name) => [name, bytes]),
    ]);
    expect(() => inspectCore(members)).toThrow(PageError);
  });
});

describe('saves', () => {
  test('a damaged state file is rejected, or decodes to what was encoded', async () => {
    const content = { discIndex: 1, state: strToU8('RASTATE '.repeat(20)) };
    const fileBytes = await encodeStateFile('snes9x', content);

    await checkProperty(createDamagedBytes(fileBytes), async (bytes) => {
      const decoded = await decodeStateFile('snes9x', bytes).catch(() => null);
      expect([null, content]).toContainEqual(decoded);
    });
  });

  test('a damaged battery save of an original game gives all of its records or none', async () => {
    const session = startGame(tuckIn);
    const records = Object.assign(session.getState().records, { stars1: 3, bestScore: 3 });

    await checkProperty(createDamagedBytes(session.readBatterySave()), async (batterySave) => {
      const state = createSession({ game: tuckIn, seed: 1, batterySave }).getState();
      expect([{}, records]).toContainEqual(state.records);
    });
  });
});

describe('messages', () => {
  // Most fields are valid, so that most messages pass the envelope's schema.
  const createField = (arbitrary) => fc.oneof({ weight: 15, arbitrary }, jsonValue);
  const count = createField(fc.nat(3));
  const createFields = (value) =>
    createField(fc.dictionary(fc.constantFrom('bytes', 'port', 'code', '__proto__'), value));

  test('no sequence of messages from the page makes the client throw', async () => {
    const message = fc.record({
      type: createField(fc.constantFrom('chunk', 'event', 'result', 'failure')),
      name: createField(fc.constantFrom(...Object.keys(EVENTS))),
      id: count,
      transferId: count,
      totalBytes: count,
      base64: createField(fc.oneof(fc.base64String({ maxLength: 8 }), fc.string())),
      payload: createFields(jsonValue),
      transfers: createFields(count),
      failure: createField(fc.constant({ code: 'coreCrashed', message: '', values: {} })),
    });
    const text = fc.oneof({ weight: 9, arbitrary: message.map(JSON.stringify) }, fc.string());

    await checkProperty(fc.array(text), async (texts) => {
      const client = createGamePageClient({ postMessage: () => {} });
      const outcome = Promise.allSettled([client.saveState(), client.watchGamepads()]);
      expect(() => texts.forEach(client.receiveMessage)).not.toThrow();
      client.dispose();
      await outcome;
    });
  });

  test('a command with any parameters gets exactly one valid reply', async () => {
    const names = Object.keys(COMMANDS);
    const handlers = Object.fromEntries(names.map((name) => [name, () => ({})]));

    await checkProperty(
      fc.constantFrom(...names),
      createFields(count),
      async (name, parameters) => {
        const replies = [];
        const bridge = createBridge((reply) => replies.push(parsePageMessage(reply)));
        bridge.receiveMessage(
          JSON.stringify({ type: 'command', id: 7, name, parameters }),
          handlers,
        );
        await new Promise(setImmediate);
        expect(replies).toEqual([expect.objectContaining({ id: 7 })]);
      },
    );
  });
});
