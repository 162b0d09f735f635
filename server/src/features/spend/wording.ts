const en = {
  byCostCentre: 'By cost centre',
  byLine: 'By line',
  document: 'Document',
  costCentre: 'Cost centre',
  line: 'Line',
  holder: 'Current holder',
  amounts: ['Net amount', 'VAT', 'Total'],
  total: 'Total',
  company: 'Company',
  noCostCentre: 'No cost centre',
  rest: 'Not itemised',
  restWithVat: 'Not itemised, with the unstated VAT',
  categories: {
    offer: 'Offer fees',
    option: 'Options',
    roaming: 'Usage abroad',
    extraUsage: 'Extra usage',
    instalment: 'Device instalments',
    oneOff: 'One-off items',
  },
};

export type Words = typeof en;

const it: Words = {
  byCostCentre: 'Per centro di costo',
  byLine: 'Per linea',
  document: 'Documento',
  costCentre: 'Centro di costo',
  line: 'Linea',
  holder: 'Assegnatario attuale',
  amounts: ['Imponibile', 'IVA', 'Totale'],
  total: 'Totale',
  company: 'Azienda',
  noCostCentre: 'Senza centro di costo',
  rest: 'Senza dettaglio',
  restWithVat: 'Senza dettaglio, con l’IVA non indicata',
  categories: {
    offer: 'Canoni',
    option: 'Opzioni',
    roaming: 'Traffico all’estero',
    extraUsage: 'Traffico extra',
    instalment: 'Rate dei dispositivi',
    oneOff: 'Voci una tantum',
  },
};

export const wording = { en, it };
