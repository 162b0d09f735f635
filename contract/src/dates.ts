import { TIME_ZONE } from './calendar.ts';
import type { Language } from './language.ts';

const styles = {
  /** 5 gennaio */
  day: { day: 'numeric', month: 'long' },
  /** 5 gen */
  shortDay: { day: 'numeric', month: 'short' },
  /** martedì 5 gennaio */
  fullDay: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 5 gen 2027 */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** gennaio 2027 */
  month: { month: 'long', year: 'numeric' },
  /** gen */
  shortMonth: { month: 'short' },
  /** 5 gen, 11:42 */
  moment: { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' },
  /** 5 gen 2027, 11:42 */
  fullMoment: {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof styles;

const locales = { it: 'it-IT', en: 'en-GB' };
const formats: Record<string, Intl.DateTimeFormat> = {};

/** Puts a day, or an instant as seen from Rome, into words. */
export function formatDate(
  language: Language,
  dayOrInstant: string | number,
  style: DateStyle,
): string {
  const format = (formats[`${language} ${style}`] ??= new Intl.DateTimeFormat(locales[language], {
    ...styles[style],
    timeZone: TIME_ZONE,
  }));
  // A day parses as midnight UTC, which is that same day in Rome.
  return format.format(new Date(dayOrInstant));
}
