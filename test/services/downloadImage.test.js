import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';

import { listenOnLoopback } from '../../dev/server/listenOnLoopback';
import { createNodeAppFiles } from '../../dev/standIns/createNodeAppFiles';
import { downloadImage, MAXIMUM_IMAGE_SIZE_BYTES } from '../../services/downloadImage';

const axios = require('axios/dist/node/axios.cjs');

const IMAGE_BYTES = [0xff, 0xd8, 0xff, 0xd9];
const IMAGE_PATH = 'cache/test/image.jpg';

let directory;
let server;
let adapters;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'snug-images-'));
  server = await listenOnLoopback(
    express()
      .get('/image', (_request, response) => response.type('jpg').send(Buffer.from(IMAGE_BYTES)))
      .get('/page', (_request, response) => response.send('<h1>Sign in to Wi-Fi</h1>'))
      .get('/empty', (_request, response) => response.type('jpg').end())
      .get('/oversized', (_request, response) =>
        response.type('jpg').send(Buffer.alloc(MAXIMUM_IMAGE_SIZE_BYTES + 1)),
      ),
  );
  adapters = {
    http: axios.create({ adapter: 'http', proxy: false, baseURL: server.url }),
    appFiles: createNodeAppFiles(directory),
  };
});

afterEach(async () => {
  await server.close();
  await rm(directory, { recursive: true });
});

test('saves the bytes of an image', async () => {
  await downloadImage(adapters, '/image', IMAGE_PATH);

  expect([...(await adapters.appFiles.readBytes(IMAGE_PATH))]).toEqual(IMAGE_BYTES);
});

test.each([
  ['/page', /not an image/],
  ['/empty', /not an image/],
  ['/oversized', /the limit is/],
  ['/missing', /404/],
])('rejects the reply of %s and keeps the previous file', async (url, expectedMessage) => {
  await downloadImage(adapters, '/image', IMAGE_PATH);

  await expect(downloadImage(adapters, url, IMAGE_PATH)).rejects.toThrow(expectedMessage);
  expect([...(await adapters.appFiles.readBytes(IMAGE_PATH))]).toEqual(IMAGE_BYTES);
});
