/** Returns the major version of Chromium, or null if the user agent does not give it. */
export const getWebViewVersion = () => {
  const match = /Chrome\/(\d+)/.exec(navigator.userAgent);
  return match ? Number(match[1]) : null;
};
