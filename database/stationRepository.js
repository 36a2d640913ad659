export const STATION_TABLES = ['favourite_stations'];

/** In the order in which they were added, so that a favourite keeps its position in a row. */
export const listFavouriteStations = async (database) => {
  const rows = await database.getAll(
    `SELECT uuid, name, stream_url AS streamUrl, is_hls AS isHls, tags, codec, bitrate, country
     FROM favourite_stations ORDER BY added_at, rowid`,
  );
  return rows.map((row) => ({ ...row, isHls: Boolean(row.isHls), tags: JSON.parse(row.tags) }));
};

export const isFavouriteStation = async (database, uuid) =>
  Boolean(await database.getFirst('SELECT 1 FROM favourite_stations WHERE uuid = ?', [uuid]));

export const addFavouriteStation = (database, station) =>
  database.writeStatement(
    STATION_TABLES,
    `INSERT INTO favourite_stations
         (uuid, name, stream_url, is_hls, tags, codec, bitrate, country, added_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [
      station.uuid,
      station.name,
      station.streamUrl,
      Number(station.isHls),
      JSON.stringify(station.tags),
      station.codec,
      station.bitrate,
      station.country,
      Date.now(),
    ],
  );

export const removeFavouriteStation = (database, uuid) =>
  database.writeStatement(STATION_TABLES, 'DELETE FROM favourite_stations WHERE uuid = ?', [uuid]);

export const updateFavouriteStream = (database, { uuid, streamUrl, isHls, codec, bitrate }) =>
  database.writeStatement(
    STATION_TABLES,
    `UPDATE favourite_stations SET stream_url = ?, is_hls = ?, codec = ?, bitrate = ?
       WHERE uuid = ?`,
    [streamUrl, Number(isHls), codec, bitrate, uuid],
  );
