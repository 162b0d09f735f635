import { h, type ComponentChild } from 'preact';
import { render } from 'preact-render-to-string';

import { issuer, type InvoiceDocument } from './document.ts';
import { VAT_PERCENT } from './records.ts';

interface Elements {
  [name: string]: string | number | Elements | Elements[];
}

const euros = (cents: number) => (cents / 100).toFixed(2);

const party = (name: string, vatNumber: string) => ({
  DatiAnagrafici: {
    IdFiscaleIVA: { IdPaese: 'IT', IdCodice: vatNumber },
    Anagrafica: { Denominazione: name },
  },
});

/** An outline of FatturaPA with the invoice's figures. It would not pass the tax agency's checks. */
export function writeXml(invoice: InvoiceDocument): Uint8Array {
  const AliquotaIVA = VAT_PERCENT.toFixed(2);
  const content = toNodes({
    FatturaElettronicaHeader: {
      CedentePrestatore: party(issuer.name, issuer.vatNumber),
      CessionarioCommittente: party(invoice.companyName, invoice.vatNumber),
    },
    FatturaElettronicaBody: {
      DatiGenerali: {
        DatiGeneraliDocumento: {
          TipoDocumento: invoice.amountCents < 0 ? 'TD04' : 'TD01',
          Divisa: 'EUR',
          Data: invoice.issuedAt,
          Numero: invoice.number,
          ImportoTotaleDocumento: euros(invoice.amountCents),
        },
      },
      DatiBeniServizi: {
        DettaglioLinee: invoice.rows.map(({ position, description, number, netCents }) => ({
          NumeroLinea: position,
          Descrizione: number ? `${description} (${number})` : description,
          PrezzoTotale: euros(netCents),
          AliquotaIVA,
        })),
        DatiRiepilogo: {
          AliquotaIVA,
          ImponibileImporto: euros(invoice.netCents),
          Imposta: euros(invoice.vatCents),
        },
      },
    },
  });
  const root = h('FatturaElettronica', { versione: 'FPR12' }, content);
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>\n${render(root)}\n`);
}

function toNodes(elements: Elements): ComponentChild[] {
  return Object.entries(elements).flatMap(([name, values]) =>
    [values]
      .flat()
      .map((value) => h(name, null, typeof value === 'object' ? toNodes(value) : value)),
  );
}
