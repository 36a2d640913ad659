import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import ToastOutlet from './ToastOutlet';

const NOTICE_DURATION_MS = 3500;
const ERROR_DURATION_MS = 7000;

/** Announces each toast, shows it over the screens, and hides it after a while. */
const Toast = () => {
  const { toast, hideToast } = useStore(useServices().toastStore);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timeout = setTimeout(hideToast, toast.isError ? ERROR_DURATION_MS : NOTICE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  return <ToastOutlet />;
};

export default Toast;
