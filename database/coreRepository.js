/** The tables that reads of cores and the BIOS depend on. */
export const CORE_TABLES = ['cores', 'bios_files'];

const CORE_COLUMNS = 'name, version, sha256, script_path AS scriptPath, wasm_path AS wasmPath';

const write = (database, sql, parameters) => database.writeStatement(CORE_TABLES, sql, parameters);

export const getCore = (database, system) =>
  database.getFirst(`SELECT ${CORE_COLUMNS} FROM cores WHERE system = ?`, [system]);

/** Returns `{ [system]: core }` for the systems that have a core. */
export const getCoresBySystem = async (database) => {
  const rows = await database.getAll(`SELECT system, ${CORE_COLUMNS} FROM cores`);
  return Object.fromEntries(rows.map(({ system, ...core }) => [system, core]));
};

export const saveCore = (database, { system, name, version, sha256, scriptPath, wasmPath }) =>
  write(
    database,
    `INSERT OR REPLACE INTO cores (system, name, version, sha256, script_path, wasm_path)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [system, name, version, sha256, scriptPath, wasmPath],
  );

export const deleteCore = (database, system) =>
  write(database, 'DELETE FROM cores WHERE system = ?', [system]);

/** Returns the PS1 BIOS, or null. No other system takes one. */
export const getBios = (database) =>
  database.getFirst("SELECT name, path FROM bios_files WHERE system = 'ps1'");

export const saveBios = (database, { name, path }) =>
  write(database, "INSERT OR REPLACE INTO bios_files (system, name, path) VALUES ('ps1', ?, ?)", [
    name,
    path,
  ]);

export const deleteBios = (database) =>
  write(database, "DELETE FROM bios_files WHERE system = 'ps1'", []);
