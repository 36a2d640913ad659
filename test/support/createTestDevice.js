import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';

import { DEVELOPMENT_BUILD_SETTINGS } from '../../dev/buildSettings';
import { createProviderFakes } from '../../dev/server/createProviderFakes';
import { createProviderRouter } from '../../dev/server/createProviderRouter';
import { listenOnLoopback } from '../../dev/server/listenOnLoopback';
import { createDisplayStandIn } from '../../dev/standIns/createDisplayStandIn';
import { createMemoryKeyValueStore } from '../../dev/standIns/createMemoryKeyValueStore';
import { createNetworkStandIn } from '../../dev/standIns/createNetworkStandIn';
import { createNodeAppFiles } from '../../dev/standIns/createNodeAppFiles';
import { createNodeDatabase } from '../../dev/standIns/createNodeDatabase';
import { createNodeStorage } from '../../dev/standIns/createNodeStorage';
import { createSystemInfoStandIn } from '../../dev/standIns/createSystemInfoStandIn';
import { redirectToFakes } from '../../dev/standIns/redirectToFakes';
import { createDeviceRemote } from '../../device/createDeviceRemote';
import { createFocusStandIn } from './createFocusStandIn';
import { createTemporaryDrive } from './createTemporaryDrive';
import { createTestAudio } from './createTestAudio';
import { createTestGameView } from './createTestGameView';
import { createTestVideo } from './createTestVideo';

// The Android preset resolves "axios" to the build that needs React Native's XMLHttpRequest.
const axios = require('axios/dist/node/axios.cjs');

/**
 * A device with Snug freshly installed: real SQLite and files in a temporary directory, a USB drive
 * that holds `files` (see createTemporaryDrive), and the provider fakes over real HTTP.
 */
export const createTestDevice = async ({ files } = {}) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'snug-device-'));
  const storage = createNodeStorage();
  const drive = await createTemporaryDrive(storage, files);
  const network = createNetworkStandIn();
  const fakes = createProviderFakes();
  const server = await listenOnLoopback(express().use(createProviderRouter(fakes)));
  const requestedUrls = [];
  const gamePage = createTestGameView();

  const adapters = {
    appFiles: createNodeAppFiles(await mkdtemp(path.join(directory, 'files-')), storage),
    audio: createTestAudio(),
    buildSettings: DEVELOPMENT_BUILD_SETTINGS,
    clock: {
      startTimer: jest.fn(async () => true),
      dismissExpiredTimers: jest.fn(async () => true),
    },
    database: createNodeDatabase(path.join(directory, 'snug.db')),
    display: createDisplayStandIn(),
    focus: createFocusStandIn(),
    GameView: gamePage.GameView,
    haptics: { playKeyPress: jest.fn(async () => {}) },
    http: redirectToFakes(axios.create({ adapter: 'http', proxy: false }), {
      providersUrl: server.url,
      network,
      onRequest: (url) => requestedUrls.push(url),
    }),
    network,
    remote: createDeviceRemote(),
    secureStore: createMemoryKeyValueStore(),
    settingsStore: createMemoryKeyValueStore(),
    sharing: { shareText: jest.fn(async () => {}) },
    storage,
    systemInfo: createSystemInfoStandIn(),
    video: createTestVideo(),
  };

  const dispose = async () => {
    await server.close();
    await drive.dispose();
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  };
  return { adapters, directory, drive, fakes, gamePage, requestedUrls, dispose };
};
