import { decodeHTMLStrict } from 'entities';
import SrtParser from 'srt-parser-2';

import { decodeText } from './decodeText';

// No line of dialogue is longer, and the limit keeps every pattern below linear in the file size.
const MAXIMUM_LINE_LENGTH = 500;
// A second conversion to Windows line endings leaves CR CR LF.
const LINE_BREAK_PATTERN = /\r{0,2}\n|\r/;
const TIMESTAMP = String.raw`(?:(\d{1,2}):)?(\d{1,2}:\d{1,2})(?:[.,:](\d+))?`;
const CUE_HEADING_PATTERN = new RegExp(
  String.raw`^(?:\d+\n)?${TIMESTAMP}[ \t]*-{1,2} ?>[ \t]*${TIMESTAMP}.*$`,
  'gm',
);
const LINE_BREAK_MARKUP_PATTERN = /<br ?\/?>|\\N/g;
// HTML and WebVTT tags, WebVTT timestamps and SubStation overrides. "a < b" and "<3" are text.
const MARKUP_PATTERN = /<\/?[a-z][^<>\n]*>|<\d+:[\d:.]+>|\{\\[^{}\n]*\}|\{\/?[biu]\}/gi;

const trimLines = (lines) => lines.map((line) => line.trim().slice(0, MAXIMUM_LINE_LENGTH));

/** Drops WebVTT's header, comments, styles and cue identifiers, and numbers each cue. */
const extractVttCues = (text) =>
  text
    .split('\n\n')
    .filter((block) => block.includes('-->'))
    .map((block) => `0\n${block.slice(block.lastIndexOf('\n', block.indexOf('-->')) + 1)}`)
    .join('\n');

const formatTime = (hours = '0', minutesAndSeconds, fraction = '0') =>
  `${hours}:${minutesAndSeconds},${fraction}`;

/** The parser needs a number and two full timestamps above each cue, and no cue settings. */
const toStrictSrt = (text) =>
  (text.trimStart().startsWith('WEBVTT') ? extractVttCues(text) : text)
    .replace(/\n+/g, '\n')
    .replace(
      CUE_HEADING_PATTERN,
      (_heading, ...parts) =>
        `0\n${formatTime(...parts.slice(0, 3))} --> ${formatTime(...parts.slice(3, 6))}`,
    );

const removeMarkup = (text) => {
  const plainText = text.replace(LINE_BREAK_MARKUP_PATTERN, '\n').replace(MARKUP_PATTERN, '');
  return trimLines(decodeHTMLStrict(plainText).split('\n')).filter(Boolean).join('\n');
};

/** Returns the cues of a SubRip or WebVTT file as `[{ startMs, endMs, text }]`, by start time. */
export const parseSubtitles = (bytes) => {
  // An interrupted download leaves NUL padding.
  const lines = decodeText(bytes).replaceAll('\0', '').split(LINE_BREAK_PATTERN);
  const text = trimLines(lines).join('\n');
  return new SrtParser()
    .fromSrt(toStrictSrt(text))
    .map((cue) => ({
      startMs: Math.round(cue.startSeconds * 1000),
      endMs: Math.round(cue.endSeconds * 1000),
      text: removeMarkup(cue.text),
    }))
    .filter((cue) => cue.text !== '' && cue.endMs > cue.startMs)
    .sort((first, second) => first.startMs - second.startMs);
};
