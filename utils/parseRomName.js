const TAG_PATTERN = /[([]([^()[\]]*)[)\]]/g;
const DISC_PATTERN = /(?:^|[\s([.-])(?:dis[ck]|cd) ?(\d{1,2}|[a-f]\b)(?: ?of ?\d+)?\b[)\]]?/i;
// No-Intro moves the article behind the main title: "Legend of X, The - Subtitle".
const TRAILING_ARTICLE_PATTERN = /^([^,]+), (The|An?|L[ae]s?|El|Los|Il|Der|Die|Das)(?= - |$)/i;
// GoodTools' mark of a verified dump, and a PS1 serial number, which differs between discs.
const IGNORED_TAG_PATTERN = /^(!|S[CL][A-Z]{2}[- ]?[\d.]+)$/i;
const SEPARATORS = ' -';

const listTags = (text) =>
  [...text.matchAll(TAG_PATTERN)]
    .map(([, tag]) => tag.trim())
    .filter((tag) => tag !== '' && !IGNORED_TAG_PATTERN.test(tag));

const trimSeparators = (text) => {
  let end = text.length;
  while (end > 0 && SEPARATORS.includes(text[end - 1])) {
    end -= 1;
  }
  return text.slice(0, end).trim();
};

const parseDiscNumber = (text) => Number(text) || text.toLowerCase().charCodeAt(0) - 96;

/**
 * Splits a ROM's name, without its extension, into `{ title, tags, discNumber, discTags }`.
 * `discTags` are the tags after the disc number, such as "Leon", which `tags` includes too.
 */
export const parseRomName = (baseName) => {
  const name = baseName.replace(/_/g, ' ');
  const disc = DISC_PATTERN.exec(name);
  const beforeDisc = disc ? name.slice(0, disc.index) : name;
  const discTags = disc ? listTags(name.slice(disc.index + disc[0].length)) : [];
  const words = beforeDisc.replace(TAG_PATTERN, ' ').replace(/\s+/g, ' ');

  return {
    title: trimSeparators(words).replace(TRAILING_ARTICLE_PATTERN, '$2 $1'),
    tags: [...listTags(beforeDisc), ...discTags],
    discNumber: disc ? Math.max(parseDiscNumber(disc[1]), 0) : null,
    discTags,
  };
};
