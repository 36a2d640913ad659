import * as z from 'zod/mini';

import { PROVIDER_HOSTS } from '../../utils/providerHosts';
import { isWebUrl } from '../../utils/streamUrls';

// docs/backup.md describes this format. Every later release has to read it.

export const FORMAT_VERSION = 1;
export const HEADER_NAME = 'snug-backup.json';
export const RECORDS_NAME = 'records.json';

export const getFileEntryName = (sha256) => `files/${sha256}`;

export const LIMITS = {
  // Below the 32-bit offsets of a zip file, and the largest file on a FAT drive.
  archiveBytes: 2_000_000_000,
  // One entry is in memory at a time. An uncompressed N64 state is 17 MB.
  entryBytes: 64_000_000,
  // Every slot of a thousand games, with thumbnails.
  fileCount: 20_000,
};

const text = z.string();
const integer = z.int();
const flag = z.boolean();
const sha256 = z.string().check(z.regex(/^[0-9a-f]{64}$/));
const titleType = z.enum(['film', 'show']);

// A backup must not make Snug contact another host or open a local file.
const streamUrl = z.string().check(z.refine(isWebUrl));
const recipeImageUrl = z.string().check(z.startsWith(`https://${PROVIDER_HOSTS.mealDb[0]}/`));

const SAVE_SHAPE = { gameId: text, savedAt: integer, sha256 };

export const HEADER_SCHEMA = z.object({ version: integer, recordsSha256: z.optional(z.unknown()) });

export const CREATED_AT_SCHEMA = integer.check(z.gte(0), z.lte(Date.UTC(9999, 0)));

/** The records entry holds `createdAt`, and an array of each of these kinds of record. */
export const RECORD_SCHEMAS = {
  titles: z.object({
    id: text,
    type: titleType,
    title: text,
    sortTitle: text,
    year: z.nullable(integer),
    country: z.nullable(text),
    part: z.nullable(integer),
    addedAt: integer,
  }),
  positions: z.object({
    itemId: text,
    titleId: text,
    season: z.nullable(integer),
    episode: z.nullable(integer),
    lastEpisode: z.nullable(integer),
    part: integer,
    episodeTitle: z.nullable(text),
    addedAt: integer,
    positionSec: z.number(),
    durationSec: z.nullable(z.number()),
    isFinished: flag,
    isResumable: flag,
    isDismissed: flag,
    updatedAt: z.nullable(integer),
  }),
  watchlist: z.object({ titleId: text, addedAt: integer }),
  matches: z.object({
    titleId: text,
    matchId: z.nullable(z.string().check(z.regex(/^\d+$/))),
    matchType: z.nullable(titleType),
    status: z.enum(['matched', 'manual']),
  }),
  groceries: z.object({
    id: text,
    name: text,
    quantityText: text,
    sourceMealId: z.nullable(text),
    sourceName: z.nullable(text),
    isChecked: flag,
    createdAt: integer,
  }),
  fridge: text,
  recipes: z.object({
    mealId: text,
    name: text,
    category: text,
    area: text,
    thumbUrl: z.nullable(recipeImageUrl),
    baseServings: integer.check(z.positive()),
    servings: z.nullable(integer.check(z.positive())),
    ingredients: z.array(z.object({ name: text, measure: text })),
    instructions: text,
  }),
  stations: z.object({
    uuid: text,
    name: text,
    streamUrl,
    isHls: flag,
    tags: z.array(text),
    codec: z.nullable(text),
    bitrate: z.nullable(z.number()),
    country: z.nullable(text),
  }),
  gameSettings: z.object({
    gameId: text,
    scaling: z.enum(['sharp', 'smooth']),
    hasFourPlayerAdapter: flag,
    hasAnalogController: flag,
  }),
  batterySaves: z.object(SAVE_SHAPE),
  earlierSaves: z.object(SAVE_SHAPE),
  states: z.object({
    ...SAVE_SHAPE,
    slot: integer.check(z.gte(0), z.lte(8)),
    thumbSha256: z.nullable(sha256),
    coreName: text,
    coreVersion: text,
    isOlderThanBatterySave: flag,
  }),
};
