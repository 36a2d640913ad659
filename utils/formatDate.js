import { format } from 'date-fns/format';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import i18next from 'i18next';

const DATE_LOCALES = { de, en: enGB, es, fr };

const getOptions = () => ({ locale: DATE_LOCALES[i18next.resolvedLanguage] });

/** Formats a time of day as "20:41". */
export const formatTimeOfDay = (date) => format(date, 'p', getOptions());

/** Formats as "10 Jan 2027, 20:41". */
export const formatDateTime = (date) => format(date, 'PPp', getOptions());

/** Formats as "5 minutes ago". */
export const formatTimeAgo = (date) =>
  formatDistanceToNow(date, { ...getOptions(), addSuffix: true });
