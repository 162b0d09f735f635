import { formatDate } from '@telecom/contract/dates';
import type { Saving } from '@telecom/contract/features/savings/schemas';
import type { Language } from '@telecom/contract/language';
import { formatEuros } from '@telecom/contract/money';
import { formatPhone } from '@telecom/contract/phone';
import { formatCount, formatData } from '@telecom/contract/quantity';

const wording = {
  it: {
    close: (line: string) => `Vorrei cessare la linea ${line}, che non viene usata.`,
    move: (line: string, offer: string) => `Vorrei passare la linea ${line} a ${offer}.`,
    remove: (line: string, option: string) => `Vorrei togliere ${option} dalla linea ${line}.`,
    saving: (amount: string) => `Risparmio: ${amount} all’anno.`,
    abroad: 'all’estero',
    noUsage: 'nessun consumo registrato',
  },
  en: {
    close: (line: string) => `I would like to close line ${line}, which is not used.`,
    move: (line: string, offer: string) => `I would like to move line ${line} to ${offer}.`,
    remove: (line: string, option: string) => `I would like to remove ${option} from line ${line}.`,
    saving: (amount: string) => `Saving: ${amount} a year.`,
    abroad: 'abroad',
    noUsage: 'no usage recorded',
  },
};

/** The manager's message to an agent, with the finding's evidence. */
export function writeRequest(saving: Omit<Saving, 'askedAt'>, language: Language): string {
  const { number, offer, option, cheaperOffer, yearlyCents, cycles } = saving;
  const words = wording[language];
  const line = `${formatPhone(number)} (${offer.name})`;
  const wish =
    (option && words.remove(line, option.name)) ??
    (cheaperOffer && words.move(line, cheaperOffer.name)) ??
    words.close(line);

  const evidence = cycles.map(({ startsOn, endsOn, usage }) => {
    const period = [startsOn, endsOn].map((day) => formatDate(language, day, 'shortDay')).join('–');
    if (!usage) return `${period}: ${words.noUsage}`;
    const { dataMb, roamingDataMb, minutes, sms } = usage;
    const abroad = roamingDataMb > 0 ? ` (${formatData(roamingDataMb)} ${words.abroad})` : '';
    return `${period}: ${formatData(dataMb)}${abroad}, ${formatCount(minutes)} min, ${formatCount(sms)} SMS`;
  });
  return [wish, words.saving(formatEuros(yearlyCents)), '', ...evidence].join('\n');
}
