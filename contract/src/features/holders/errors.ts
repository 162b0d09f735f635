export const holderErrors = {
  spreadsheetTooLarge: {
    status: 413,
    en: 'The file is too large. The limit is 100,000 rows and 20 MB, or 100 MB once unpacked. Split it, or remove other sheets and columns.',
    it: 'Il file è troppo grande. Il limite è di 100.000 righe e 20 MB, o 100 MB una volta decompresso. Dividilo, oppure togli gli altri fogli e colonne.',
  },
  spreadsheetUnreadable: {
    status: 422,
    en: 'The file is damaged, or is not an Excel workbook. Save it again as XLSX.',
    it: 'Il file è danneggiato, oppure non è una cartella di lavoro di Excel. Salvalo di nuovo come XLSX.',
  },
  spreadsheetNotUtf8: {
    status: 422,
    en: 'The file is neither XLSX nor UTF-8 text, so its accents cannot be read safely. Save it as XLSX without a password, or as “CSV UTF-8”.',
    it: 'Il file non è né XLSX né testo UTF-8, quindi gli accenti non si leggono con certezza. Salvalo come XLSX senza password, oppure come “CSV UTF-8”.',
  },
  spreadsheetQuoteUnclosed: {
    status: 422,
    en: 'A row opens a quotation mark and never closes it, or is far too long. Mend it, or save the file as XLSX.',
    it: 'Una riga apre le virgolette senza chiuderle, oppure è troppo lunga. Correggila, o salva il file come XLSX.',
  },
  headingsMissing: {
    status: 422,
    en: 'The file needs rows under a heading Number, and under Holder or Cost centre.',
    it: 'Nel file servono righe sotto l’intestazione Numero, e sotto Assegnatario o Centro di costo.',
  },
  headingRepeated: {
    status: 422,
    en: 'Two headings mean the same thing, such as Number and Mobile. Rename or remove one.',
    it: 'Due intestazioni indicano la stessa cosa, come Numero e Cellulare. Rinominane o eliminane una.',
  },
};
