export const CONTROLLER_TABLES = ['controller_bindings', 'button_mappings'];

/** Returns `{ port, deviceId, deviceName }` for each port that the user has assigned. */
export const listControllerBindings = (database) =>
  database.getAll(
    'SELECT port, device_id AS deviceId, device_name AS deviceName FROM controller_bindings',
    [],
  );

/** Stores the game page's `ports`. A gamepad that is absent keeps its port while that is free. */
export const saveControllerBindings = (database, ports) =>
  database.write(CONTROLLER_TABLES, async (transaction) => {
    const bindings = ports.filter(({ deviceId }) => deviceId !== null);
    // Identical gamepads share an id, so every deletion precedes the insertions.
    for (const { port, deviceId } of bindings) {
      await transaction.run('DELETE FROM controller_bindings WHERE port = ? OR device_id = ?', [
        port,
        deviceId,
      ]);
    }
    for (const { port, deviceId, deviceName } of bindings) {
      await transaction.run(
        'INSERT INTO controller_bindings (port, device_id, device_name) VALUES (?, ?, ?)',
        [port, deviceId, deviceName],
      );
    }
  });

/** Returns the game page's `buttonMappings` option. */
export const getButtonMappings = async (database) => {
  const rows = await database.getAll('SELECT device_id, mapping FROM button_mappings', []);
  return Object.fromEntries(rows.map((row) => [row.device_id, JSON.parse(row.mapping)]));
};

export const getControllerSettings = async (database) => ({
  bindings: await listControllerBindings(database),
  mappings: await getButtonMappings(database),
});

/** An empty `mapping` restores the standard layout. */
export const saveButtonMapping = (database, deviceId, mapping) =>
  database.writeStatement(
    CONTROLLER_TABLES,
    'INSERT OR REPLACE INTO button_mappings (device_id, mapping) VALUES (?, ?)',
    [deviceId, JSON.stringify(mapping)],
  );
