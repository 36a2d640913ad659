import {
  listControllerBindings,
  saveControllerBindings,
} from '../../database/controllerRepository';
import { openTestDatabase } from '../support/openTestDatabase';

/** Saves each list of device ids by port in turn, and returns the stored `[port, deviceId]` pairs. */
const saveInTurn = async (...deviceIdLists) => {
  const database = await openTestDatabase();
  for (const deviceIds of deviceIdLists) {
    const ports = deviceIds.map((id, index) => ({ port: index + 1, deviceId: id, deviceName: id }));
    await saveControllerBindings(database, ports);
  }
  const bindings = await listControllerBindings(database);
  await database.close();
  return bindings.map(({ port, deviceId }) => [port, deviceId]);
};

test('an absent gamepad keeps its port', async () => {
  expect(await saveInTurn([null, 'Green'], ['Red', null])).toEqual([
    [1, 'Red'],
    [2, 'Green'],
  ]);
});

test('a gamepad that moved gives up its old port', async () => {
  expect(await saveInTurn([null, 'Green'], ['Green', null])).toEqual([[1, 'Green']]);
});

test('identical gamepads keep a port each', async () => {
  expect(await saveInTurn(['Red', 'Red'])).toHaveLength(2);
});
