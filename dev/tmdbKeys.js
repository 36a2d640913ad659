/** The two credentials that the TMDB stand-in accepts. TMDB itself rejects both. */
export const TEST_TMDB_API_KEY = '0123456789abcdef0123456789abcdef';
export const TEST_TMDB_ACCESS_TOKEN = 'eyJhbGciOiJub25lIn0.eyJzdWIiOiJzbnVnLXRlc3QifQ.stand-in';
