import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import { useToast } from './useToast';

/** Returns `[value, setValue]` for the setting `name`. */
export const useSetting = (name) => {
  const { settingsStore } = useServices();
  const { showError } = useToast();
  const value = useStore(settingsStore, (settings) => settings[name]);
  // With the persist middleware, setState returns the promise of the write.
  const setValue = (newValue) => settingsStore.setState({ [name]: newValue }).catch(showError);
  return [value, setValue];
};
