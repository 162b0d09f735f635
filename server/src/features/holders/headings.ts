import type { CsvColumn } from '../../csv.ts';

/** Those of an export, which the import reads back. */
export const headings = {
  number: { it: 'Numero', en: 'Number' },
  holder: { it: 'Assegnatario', en: 'Holder' },
  costCentre: { it: 'Centro di costo', en: 'Cost centre' },
  kind: { it: 'Tipo', en: 'Kind' },
  status: { it: 'Stato', en: 'Status' },
  offer: { it: 'Offerta', en: 'Offer' },
  iccid: { it: 'ICCID', en: 'ICCID' },
  lineId: { it: 'Codice linea', en: 'Line ID' },
};

const list = (aliases: string) => aliases.split(',');

const details: CsvColumn[] = Object.entries({
  holder: list(`${headings.holder.it}, Dipendente, Nominativo, Utilizzatore, Nome e cognome,
    Nome cognome, Cognome e nome, Cognome nome, Nome dipendente, Nome assegnatario, Assegnato a,
    Holder name, Employee, Employee name, Assignee, Assigned to, Full name`),
  firstName: list('Nome, Name, Given name'),
  surname: list('Cognome, Last name, Family name'),
  costCentre: list(`${headings.costCentre.it}, Centro costo, Centro di costi, CdC, Cost center`),
  lineId: [headings.lineId.it],
}).map(([name, aliases]) => ({ name, aliases, isOptional: true }));

const sureNumbers = list(`${headings.number.it}, Cellulare, Cell, Numero cellulare,
  Numero di cellulare, N. cellulare, Numero telefono, Numero di telefono, N. telefono, Numero linea,
  MSISDN, Mobile, Mobile number, Mobile phone, Phone number, Line number`);

/** Beside a surer heading, these may well be the handset's model or a desk's extension. */
const likelyNumbers = list('Telefono, Tel, Linea, Utenza, Phone, Telephone, Line');

/** The sets of columns to look for, in turn. */
export const layouts: CsvColumn[][] = [sureNumbers, likelyNumbers].map((aliases) => [
  { name: 'number', aliases },
  ...details,
]);
