/**
 * Every host that Snug requests, by provider; a playing station's stream is the only other
 * connection. `*.` stands for any one subdomain. The privacy page shows this list.
 */
export const PROVIDER_HOSTS = {
  tmdb: ['api.themoviedb.org', 'image.tmdb.org'],
  mealDb: ['www.themealdb.com'],
  radioBrowser: ['*.api.radio-browser.info'],
};
