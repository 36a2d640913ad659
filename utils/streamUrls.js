const WEB_URL_PATTERN = /^https?:\/\/[^\s/]/i;
const HLS_PATH_PATTERN = /\.m3u8\/?$/i;
const PLAYLIST_PATH_PATTERN = /\.(pls|m3u|asx)$/i;

/** Anyone can add a station, and the player would also open a file: or content: address. */
export const isWebUrl = (url) => WEB_URL_PATTERN.test(url);

/** The player recognises HLS only by the extension, and reads no other kind of playlist. */
export const hasUnsupportedFormat = ({ streamUrl, isHls }) => {
  const [path] = streamUrl.split(/[?#]/, 1);
  return isHls ? !HLS_PATH_PATTERN.test(path) : PLAYLIST_PATH_PATTERN.test(path);
};
