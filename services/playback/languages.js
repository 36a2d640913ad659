// Hermes has no Intl.DisplayNames. Each language is shown by its own name, which needs no
// translation. The other words are those that file names and containers use for it.
const LANGUAGES = [
  ['ar', 'العربية', 'ara arabic'],
  ['bg', 'Български', 'bul bulgarian'],
  ['ca', 'Català', 'cat catalan'],
  ['cs', 'Čeština', 'ces cze czech'],
  ['cy', 'Cymraeg', 'cym wel welsh'],
  ['da', 'Dansk', 'dan danish'],
  ['de', 'Deutsch', 'deu ger german'],
  ['el', 'Ελληνικά', 'ell gre greek'],
  ['en', 'English', 'eng'],
  ['es', 'Español', 'spa esp spanish espanol'],
  ['et', 'Eesti', 'est estonian'],
  ['fa', 'فارسی', 'fas per persian farsi'],
  ['fi', 'Suomi', 'fin finnish'],
  ['fr', 'Français', 'fra fre french francais'],
  ['he', 'עברית', 'heb iw hebrew'],
  ['hi', 'हिन्दी', 'hin hindi'],
  ['hr', 'Hrvatski', 'hrv croatian'],
  ['hu', 'Magyar', 'hun hungarian'],
  ['id', 'Bahasa Indonesia', 'ind indonesian'],
  ['is', 'Íslenska', 'isl ice icelandic'],
  ['it', 'Italiano', 'ita italian'],
  ['ja', '日本語', 'jpn japanese'],
  ['ko', '한국어', 'kor korean'],
  ['lt', 'Lietuvių', 'lit lithuanian'],
  ['lv', 'Latviešu', 'lav latvian'],
  ['ms', 'Bahasa Melayu', 'msa may malay'],
  ['nl', 'Nederlands', 'nld dut dutch'],
  ['no', 'Norsk', 'nor nob nb norwegian'],
  ['pl', 'Polski', 'pol polish'],
  ['pt', 'Português', 'por pob portuguese brazilian'],
  ['ro', 'Română', 'ron rum romanian'],
  ['ru', 'Русский', 'rus russian'],
  ['sk', 'Slovenčina', 'slk slo slovak'],
  ['sl', 'Slovenščina', 'slv slovenian'],
  ['sr', 'Српски', 'srp serbian'],
  ['sv', 'Svenska', 'swe swedish'],
  ['ta', 'தமிழ்', 'tam tamil'],
  ['th', 'ไทย', 'tha thai'],
  ['tr', 'Türkçe', 'tur turkish'],
  ['uk', 'Українська', 'ukr ukrainian'],
  ['vi', 'Tiếng Việt', 'vie vietnamese'],
  ['zh', '中文', 'zho chi chs cht chinese'],
];

const LANGUAGES_BY_WORD = new Map(
  LANGUAGES.flatMap(([code, name, aliases]) =>
    [code, name.toLowerCase(), ...aliases.split(' ')].map((word) => [word, { code, name }]),
  ),
);

/** Returns `{ code, name }` for a code or name such as "fre", "French" or "pt-BR", or null. */
export const findLanguage = (word) =>
  LANGUAGES_BY_WORD.get(word.toLowerCase().split('-')[0]) ?? null;
