import i18next from 'i18next';

// Decimal units, as in Android's own storage settings.
const UNITS = [
  { key: 'sizes.gigabytes', unitBytes: 1e9 },
  { key: 'sizes.megabytes', unitBytes: 1e6 },
  { key: 'sizes.kilobytes', unitBytes: 1e3 },
];

/** Formats as "340 kB", "2.5 MB" or "12 GB". Only an empty size is zero. */
export const formatSize = (sizeBytes) => {
  // Rounding first keeps 999,999 bytes from reading "1,000 kB".
  const roundedBytes = Number(sizeBytes.toPrecision(3));
  const { key, unitBytes } = UNITS.find((unit) => roundedBytes >= unit.unitBytes) ?? UNITS.at(-1);
  const amount = sizeBytes === 0 ? 0 : Math.max(0.1, roundedBytes / unitBytes);
  const maximumFractionDigits = amount < 10 ? 1 : 0;
  return i18next.t(key, {
    amount: amount.toLocaleString(i18next.resolvedLanguage, { maximumFractionDigits }),
  });
};
