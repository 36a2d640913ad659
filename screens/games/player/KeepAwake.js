import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted. */
const KeepAwake = () => {
  // Releasing the lock rejects once the activity has gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};

export default KeepAwake;
