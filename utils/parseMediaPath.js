const cleanTitle = (text) => text.replace(/[._]/g, ' ').replace(/^[\s-]+|[\s([-]+$/g, '');

/** Returns what `relativePath` says about a video. An absent value is null. */
export const parseMediaPath = (relativePath, currentYear) => {
  const stem = relativePath
    .split('/')
    .pop()
    .replace(/\.\w+$/, '');
  const marker = /s(\d+)e(\d+)(?:-?e?(\d\d)\b)?/i.exec(stem);
  const head = marker ? stem.slice(0, marker.index) : stem;
  const year = [...head.matchAll(/\b(19|20)\d\d\b/g)]
    .filter((match) => match.index > 0 && Number(match[0]) <= currentYear)
    .pop();
  return {
    kind: marker ? 'episode' : 'film',
    title: cleanTitle(head.slice(0, year?.index)) || stem,
    year: year ? Number(year[0]) : null,
    season: marker ? Number(marker[1]) : null,
    episode: marker ? Number(marker[2]) : null,
    lastEpisode: marker?.[3] ? Number(marker[3]) : null,
    episodeTitle: null,
    part: null,
  };
};
