let serial = 0;

export const aCharge = (line, fields) => ({
  id: `A-${String(++serial).padStart(4, '0')}`,
  lineId: line.id,
  date: '2027-01-05',
  description: 'Chiamate internazionali',
  amountCents: -120,
  ...fields,
});
