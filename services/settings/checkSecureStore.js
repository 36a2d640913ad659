const PROBE_KEY = 'systemCheck';

/** Resolves to whether `secureStore` gives back a value that it has just stored. */
export const checkSecureStore = async (secureStore) => {
  const value = String(Date.now());
  try {
    await secureStore.setItem(PROBE_KEY, value);
    const storedValue = await secureStore.getItem(PROBE_KEY);
    await secureStore.removeItem(PROBE_KEY);
    return storedValue === value;
  } catch {
    return false;
  }
};
