import { createStore } from 'zustand';

import { getErrorText } from '../utils/getErrorText';

/** Holds the one toast that is showing. A new toast replaces it. */
export const createToastStore = () =>
  createStore((set) => ({
    toast: null,
    showToast: (text) => set({ toast: { text, isError: false } }),
    showError: (error) => set({ toast: { text: getErrorText(error), isError: true } }),
    hideToast: () => set({ toast: null }),
  }));
