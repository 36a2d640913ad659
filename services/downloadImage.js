const TIMEOUT_MS = 15_000;
// Providers' images are under 1 MB, and the reply is held in memory until it is written.
export const MAXIMUM_IMAGE_SIZE_BYTES = 5_000_000;

/**
 * Saves the image at `url` as the app file `path`. A failure rejects and keeps any previous file.
 * The optional `signal` cancels the request.
 */
export const downloadImage = async ({ http, appFiles }, url, path, { signal } = {}) => {
  const response = await http.get(url, {
    responseType: 'arraybuffer',
    timeout: TIMEOUT_MS,
    signal,
  });
  const contentType = response.headers['content-type'] ?? '';
  const bytes = new Uint8Array(response.data);
  // A captive portal answers any request with status 200 and its own page.
  if (!contentType.startsWith('image/') || bytes.length === 0) {
    throw new Error(`${url} is not an image: ${bytes.length} bytes of type "${contentType}"`);
  }
  if (bytes.length > MAXIMUM_IMAGE_SIZE_BYTES) {
    throw new Error(`${url} has ${bytes.length} bytes; the limit is ${MAXIMUM_IMAGE_SIZE_BYTES}`);
  }
  await appFiles.writeBytes(path, bytes);
};
