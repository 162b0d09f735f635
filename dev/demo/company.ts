import { addDays } from '@telecom/contract/calendar';
import type { RequestStep } from '@telecom/contract/features/fixed-lines/rules';
import { MB_PER_GB } from '@telecom/contract/quantity';

import { deviceRecordsOn } from './devices.ts';
import { companies } from './fleet.ts';
import type { DemoPart } from './part.ts';

const [studio, logistica] = [companies.studio.id, companies.logistica.id];

export const demoCompany: DemoPart = {
  atStart: (demo) => ({
    promotions: promotions(demo.firstDay),
    sharedPools: [
      { companyId: studio, totalMb: 100 * MB_PER_GB, usedMb: 62 * MB_PER_GB },
      { companyId: logistica, totalMb: 4000 * MB_PER_GB, usedMb: 3410 * MB_PER_GB },
    ],
    paymentMethods: [
      { companyId: studio, kind: 'directDebit', lastDigits: '4821', valid: true },
      { companyId: logistica, kind: 'card', lastDigits: '0937', valid: false },
    ],
    fixedLineRequests: fixedLineRequests(demo.firstDay),
    devices: deviceRecordsOn(demo, demo.firstDay),
  }),

  onDay: (demo, day) => ({
    devices: day > demo.firstDay && day.endsWith('-01') ? deviceRecordsOn(demo, day) : [],
  }),
};

function promotions(firstDay: string) {
  return [
    {
      companyId: studio,
      title: 'Fibra per la seconda sede a metà prezzo',
      body: 'Attiva Fibra Sede 1 Giga in una nuova sede e paghi metà canone per i primi dodici mesi. Installazione e modem sono inclusi.',
      days: 21,
    },
    {
      companyId: logistica,
      title: 'SIM dati per la flotta',
      body: 'Da venti nuove linee in su, Solo Dati 30 costa il 25% in meno per due anni. Pensata per tablet di bordo e localizzatori.',
      days: 12,
    },
    {
      title: 'Vela 12 senza anticipo',
      body: 'Rinnova i telefoni dell’azienda in 24 rate senza anticipo. Ritiriamo i vecchi e cancelliamo i dati senza costi.',
      days: 45,
    },
    {
      title: 'Porta i tuoi numeri da noi',
      body: 'Per ogni numero aziendale che trasferisci da un altro operatore, i primi tre mesi di canone sono gratuiti.',
      days: 80,
    },
    { title: 'Giga raddoppiati', body: 'Il doppio dei giga condivisi per tre mesi.', days: -10 },
  ].map(({ days, ...promotion }, index) => ({
    id: `PR-${101 + index}`,
    ...promotion,
    validUntil: addDays(firstDay, days),
  }));
}

const requests: [
  companyId: string,
  address: string,
  daysAgo: { [Step in RequestStep]?: number },
][] = [
  [studio, 'Via dei Cantieri 14, 57122 Livorno', { received: 16, check: 12, scheduled: 3 }],
  [studio, 'Viale delle Filande 8, 59100 Prato', { received: 6, check: 2 }],
  [studio, 'Borgo dei Vasai 3, 53100 Siena', { received: 70, check: 64, cancelled: 58 }],
  [
    studio,
    'Via delle Officine 27, 50127 Firenze',
    { received: 770, check: 765, scheduled: 757, activated: 748 },
  ],
  [logistica, 'Strada dell’Interporto 5, 37137 Verona', { received: 1 }],
  [logistica, 'Via dei Magazzini 112, 70132 Bari', { received: 9, check: 5 }],
  [logistica, 'Molo di Levante 2, 19126 La Spezia', { received: 24, check: 19, scheduled: 7 }],
];

const DAYS_TO_THE_VISIT = 9;

/** Every record that billing has sent about each request, in order. */
function fixedLineRequests(firstDay: string) {
  return requests.flatMap(([companyId, address, daysAgo], index) =>
    Object.entries(daysAgo).map(([step, ago]) => ({
      id: `RF-${2041 + index}`,
      companyId,
      address,
      step,
      scheduledFor:
        daysAgo.scheduled && ago <= daysAgo.scheduled
          ? addDays(firstDay, DAYS_TO_THE_VISIT - daysAgo.scheduled)
          : null,
      updatedAt: `${addDays(firstDay, -ago)}T09:30:00Z`,
    })),
  );
}
