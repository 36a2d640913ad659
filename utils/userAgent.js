import { version } from '../package.json';

/** Radio Browser asks each client to name itself, and some stations refuse a library's default. */
export const USER_AGENT = `Snug/${version}`;
