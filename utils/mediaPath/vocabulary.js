const createWordSet = (words) => new Set(words.trim().split(/\s+/));

/** Sources, codecs and scene flags that occur in no title, so the first one ends the title. */
export const TECHNICAL_TAGS = createWordSet(`
  bluray bdrip brrip bdremux bdmux bdripmux brripmux brmux bd bdr remux hddvd hdrip uhd uhdrip
  ultrahd fullhd fhd mhd hdlight microhd dvd dvdr dvdrip dvdscr dvdmux dvdivx screener telesync
  telecine hdcam hdts hdtc camrip tsrip vhsrip ldrip laserdisc vcd svcd ntsc secam
  hdtv hdtvrip hdtvmux ahdtv uhdtv pdtv sdtv tvrip dsr dsrip dvb dvbrip satrip dthrip ppvrip vodrip
  webrip webdl webdlrip webhd webcap webmux dlmux amzn dsnp hmax atvp pcok ituneshd amazonhd netflixhd
  xvid divx hevc avc hdr sdr dovi hfr hsbs aac dts dtshd truehd flac lpcm ddp
  vostfr vost subfrench truefrench swissgerman multisubs hardsub hardsubs esub esubs
  readnfo nfofix dirfix prooffix rerip yify rarbg
`);

/** Technical tags that a separator splits in two. */
export const TECHNICAL_TAG_PAIRS = new Map([
  ['blu', createWordSet('ray')],
  ['web', createWordSet('dl dlrip rip h264 x264 h265 x265 h')],
  ['h', createWordSet('264 265')],
  ['x', createWordSet('264 265')],
  ['hd', createWordSet('dvd rip tv cam ts')],
  ['br', createWordSet('rip')],
  ['vhs', createWordSet('rip')],
  ['dual', createWordSet('audio')],
  ['dolby', createWordSet('vision atmos digital')],
]);

/** Tags in any letter case when a technical tag follows them: "Title.German.720p". */
export const SCENE_TAGS = createWordSet(`
  french german spanish italian russian dutch flemish swedish danish norwegian finnish polish czech
  hungarian turkish portuguese japanese korean chinese hindi tamil telugu malayalam castellano latino
  eng ita fre ger esp rus jpn fr nl vf vff vfq vfi vf2 vof multi dl dub dubbed dublado sub subs
  subbed legendado fastsub proper repack internal limited retail docu doku stv ws hq hd nf vhs 3d
`);

/** Language codes that some releases put before the title. */
export const LANGUAGE_CODES = createWordSet('eng ita fre ger esp spa rus jpn');

/** Ordinary words, which are tags only in capitals: "Title.WEB", but "Charlotte's Web". */
export const CAPITALISED_TAGS = createWordSet(`
  web cam ts tc scr pal dc se om dv hr english spa complete real final festival convert custom dual
  hybrid hulu sbs
`);

/** Words that name an edition alone. */
export const EDITION_TAGS = createWordSet(`
  extended unrated uncut uncensored remastered theatrical criterion imax
`);

/** An edition is also a qualifier next to a noun: "Director's Cut", "Edition Collector". */
export const EDITION_NOUNS = createWordSet('edition édition cut version');
export const EDITION_QUALIFIERS = createWordSet(`
  director directors director's director’s collector collectors collector's collector’s special
  ultimate final deluxe limited anniversary definitive alternate alternative international longue
`);

export const ARTICLES = createWordSet('the a an le la les el los las il der die das');

/** Words after which "us" is the pronoun, not the country. */
export const PRONOUN_PREFIXES = createWordSet(`
  about after among and before between for in is like of see than to with without
`);
export const COUNTRY_CODES = createWordSet('us uk au nz');

export const SEASON_WORDS = createWordSet(`
  season series saison staffel temporada stagione seizoen sezon sezona sezonul säsong sæson sesong
  kausi évad сезон σεζόν الموسم موسم עונה 시즌 シーズン
`);
export const SPECIALS_DIRECTORY_NAMES = createWordSet(`
  specials special spéciaux especiales especiais speciali ova ovas спецвыпуски
`);

export const EPISODE_WORDS = createWordSet(`
  episode épisode episodio episódio folge capitulo capítulo capitulos capítulos aflevering odcinek
  avsnitt afsnit jakso bolum bölüm rész серия серія эпизод επεισόδιο الحلقة حلقة פרק
`);
export const EPISODE_ABBREVIATIONS = createWordSet('e ep eps cap afl odc');

export const DISC_WORDS = createWordSet('cd disc disk');
export const PART_WORDS = createWordSet('part pt');

/** Labels of the identifiers that Plex and Jellyfin put in names: "{tmdb-1999}". */
export const IDENTIFIER_LABELS = createWordSet('tmdb tmdbid tvdb tvdbid imdb imdbid anidb');

/** Cameras number their files after these prefixes: "IMG_2019". */
export const CAMERA_PREFIXES = createWordSet('img mvi vid mov dsc dscf dscn dji gopr pict sam');

/** Directories that hold many titles and name none, with spaces removed. */
export const LIBRARY_DIRECTORY_NAMES = createWordSet(`
  movies movie films film filme filmes peliculas películas фильмы tv tvshows tvseries shows series
  serie séries serien сериалы anime video videos media download downloads torrents complete
  completed temp tmp
`);
