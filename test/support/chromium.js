const which = require('which');

/** Returns Playwright launch options for the Chromium in SNUG_CHROMIUM, or else on PATH. */
const getChromiumLaunchOptions = () => ({
  executablePath: process.env.SNUG_CHROMIUM ?? which.sync('chromium'),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--autoplay-policy=no-user-gesture-required',
  ],
});

module.exports = { getChromiumLaunchOptions };
