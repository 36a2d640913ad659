// Android's WebView reads file:// URIs with XMLHttpRequest only, never with fetch.

const openRequest = (uri, { range, isAsync = true }) => {
  const request = new XMLHttpRequest();
  request.open('GET', uri, isAsync);
  if (range) {
    request.setRequestHeader('Range', `bytes=${range.offset}-${range.offset + range.length - 1}`);
  }
  return request;
};

const readUri = (uri, responseType, range) =>
  new Promise((resolve, reject) => {
    const request = openRequest(uri, { range });
    const rejectRead = () => reject(new Error(`Cannot read ${uri} (status ${request.status})`));
    request.responseType = responseType;
    // A file:// response has status 0.
    request.onload = () => (request.status < 400 ? resolve(request.response) : rejectRead());
    request.onerror = rejectRead;
    request.send();
  });

/** Reads a whole file, or its `range` of `{ offset, length }`. */
export const readBytes = async (uri, range) =>
  new Uint8Array(await readUri(uri, 'arraybuffer', range));

/** Reads a file as UTF-8, or as UTF-16 if it has that byte order mark. */
export const readText = (uri) => readUri(uri, 'text');

/** Reads a range and blocks until it arrives, because a core's file reads cannot wait. */
export const readBytesSync = (uri, range) => {
  const request = openRequest(uri, { range, isAsync: false });
  // A synchronous request returns only text. This charset puts each byte in a character's low byte.
  request.overrideMimeType('text/plain; charset=x-user-defined');
  request.send();
  const text = request.responseText;
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
  return bytes;
};
