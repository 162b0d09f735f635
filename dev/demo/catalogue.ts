import type { SimType } from '@telecom/contract/features/lines/rules';
import { MB_PER_GB } from '@telecom/contract/quantity';
import type { Tables } from '@telecom/server/db/tables';

export type Offer = Tables['offers'];
export type Option = Tables['options'];

const UNLIMITED = null;
const gb = (amount: number | null) => (amount === null ? UNLIMITED : amount * MB_PER_GB);

type Includes = [
  dataGb: number | null,
  abroadGb: number,
  minutes: number | null,
  sms: number | null,
];

function allowances([dataGb, abroadGb, minutes, sms]: Includes) {
  return { dataMb: gb(dataGb), roamingDataMb: gb(abroadGb), minutes, sms };
}

function offer(id: string, name: string, fee: number, includes: Includes, sims: SimType[]): Offer {
  return { id, name, monthlyFeeCents: fee, ...allowances(includes), eligibleSimTypes: sims };
}

export const offers = {
  ricarica5: offer('O-101', 'Ricarica Start 5', 599, [5, 3, 300, 50], ['prepaidBusiness']),
  ricarica20: offer('O-102', 'Ricarica Pro 20', 1099, [20, 8, 1000, 200], ['prepaidBusiness']),
  ricarica80: offer(
    'O-103',
    'Ricarica Max 80',
    1599,
    [80, 14, UNLIMITED, 500],
    ['prepaidBusiness'],
  ),
  azienda10: offer('O-111', 'Azienda Smart 10', 900, [10, 6, 1000, 100], ['standard']),
  azienda40: offer('O-112', 'Azienda Plus 40', 1600, [40, 15, UNLIMITED, 300], ['standard']),
  aziendaTop: offer(
    'O-113',
    'Azienda Top',
    2900,
    [UNLIMITED, 30, UNLIMITED, UNLIMITED],
    ['standard'],
  ),
  dati30: offer('O-114', 'Solo Dati 30', 800, [30, 8, 0, 0], ['standard']),
  fibra: offer('O-121', 'Fibra Sede 1 Giga', 3900, [UNLIMITED, 0, UNLIMITED, 0], []),
};

export const options = {
  extraData: {
    id: 'P-101',
    name: 'Extra 10 GB',
    description: '10 GB in più ogni mese in Italia.',
    feeCents: 500,
    ...allowances([10, 0, 0, 0]),
  },
  travel: {
    id: 'P-102',
    name: 'Viaggi Europa',
    description: '5 GB in più ogni mese, validi anche nella zona UE.',
    feeCents: 700,
    ...allowances([5, 5, 0, 0]),
  },
  extraMinutes: {
    id: 'P-103',
    name: 'Extra 500 minuti',
    description: '500 minuti in più ogni mese verso fissi e mobili nazionali.',
    feeCents: 300,
    ...allowances([0, 0, 500, 0]),
  },
  safeBrowsing: {
    id: 'P-104',
    name: 'Navigazione protetta',
    description: 'Blocca i siti di phishing e malware sulla rete mobile.',
    feeCents: 150,
    ...allowances([0, 0, 0, 0]),
  },
} satisfies Record<string, Option>;
