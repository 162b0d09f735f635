// All of these people are invented.
import { setHolders } from '@telecom/server/features/holders/set-holders';

import { seededRandom } from '../random.ts';
import { isMobile, type DemoLine } from './fleet.ts';
import type { DemoPart } from './part.ts';

const studio: Record<string, [holderName: string | null, costCentre: string]> = {
  'L-101': ['Giulia Bellandi', 'Progettazione'],
  'L-102': ['Niccolò Ferri', 'Cantieri'],
  'L-103': ['Marta D’Angelo', 'Progettazione'],
  'L-104': ['Davide Conti', 'Amministrazione'],
  'L-105': ['Tablet di cantiere', 'Cantieri'],
  'L-106': [null, 'Cantieri'],
  'L-107': ['Centralino', 'Amministrazione'],
};

const firstNames =
  `Alessia Andrea Anna Chiara Davide Elena Fabio Federica Francesco Giorgia Giuseppe
  Ilaria Laura Lorenzo Luca Marco Martina Matteo Nicolò Noemi Paolo Sara Simone Valentina`.split(
    /\s+/,
  );
const surnames = `Barbieri Bianchi Bruno Calò Caruso Colombo Costa D’Amico Esposito Ferrari Fontana
  Gallo Greco Lombardi Mancini Marino Moretti Parodi Ricci Rizzo Romano Rossi Sanna Villa`.split(
  /\s+/,
);
const costCentres = [
  'Autisti',
  'Autisti',
  'Autisti',
  'Magazzino',
  'Magazzino',
  'Commerciale',
  'Assistenza',
  'Amministrazione',
];

export const demoHolders: DemoPart = {
  async setUp({ context, clock }, { fleet }) {
    const changes = fleet.map((line) => {
      const [holderName, costCentre] = studio[line.id] ?? inventHolder(line);
      return { lineId: line.id, holderName, costCentre };
    });
    await context.db.transaction().execute((tx) => setHolders(tx, changes, clock.now()));
  },
};

function inventHolder(line: DemoLine) {
  if (!isMobile(line)) return [null, 'Sedi'];
  if (line.status === 'pendingActivation') return [null, null];
  const { pick } = seededRandom('holder', line.id);
  return [`${pick(firstNames)} ${pick(surnames)}`, pick(costCentres)];
}
