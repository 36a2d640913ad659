import { listReachableTrackIds } from '../../../database/trackRepository';
import { loadTracks } from '../../../services/music/loadTracks';
import { setUpAudio } from '../../support/setUpAudio';

const context = setUpAudio();

let trackIds;

beforeEach(async () => {
  const { drive } = context.device;
  const { sources, database, music } = context.services;
  await drive.writeFiles({ 'Shoreline/01 Driftwood.mp3': 4096, 'Shoreline/02 Ebb.mp3': 4096 });
  const source = await sources.addSource({ kind: 'music', location: drive.location, label: 'USB' });
  await sources.scanSource(source.id);
  await music.waitForTags();
  trackIds = await listReachableTrackIds(database);
});

test('a length that the tags lack is saved from the player', async () => {
  await context.audio.playTracks(trackIds);
  await context.restart();
  const [track] = await loadTracks(context.services.database, trackIds);
  expect(track.durationSec).toBe(180);
});

test('a queue on a missing drive stops where it was, and names the drive', async () => {
  await context.device.drive.unmount();
  await context.services.sources.refreshReachability();
  await context.audio.playTracks(trackIds);
  expect(context.getState()).toMatchObject({ status: 'paused', track: { id: trackIds[0] } });
  expect(context.getToastText()).toBe('Connect the drive that holds “USB” to play this.');
});

test('a deleted track leaves the queue, and the other tracks of its drive stay', async () => {
  const { sources } = context.services;
  const [{ sourceId }] = await loadTracks(context.services.database, trackIds);
  await context.device.drive.removeFile('Shoreline/01 Driftwood.mp3');
  await sources.scanSource(sourceId);

  await context.audio.playTracks(trackIds);

  expect(context.getState()).toMatchObject({ queue: { order: [1] }, track: { title: 'Ebb' } });
});
