export const DETAIL_SEPARATOR = ' · ';

/** Joins the non-empty `details` into a line such as "1996 · 1 h 52 min · Drama". */
export const joinDetails = (...details) => details.filter(Boolean).join(DETAIL_SEPARATOR);
