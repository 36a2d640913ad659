/**
 * Returns the present videos and subtitle files in `directory`, and those in its subdirectories
 * whose name starts with "sub". Each `subdirectory` is '' or ends in a slash.
 */
export const listSubtitleCandidates = (database, sourceId, directory) =>
  database.getAll(
    `WITH video(directory) AS (VALUES (?))
     SELECT substr(file.directory, length(video.directory) + 1) AS subdirectory, name, location, role
     FROM video CROSS JOIN source_files AS file
     WHERE source_id = ? AND is_present
       -- The range holds subdirectories from "SUB" to "sub", and uses the index.
       AND file.directory >= video.directory AND file.directory < video.directory || 'suc'
       AND (subdirectory = '' OR subdirectory LIKE 'sub%')
       AND (role = 'primary' OR name LIKE '%.srt' OR name LIKE '%.vtt')
     ORDER BY subdirectory, name`,
    [directory, sourceId],
  );
