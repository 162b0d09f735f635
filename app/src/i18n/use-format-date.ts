import { formatDate, type DateStyle } from '@telecom/contract/dates';

import { useLanguage } from './language';

export function useFormatDate() {
  const language = useLanguage();
  return (dayOrInstant: string | number, style: DateStyle) =>
    formatDate(language, dayOrInstant, style);
}
