// Valid feed records, each with ids and numbers that no other has.
let serial = 0;
const next = (digits) => String(++serial).padStart(digits, '0');

export const aCompany = (fields) => ({
  id: `C-${next(6)}`,
  name: 'Officina Prova S.r.l.',
  vatNumber: next(11),
  billingAccount: `BA-${next(6)}`,
  offerFamily: 'A',
  ...fields,
});

export const anOffer = (fields) => ({
  id: `O-${next(6)}`,
  name: 'Prova 10',
  monthlyFeeCents: 999,
  dataMb: 10240,
  roamingDataMb: 5120,
  minutes: 500,
  sms: 100,
  eligibleSimTypes: ['prepaidBusiness'],
  ...fields,
});

export const anOption = (fields) => ({
  id: `P-${next(6)}`,
  name: 'Extra 1 GB',
  description: 'Un giga in più.',
  feeCents: 200,
  dataMb: 1024,
  ...fields,
});

export const aLine = (fields) => ({
  id: `L-${next(6)}`,
  kind: 'mobile',
  number: `+39340${next(7)}`,
  simType: 'prepaidBusiness',
  status: 'active',
  creditCents: 300,
  cycleStart: '2024-05-01',
  ...fields,
});

export const aSim = (line, fields) => ({
  lineId: line.id,
  iccid: `893910${next(13)}`,
  pin: '7391',
  puk: '50617283',
  activatedAt: '2024-05-01',
  ...fields,
});

export const aUsage = (line, fields) => ({
  line: line.number,
  date: '2027-01-05',
  roaming: false,
  dataMb: 0,
  minutes: 0,
  sms: 0,
  ...fields,
});
