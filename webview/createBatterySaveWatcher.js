import { Buffer } from 'buffer';

// A save must be on disk within 10 s. The other half is for the transfer and the app's write.
const BATTERY_CHECK_INTERVAL_MS = 5000;

/**
 * Calls `reportChange(bytes)` whenever `readBatterySave()` differs from its previous value.
 * `flushChanges()` checks at once, and resolves when every change so far is reported, in order.
 */
export const createBatterySaveWatcher = ({ initialBytes, readBatterySave, reportChange }) => {
  let previousBytes = initialBytes;
  let lastReport = Promise.resolve();

  const flushChanges = () => {
    const bytes = readBatterySave();
    if (bytes && !(previousBytes && Buffer.compare(bytes, previousBytes) === 0)) {
      previousBytes = bytes;
      lastReport = lastReport.then(() => reportChange(bytes));
    }
    return lastReport;
  };

  setInterval(flushChanges, BATTERY_CHECK_INTERVAL_MS);
  return { flushChanges };
};
