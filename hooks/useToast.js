import { useServices } from '../context/ServicesContext';

/** Returns the stable functions `showToast(text)` and `showError(error)`. */
export const useToast = () => {
  const { showToast, showError } = useServices().toastStore.getState();
  return { showToast, showError };
};
