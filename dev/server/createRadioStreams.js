import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import express from 'express';

const MUSIC_DIRECTORY = path.join(__dirname, '../../assets/music');
// As a real server does, it fills the player's buffer at once, then keeps just ahead of playback.
const BURST_SIZE_BYTES = 256 * 1024;
const BYTES_PER_SECOND = 16_000;
const DROP_DELAY_MS = 8000;
const FILE_HEADER_SIZE_BYTES = 32 * 1024;
const FRAME_SYNC_BYTES = Buffer.from([0xff, 0xfb]);

/** Leaves out the file's header, which states a length that a live stream does not have. */
const readFrames = async (trackId) => {
  const bytes = await readFile(path.join(MUSIC_DIRECTORY, `${path.basename(trackId)}.mp3`));
  return bytes.subarray(bytes.indexOf(FRAME_SYNC_BYTES, FILE_HEADER_SIZE_BYTES));
};

/** Streams for the radio fake: live/<track>, silent and dropping. Any other path answers 404. */
export const createRadioStreams = () => {
  const openResponses = new Set();

  const streamTrack = async (trackId, response) => {
    const bytes = await readFrames(trackId);
    if (response.closed) {
      return;
    }
    let offset = 0;
    const writeBytes = (length) => {
      response.write(bytes.subarray(offset, offset + length));
      offset = offset + length < bytes.length ? offset + length : 0;
    };

    response.type('audio/mpeg').set('Cache-Control', 'no-store');
    writeBytes(BURST_SIZE_BYTES);
    const interval = setInterval(() => writeBytes(BYTES_PER_SECOND), 1000);
    openResponses.add(response);
    response.on('close', () => {
      clearInterval(interval);
      openResponses.delete(response);
    });
  };

  const router = express
    .Router()
    .get('/live/:trackId', ({ params }, response) => streamTrack(params.trackId, response))
    .get('/silent', (_request, response) => response.type('audio/mpeg').flushHeaders())
    .get('/dropping', (_request, response) => {
      const timeout = setTimeout(() => response.destroy(), DROP_DELAY_MS);
      response.on('close', () => clearTimeout(timeout));
      return streamTrack('kettle-on', response);
    });

  return { router, dropStreams: () => openResponses.forEach((response) => response.destroy()) };
};
