import { Buffer } from 'buffer';

// Leaves half of the promised 10 s for the transfer and the app's write.
export const BATTERY_CHECK_INTERVAL_MS = 5000;

/**
 * Calls `reportChange(bytes)` whenever `readBatterySave()` differs from its previous value.
 * `flush()` checks at once, and resolves when every change so far has been reported, in order.
 */
export const createBatterySaveWatcher = ({ initialBytes, readBatterySave, reportChange }) => {
  let previousBytes = initialBytes;
  let lastReport = Promise.resolve();

  const flush = () => {
    const bytes = readBatterySave();
    if (bytes && !(previousBytes && Buffer.compare(bytes, previousBytes) === 0)) {
      previousBytes = bytes;
      lastReport = lastReport.then(() => reportChange(bytes));
    }
    return lastReport;
  };

  setInterval(flush, BATTERY_CHECK_INTERVAL_MS);
  return { flush };
};
