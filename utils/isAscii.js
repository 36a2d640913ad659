const NON_ASCII_PATTERN = /[^ -~]/;

/** Hermes normalises text through a Java call, which is too slow for every name. ASCII needs none. */
export const isAscii = (text) => !NON_ASCII_PATTERN.test(text);
