// Above this, as in a directory of downloads, only the files named after the video are listed.
const MAXIMUM_LISTED_VIDEO_COUNT = 100;

// LIKE ignores the case of ASCII letters only, so any other character becomes a wildcard.
const buildStemPattern = (name) =>
  `${name.slice(0, name.lastIndexOf('.')).replace(/[^ -~]|%/gu, '_')}%`;

/**
 * Returns the present videos and subtitle files beside the video `name` in `directory`, and those
 * in subdirectories whose name starts with "sub". Each `subdirectory` is '' or ends in a slash.
 */
export const listSubtitleCandidates = (database, { sourceId, directory, name }) =>
  database.getAll(
    `WITH video(source_id, directory, stem_pattern) AS (VALUES (?, ?, ?))
     SELECT substr(file.directory, length(video.directory) + 1) AS subdirectory, name, location, role
     FROM video CROSS JOIN source_files AS file
     WHERE file.source_id = video.source_id AND is_present
       -- The range holds subdirectories from "SUB" to "sub", and uses the index.
       AND file.directory >= video.directory AND file.directory < video.directory || 'suc'
       AND (subdirectory = '' OR subdirectory LIKE 'sub%')
       AND (role = 'primary' OR name LIKE '%.srt' OR name LIKE '%.vtt')
       AND (name LIKE stem_pattern OR subdirectory LIKE '%/' || stem_pattern OR NOT EXISTS (
         SELECT 1 FROM source_files
         WHERE source_id = ? AND directory = ? AND is_present AND role = 'primary'
         LIMIT 1 OFFSET ${MAXIMUM_LISTED_VIDEO_COUNT}
       ))
     ORDER BY subdirectory, name`,
    [sourceId, directory, buildStemPattern(name), sourceId, directory],
  );
