# What the FAQ search knows of Italian and English, model-written. Each list is separated by commas.
# Case, accents and endings do not matter.

# Words that say nothing about the topic.
ignored: il, lo, la, i, gli, le, l, un, uno, una, di, d, a, ad, da, in, con, su, per, tra, fra, e,
  ed, o, ma, se, che, chi, cosa, cos, come, dove, dov, qual, quale, quali, perche, xke, xche, perch,
  del, dello, della, dei, degli, delle, dell, al, allo, alla, ai, agli, alle, all, dal, dallo,
  dalla, dai, dagli, dalle, dall, nel, nello, nella, nei, negli, nelle, nell, sul, sullo, sulla,
  sui, sugli, sulle, sull, col, io, tu, lui, lei, noi, voi, loro, mi, ti, ci, vi, si, ne, me, te,
  ce, c, m, s, t, x, mio, mia, miei, mie, tuo, tua, suo, sua, suoi, nostro, nostra, nostri, nostre,
  vostro, vostra, vostri, vostre, questo, questa, questi, queste, quest, quello, quella, quel,
  quelli, sono, sei, siamo, siete, era, essere, stato, stata, stati, ho, hai, ha, abbiamo, avete,
  hanno, avere, avevo, avrei, sto, sta, stanno, stiamo, posso, puoi, puo, possiamo, potete, possono,
  potrei, potreste, possibile, vorrei, voglio, vogliamo, vorremmo, volevo, vuole, desidero,
  gradirei, devo, deve, dobbiamo, dovrei, fare, faccio, fa, fai, fatto, fatta, fatte, fammi, fatemi,
  serve, servono, servirebbe, bisogno, sapere, conoscere, dimmi, dici, dire, dirmi, dice, dite,
  vedere, vedo, trovo, trovare, trova, ciao, salve, buongiorno, buonasera, grazie, favore, piacere,
  cortesemente, gentilmente, cortesia, prego, scusa, scusi, scusate, gentile, saluti, ok, allora,
  quindi, pero, anche, gia, ora, adesso, oggi, poi, proprio, solo, cosi, molto, tanto, po, qualche,
  tutto, tutti, tutte, tutta, ogni, modo, viene, vengono, via, raga, boh, oh, ehi, cmq, pls, ke,
  tipo, praticamente, comunque, oppure, mentre, cui, stamattina, the, an, of, to, on, at, for, from,
  with, by, about, as, into, and, or, but, if, so, that, this, these, those, it, its, is, are, am,
  was, were, be, been, being, do, does, did, doing, have, has, had, having, can, could, would,
  should, will, shall, may, might, must, my, mine, your, our, ours, we, us, you, he, she, they,
  them, their, his, her, im, ive, id, ll, ve, re, what, whats, which, who, whos, where, wheres, why,
  how, hows, there, theres, please, plz, hi, hello, hey, thanks, thank, dear, kindly, regards,
  sorry, want, wanna, like, need, needs, know, tell, see, find, look, view, get, got, getting, give,
  just, any, some, really, very, also, too, then, than, now, today, up, out, way, possible, able,
  go, going, gonna, make, let, u, ur, mate, guys, quick, question, thing, something, actually,
  exactly, currently, right, each, every, one, says, say, said, lol, yo, ya, wondering, com, sa,
  sai, sapete, ero, eravamo, sarebbe, sara, saro, sarei, fosse, sia, abbia, avrebbe, sembra, pare,
  credo, penso, pensavo, chiedevo, capire, chiedere, chiedo, domanda, informazione, informazioni,
  info, indicarmi, indicare, spiegare, spiegarmi, spiegate, mostrami, mostrare, visualizzare,
  consultare, guardare, riguardo, merito, circa, relativo, relativa, proposito, attualmente,
  momento, urgente, urgentemente, davvero, veramente, magari, forse, insomma, ecco, beh, vabbe,
  dunque, infatti, invece, cioe, appunto, cordiali, cordialmente, distinti, egregi, spettabile,
  ringrazio, anticipatamente, mille, buon, pomeriggio, sera, mattina, stanotte, cavolo, cazzo,
  accidenti, uffa, mah, sti, ste, qua, tutt, possibilita, riuscite, riesco, riesce, eventuale,
  eventuali, effettuare, effettuato, procedere, necessario, occorre, bisogna, signora, signor, asap,
  urgent, urgently, thx, cheers, morning, afternoon, evening, sir, madam, appreciate, grateful,
  advise, explain, ask, asking, information, regarding, around, anywhere, somewhere, anyway,
  basically, honestly, seriously, maybe, perhaps, think, thought, guess, seems, seem, looks,
  looking, sure, whether, while, since, because, though, although, even, ever, already, moment,
  hell, damn, bloody, wtf, omg, okay, um, hmm, well, bit, kind, sort, stuff, things, trying, wanted,
  needed, curious, idea, figure, done, gotta, lemme, gimme, qualcosa, wants, avuto, faccia, subito,
  anymore, everything

# Our own subjects, with their synonyms. A question that has one may be full of unknown words.
core: credit, data, internet, sms, top up, prepaid, pool, sim, phone, 5g, puk, invoice, landline,
  roaming, signal, operator, support, handset, usage, threshold, notification

# Words, and phrases of up to four words, that count as the same. The names of all other countries
# join foreignPlace when this file is read.
synonyms:
  not: non, not, no, dont, doesnt, didnt, isnt, wasnt, hasnt, havent, arent, wont, cant, cannot,
    couldnt, never, mai, niente, nulla, nothing, nessun, nessuna, nn, unable, impossibile, non
    riesco, nada, mica, nemmeno, neanche
  howMuch: quanto, quanti, quanta, quante, qnt, qnti, qnto, how much, how many, ammonta
  when: quando, when, qnd, what day, che giorno, what date, what time
  credit: credito, credit, saldo, balance, airtime, bal
  money: soldi, euro, euros, eur, €, money, cash, funds, denaro, fondi, spiccioli, grana, quattrini,
    centesimi, cents, quid, bucks, tenner, fiver, soldini, eurini, dough, dosh
  left: resta, restano, restante, rimane, rimangono, rimasto, rimasti, rimanente, residuo, residui,
    avanza, avanzano, left, remaining, remain, leftover
  twice: due volte, doppio, doppia, twice, double
  data: giga, gb, gig, gigs, gigabyte, mega, mb, megabyte, dati, data, traffico, traffic, allowance,
    gbs, megs, traffico dati, data allowance, mobile data, quota
  internet: internet, navigare, navigazione, navigato, navigo, browse, browsing, surf, connessione,
    connection
  minutes: minuti, minutes, mins, min, talk time, minutaggio
  sms: sms, messaggi, messaggini, texts, text, messages, texting, msg
  calls: telefonare, chiamate, chiamare, chiamo, telefonate, call, calls, calling
  usage: consumi, consumo, consumato, consumare, usage, consumption, consume, contatori, counter, counters
  use: uso, usa, usi, usare, usato, usati, usando, usano, usarla, usarlo, utilizzo, utilizzare,
    utilizzato, use, used, using, uses
  eat: mangia, mangiato, eat, eats, eating, ate, brucia, bruciato, burn, burned, burnt, burning,
    drain, succhia, ciuccia, prosciugato, spreco, waste, chew, hogging, erode, intacca
  deduct: scalato, scala, scalati, scalano, tolto, tolti, prelevato, sottratto, decurtato, deducted,
    deduct, took, taken, trattenuto, come out of
  count: conteggiato, conteggio, conta, count, counts, counted, incide, pesa, count against, count
    towards, affect, metered
  runOut: finito, finiti, finire, finisco, finiscono, finendo, finisce, esaurito, esaurimento,
    esaurire, terminato, run out, ran out, running out, runs out, used up, use up, exhausted,
    finish, running low, depleted
  exceed:
    sforare, sforato, sforo, sfora, sforamento, superare, supera, superato, superamento, exceed,
    go over, gone over, went over, goes over, going over, overage, raggiungo, raggiunto, raggiunge,
    hit, hits, reaches
  limit: limite, limit, cap, tetto, massimo, maximum, max, plafond
  pool: pool, basket, giga condivisi, dati condivisi, shared data, shared bundle, shared allowance,
    paniere, monte dati
  topUp:
    ricarica, ricariche, ricaricare, ricaricato, ricarico, ricaricarmi, ricaricarla, ricaricami,
    ricarichina, top up, top ups, topup, topups, topped up, topping up, tops up, top it up, top me
    up, top my, recharge, refill, reload, caricare, carico, caricato, rimpinguare, ricarika
  prepaid: ricaricabile, prepagata, prepaid, pay as you go
  add:
    aggiungere, aggiungo, aggiungi, aggiunto, aggiunta, add, added, adding, mettere, metto, metti,
    messo, mettimi, put, putting, load, loaded, buttare, butto, rimettere, rimetto, chuck
  buy: comprare, compro, comprato, acquistare, acquisto, buy, bought, purchase
  card: carta, carta di credito, carta di debito, credit card, debit card, card, visa, mastercard,
    amex, bancomat, postepay, paypal, satispay, apple pay, google pay, american express, cvv, cvc
  pay: pagare, pago, paga, paghi, pagato, pagati, paghiamo, pagavo, pagamento, pay, pays, paid,
    paying, payment, transazione, transaction
  bank: banca, bank, bank account, conto corrente
  failed: fallita, fallito, fallisce, failed, fail, fails, failure, failing, errore, error, ko,
    unsuccessful, non riuscita, non e riuscita, buon fine, go through, went through, going through,
    gone through, went wrong, andata male, andato storto, esito negativo
  declined: rifiutata, rifiuta, respinta, respinge, negato, declinata, declined, rejected, refused,
    denied, bounced, turned down
  pending: in attesa, in sospeso, pending, stuck, in elaborazione, processing, in lavorazione,
    spinning, spinner, rotella, rotellina, appesa, hanging, pendente
  arrive:
    arrivato, arriva, arrivano, arrivata, ricevuto, ricevo, ricevere, arrive, arrived, receive,
    received, came, accreditata, accredito
  show: risulta, compare, appare, showing, shown, shows, appear, show up, showed up
  receipt: scontrino, receipt, nota spese, proof of payment
  history: storico, cronologia, history, passate, precedenti, past, previous, archivio, vecchie
  list: elenco, lista, list, riepilogo, overview, inventario, inventory
  last: ultima, ultimo, last, latest, scorso, recent, recente
  month: mese, mesi, mensile, month, monthly
  namedMonth: gennaio, febbraio, marzo, aprile, maggio, giugno, luglio, agosto, settembre, ottobre,
    novembre, dicembre, january, february, march, april, june, july, august, september, october,
    november, december, trimestre, bimestre, quarter
  offer: offerta, offerte, piano, piani, tariffa, tariffario, piano tariffario, abbonamento,
    contratto, offer, plan, plans, tariff, subscription, contract, deal, deals, package
  promotion: promozione, promo, sconto, sconti, promotion, promos, discount
  change: cambiare, cambio, cambia, cambiato, modificare, modifico, passare a, passare ad, passo a,
    passaggio, migrare, change, switch, swap, upgrade, downgrade, move to, variazione
  cheaper: economica, conveniente, risparmiare, spendere meno, pagare meno, meno cara, cheaper,
    cheapest, pay less, less expensive
  renew: rinnovo, rinnova, rinnovare, renew, renewal, renews
  due: scadenza, scade, scaduta, scadute, due date, expire, expired, expiry, deadline
  cost: costa, costo, costi, costano, prezzo, prezzi, spendo, spendere, speso, spesa, spese, cost,
    costs, price, pricing, rates, spend, spent, expensive, caro, salasso, sovrapprezzo, surcharge
  fee: canone, fee, fees
  charge: addebito, addebiti, addebitato, charge, charged, charges, debited
  include: incluso, include, inclusi, compreso, comprende, prevede, included, includes, rientra
  option: opzione, opzioni, option, add on, add ons, addon, addons, bolt on, bolt ons, pacchetto,
    pacchetti, pack, packs, bundle, booster, boost, extras, servizi aggiuntivi, servizio aggiuntivo,
    travel pass, data pass
  extra: extra, aggiuntivi, aggiuntivo, supplementari, in piu, additional, ulteriori
  more: piu, more, aumentare, increase
  activate: attivare, attivo, attiva, attive, attivi, attivato, attivazione, abilitare, abilito,
    activate, activation, active, enable, turn on, switch on, turned on
  remove: disattivare, disattivo, disattiva, disattivazione, disabilitare, togliere, tolgo, togli,
    rimuovere, rimuovo, eliminare, cancellare, disdire, disdetta, levare, spegnere, spengo, remove,
    deactivate, disable, cancel, delete, turn off, switch off, get rid of, stop, unsubscribe,
    smettere
  alert: avviso, avvisi, avvisare, avvisami, avvisatemi, avvisato, avvertire, avvertito, avvertimi,
    avvertimento, notifica, notifiche, allarme, allerta, promemoria, alert, alerted, notification,
    notify, notified, warn, warning, warned, alarm, reminder, remind, push, heads up, ping, notifs,
    notif, let me know when, let me know before, tell me before, be told, pop up, popup, nudge
  threshold: soglia, soglie, threshold, %, percento, per cento, percentuale, percent, percentage,
    ottanta, eighty
  before: prima, before, quasi, almost, nearly, about to, sto per, sta per, close to
  abroad: estero, estera, esteri, roaming, roam, abroad, overseas, fuori italia, fuori dall italia,
    outside italy, outside of italy, out of the country, foreign, straniero, oltreconfine, confine,
    border, leave italy, fuori dal paese
  travel: viaggio, viaggiare, trasferta, parto, partenza, vacanza, ferie, travel, travelling,
    traveling, trip, trips, holiday, vacation, flying, fly, atterrato, landed, heading to, off to
  country: paesi, nazione, country, countries
  foreignPlace: europa, europe, ue, eu, unione europea, european union, extra ue, uk, inghilterra,
    england, scozia, scotland, galles, wales, britain, gran bretagna, olanda, holland, america,
    stati uniti, united states, negli usa, gli usa, in usa, dagli usa, the usa, to usa, the us, the
    states, emirati, emirates, uae, corea, korea, cina, china, russia, turkey, turchia, czech,
    moldova, vietnam, taiwan, iran, arabia, saudi, tanzania, asia, africa, sudamerica, balcani,
    balkans, caraibi, caribbean, scandinavia, canarie, baleari, londra, london, parigi, paris,
    berlino, berlin, madrid, barcellona, barcelona, lisbona, lisbon, amsterdam, bruxelles, brussels,
    vienna, praga, prague, varsavia, warsaw, budapest, bucarest, bucharest, atene, athens, zurigo,
    zurich, ginevra, geneva, lugano, basilea, basel, berna, ticino, munich, francoforte, frankfurt,
    amburgo, hamburg, stoccarda, dusseldorf, dublino, dublin, manchester, edimburgo, edinburgh,
    stoccolma, stockholm, oslo, copenaghen, copenhagen, helsinki, mosca, moscow, kiev, kyiv,
    istanbul, dubai, abu dhabi, doha, riyadh, tel aviv, cairo, sharm, marrakech, casablanca, tunisi,
    tirana, belgrado, belgrade, zagabria, new york, nyc, miami, chicago, boston, los angeles, san
    francisco, las vegas, california, texas, florida, washington, toronto, montreal, tokyo, pechino,
    beijing, shanghai, shenzhen, seoul, bangkok, mumbai, delhi, bali, sydney, melbourne, buenos
    aires, sao paulo, rio, ibiza, tenerife, maiorca, nizza, lione, lyon, marsiglia, montecarlo,
    valencia, zanzibar, swiss
  italianPlace: roma, rome, milano, milan, napoli, naples, torino, turin, palermo, genova, genoa,
    bologna, firenze, florence, bari, catania, venezia, venice, verona, messina, padova, padua,
    trieste, brescia, parma, taranto, prato, modena, reggio, perugia, livorno, ravenna, cagliari,
    foggia, rimini, salerno, ferrara, sassari, latina, monza, siracusa, pescara, bergamo, forli,
    trento, vicenza, terni, bolzano, novara, piacenza, ancona, arezzo, udine, cesena, lecce, pesaro,
    alessandria, spezia, pisa, pistoia, lucca, catanzaro, brindisi, treviso, grosseto, varese, asti,
    caserta, ragusa, pavia, cremona, trapani, cosenza, potenza, viterbo, crotone, savona, benevento,
    matera, agrigento, cuneo, olbia, siena, aosta, aquila, campobasso, avellino, mantova, lecco,
    como, sondrio, belluno, nuoro, oristano, isernia, rieti, frosinone, teramo, chieti, macerata,
    ascoli, rovigo, pordenone, gorizia, biella, vercelli, imperia, enna, cortina, livigno,
    courmayeur, amalfi, sorrento, capri, ischia, elba, lampedusa, taormina, garda, cinque terre,
    sicilia, sicily, sardegna, sardinia, toscana, tuscany, puglia, apulia, calabria, lombardia,
    lombardy, piemonte, piedmont, veneto, liguria, umbria, abruzzo, molise, basilicata, campania,
    lazio, friuli, trentino, alto adige, emilia, romagna, salento, dolomiti, dolomites, alpi, alps,
    appennino, apennines, chianti, valtellina, brianza
  area: zona, zone, area, localita, comune, citta, provincia, quartiere, frazione, paesino, town,
    city, cities, village, region, montagna, mountains, campagna, countryside, rural, collina,
    hills, valle, valley, isola, island, coast, lago, lake, autostrada, motorway, highway, periferia
  coverage: copertura, coperto, coperta, coverage, covered, segnale, signal, campo, ricezione,
    reception, tacca, tacche, bars, one bar, non prende, prende bene, prende male, piglia, dead
    zone, dead spot, nessun servizio, no service
  generation: 5g, 4g, 3g, 2g, lte, edge, gsm
  network: rete, reti, network, antenna, ripetitore, mast
  carrier: gestore, gestori, carrier, provider, partner
  weak:
    debole, lento, lenta, lentissimo, scarso, pessimo, male, malissimo, schifo, weak, slow, poor,
    bad, terrible, awful, patchy, rubbish, spotty
  pin: pin, puk, pins, puks, puck, puc, pukk
  code: codice, codici, code, codes
  unlock: sbloccare, sblocco, sblocca, sbloccarla, unlock, unblock, unlocking
  locked: locked, sim bloccata, scheda bloccata, e bloccata, sim blocked, is blocked, got blocked
  block:
    bloccare, blocco, blocca, bloccarla, bloccatela, bloccatemi, block, sospendere, sospensione,
    suspend, freeze, congelare, kill, cut off, shut off, shut down
  wrong: sbagliato, errato, errate, wrong, incorrect, invalid, non valido, mistyped, messed up,
    cannato, toppato
  forgot: dimenticato, dimenticata, scordato, non ricordo, non mi ricordo, non ricorda, forgot,
    forgotten, forget, cant remember, dont remember
  lost:
    perso, persa, perduto, smarrito, smarrimento, lost, lose, misplaced, non trovo piu, non trova
    piu, went missing, gone missing, mislaid, loss
  stolen: rubato, rubata, furto, fregato, scippato, scippo, derubato, borseggiato, ladro, ladri,
    sfilato, rapinato, denuncia, stolen, stole, steal, theft, thief, nicked, robbed, mugged,
    pickpocketed, snatched, swiped, pinched
  gone: sparito, spariti, scomparso, svanito, volatilizzato, disappeared, vanished, gone
  replace: sostituire, sostitutiva, sostituzione, duplicato, replace, replacement, duplicate
  vehicle: treno, taxi, autobus, bus, metro, tram, train, cab, uber, subway
  sim: sim, sims, scheda, schede, schedina, sim card, sim cards, simcard, esim, usim
  line: linea, linee, line, lines, utenza, utenze
  number: numero, numeri, number, numbers, num
  phone:
    telefono, telefoni, cellulare, cellulari, cell, cel, tel, telefonino, phone, phones, mobile,
    cellphone, work phone, work mobile
  link: collegare, collego, collegata, collegamento, associare, associo, associata, abbinare,
    abbinata, agganciare, unire, link, linked, linking, attach, pair, associate, merge, combine
  unlink: scollegare, scollego, dissociare, disassociare, sganciare, slegare, unlink, detach, unpair
  another: altra, altro, seconda, secondo, secondaria, terza, terzo, quarta, another, other, second,
    secondary, third, fourth, nd, rd, entrambe, both, two, multiple, several, dual, insieme,
    together
  account: account, profilo, profile, utente, user, area clienti, area riservata
  password: password, pwd, psw, pw, pass, passw, passwd, pswd, parola d ordine, parola chiave,
    credenziali, credentials, username, chiave di accesso
  signIn: accedere, accedo, accesso, entrare, entro, entra, rientrare, loggarmi, loggare, loggo,
    autenticazione, login, log in, logging in, logged in, log into, log on, logon, sign in, signing
    in, sign into, signin, get in, get into, get back in, let me in, access, locked out
  signOut: logout, log out, logged out, logs me out, logging me out, logged me out, sign out, signed
    out, signing me out, signs me out, kicked me out, kicked out, disconnesso, disconnette, buttato
    fuori, butta fuori, sloggato
  reset: reset, resettare, resetto, reimpostare, reimposto, ripristinare, azzerano, ripartono
  recover: recuperare, recupero, recover, recovery, retrieve
  invoice: fattura, fatture, fatturazione, fatt, bolletta, bollette, invoice, invoices, invoicing,
    bill, bills, billing, billed, statement, estratto conto, nota di credito, credit note
  unpaid: insoluto, insoluti, arretrati, morosita, morosi, debito, pendenze, da pagare, da saldare,
    sollecito, unpaid, overdue, outstanding, owe, owed, owing, arrears, past due
  send:
    inviare, invio, invia, inviata, inviarla, mandare, mando, manda, mandato, mandami, mandatemi,
    mandarla, mandala, spedire, spedisco, trasmettere, recapitare, send, sent, sending
  forward: inoltrare, inoltro, inoltra, girare, giro, gira, girarla, condividere, condivido,
    rimandare, reinviare, rispedire, far avere, far arrivare, forward, fwd, share, resend, cc
  email: email, e mail, mail, emails, emailed, posta, posta elettronica, pec
  accountant: commercialista, contabilita, contabile, ragioniere, ragioneria, amministrazione,
    amministrativo, accountant, bookkeeper, bookkeeping, finance team, finance department, to
    finance, accounts payable, accounts team, accounts department, to accounts, cfo, tax advisor,
    tax guy, consulente fiscale, auditor, revisore
  recipient: destinatario, destinatari, recipient
  address: indirizzo, indirizzi, address, addresses
  download: scaricare, scarico, download, stampare, print
  fixedLine: fisso, fissa, fisse, linea fissa, linee fisse, rete fissa, telefono fisso, fibra, adsl,
    ftth, fttc, vdsl, dsl, centralino, landline, land line, fixed line, fixed lines, fixed number,
    fibre, fiber, broadband, desk phone, switchboard, banda larga, modem, router
  technician: tecnico, tecnici, installatore, technician, engineer, installer, tech
  install: installazione, installare, allaccio, allacciamento, allacciare, sopralluogo, intervento,
    montare, install, installation, hookup, hooked up, cablaggio, wiring
  office:
    ufficio, uffici, sede, negozio, filiale, magazzino, capannone, stabilimento, office, branch,
    shop, store, warehouse, premises, site, hq, headquarters, showroom
  request: richiesta, richieste, richiesto, pratica, ordine, ordinato, chiesto, request, order, ordered
  progress: stato della, stato dell, stato di, stato del, avanzamento, a che punto, novita, notizie,
    aggiornamenti, status, progress, track, stage, eta, any news, any update, how far
  device: dispositivo, dispositivi, apparato, apparecchio, terminali, device, devices, handset,
    hardware, equipment
  model:
    smartphone, iphone, iphones, samsung, galaxy, pixel, xiaomi, huawei, motorola, oppo, modello,
    model
  tablet: tablet, ipad, ipads, chiavetta, dongle, saponetta
  instalment:
    rata, rate, rateale, rateizzazione, rateizzato, finanziamento, instalment, instalments,
    installment, installments, financing, paid off, pay off, paying off, payment plan, repayments,
    leasing, lease, noleggio, comodato, unica soluzione, outright, upfront, riscatto
  app: app, apps, applicazione, applicativo, application, lapp
  free: gratis, gratuito, gratuita, free, zero rated, zero rating, esente, exempt, escluso, excluded
  person:
    persona, umano, essere umano, carne e ossa, addetto, consulente, agente, human, human being,
    person, agent, representative, rep, advisor, adviser, consultant, supervisor, cristiano,
    operatrice
  operator: operatore, operatori, operator, operators
  someone: qualcuno, qualcuna, qlcn, qualcheduno, someone, somebody, anyone, anybody
  talk:
    parlare, parlo, parla, parli, chattare, talk, speak, speaking, chat with, passami, passatemi,
    mi passi, mi passate, put me through, transfer me, connect me
  support: assistenza, supporto, servizio clienti, call center, call centre, numero verde, customer
    service, customer care, support, helpdesk, help desk, helpline, hotline, assistance
  contact: contattare, contatto, contattarvi, ricontattare, richiamare, richiamarmi, richiamatemi,
    chiamatemi, chiamarvi, contact, call me, callback, call back, ring me, get in touch, get hold of
  bot: bot, robot, chatbot, risponditore, assistente virtuale, virtual assistant, machine, automated
  complaint: reclamo, reclamare, lamentela, lamentarmi, complaint, complain
  staff:
    dipendente, dipendenti, collega, colleghi, collaboratore, commerciale, venditore, impiegato,
    operaio, autista, ragazzi, squadra, personale, employee, employees, colleague, staff, worker,
    team, coworker, salesman, driver, sales rep
  company:
    azienda, aziendale, aziendali, societa, ditta, impresa, company, business, corporate, firm,
    fleet, flotta
  works: funziona, funzionano, funzionera, work, works, working
  new: nuovo, nuova, nuovi, nuove, new
  still: ancora, still, yet, sempre, continua, keeps, keep

  # Subjects that are not ours. The examples under offTopic give them their meaning.
  food:
    pizza, pasta, carbonara, lasagne, tiramisu, risotto, ricetta, recipe, cucinare, cook, cooking,
    bake, torta, cake, ristorante, restaurant, trattoria, pizzeria, sushi, pranzo, cena, lunch,
    dinner, breakfast, colazione, caffe, coffee, birra, beer, vino, wine, uovo, uova, egg, eggs,
    calorie, calories, gelato, burger, vegan, vegetarian, vegetariano, menu, food, cibo, pane,
    bread, riso, rice, mensa, canteen, buoni pasto, supermercato, supermarket, groceries, esselunga,
    lidl, conad, cuocere, bollire, ingredienti, ingredients, farina, flour, zucchero, sugar, latte,
    milk, formaggio, cheese, carne, meat, pesce, fish, pollo, chicken, verdura, vegetables, frutta,
    fruit, banana, mela, pomodoro, tomato, patate, potatoes, insalata, salad, zuppa, soup, ragu,
    pesto, spaghetti, gnocchi, dolce, dessert, cioccolato, chocolate, biscotti, cookies, pancakes,
    panino, sandwich, steak, bistecca, cappuccino, espresso, spritz, cocktail, aperitivo, tea,
    starbucks, mcdonalds, glutine, gluten, hungry, fame, kebab, takeaway, amatriciana, margherita,
    cucina
  weather: meteo, che tempo, previsioni, piove, piovera, pioggia, neve, nevica, temperatura, gradi,
    weather, forecast, rain, raining, snow, sunny, temperature, terremoto, earthquake, storm,
    temporale, flood, grandine, freddo, caldo, cold, vento, ombrello, umbrella, clima, climate,
    nebbia, fog, tramonto, sunset, sunrise, heatwave
  sport: calcio, campionato, serie a, champions, scudetto, juve, juventus, inter, gol, mondiali,
    football, soccer, match, league, world cup, tennis, padel, calcetto, formula, nba, olimpiadi,
    olympics, vinto, vince, won, wins, score, palestra, gym, workout, piscina, bowling, golf, yoga,
    sci, skipass, ski, maratona, marathon, classifica, derby, stadio, stadium, allenatore, coach,
    giocatore, player, calciatore, pallavolo, volleyball, basketball, rugby, cricket, motogp,
    ferrari, sinner, nuoto, swimming, jogging, allenamento, fantacalcio, esercizi, exercise
  leisure:
    film, movie, movies, cinema, canzone, song, songs, musica, music, concerto, concert, libro,
    book, romanzo, novel, poesia, poem, barzelletta, joke, jokes, oroscopo, horoscope, lotto,
    lottery, superenalotto, netflix, spotify, dazn, sky, disney, playstation, xbox, videogioco,
    game, games, chitarra, guitar, museo, museum, teatro, sanremo, tv, televisione, telecomando,
    story, favola, band, scacchi, chess, attore, actor, cantante, singer, album, playlist, podcast,
    serie tv, episode, puntata, oscar, fumetto, disegnare, draw, paint, dipinto, painting, ballare,
    dance, canta, sing, indovinello, riddle, quiz, fortnite, minecraft, nintendo, steam, festival,
    haiku, televisore, television, radio, giornale, newspaper, magazine, rivista, natale, christmas,
    pasqua, easter, halloween, festa, harry potter
  otherService:
    facebook, instagram, tiktok, gmail, outlook, linkedin, twitter, amazon, ebay, zalando,
    ikea, spid, inps, windows, excel, word, powerpoint, photoshop, python, javascript, java, sql,
    stampante, printer, toner, cartuccia, pinterest, alexa, the sims, science, database, cuffie,
    headphones, bluetooth, airpods, tweet, snapchat, reddit, tinder, airbnb, chatgpt, hotmail,
    icloud, dropbox, spreadsheet, html, css, linux, github, algoritmo, algorithm, programmare in,
    programming, mouse, tastiera, keyboard, proiettore, projector, hdmi, sito web, website, logo,
    marketing, business plan, presentazione, presentation, slide
  finance: mutuo, mortgage, prestito, loan, bitcoin, crypto, azioni, stock, stocks, shares, trading,
    investire, invest, inflazione, inflation, tasse, taxes, tax return, irpef, imu, tari, imposta,
    redditi, pensione, pension, stipendio, salary, payslip, busta paga, payroll, assicurazione,
    assicurativa, polizza, insurance, credit score, interessi, interest, dollaro, dollari, dollar,
    dollars, exchange rate, atm, balance sheet, affitto, rent, multa, pay rise, bollo, partita iva,
    isee, tfr, tredicesima, contributi, agenzia delle entrate, dividendi, etf, oro, gold, sterline,
    pounds, yen, currency, cashback, income, gdp, pil, superbonus, condominio, landlord, ethereum,
    economia, economy
  household: stamps, francobolli, luce, gas, elettricita, elettrica, enel, acqua, electricity,
    electric, water, energy, caldaia, boiler, lavatrice, washing machine, lavastoviglie, dishwasher,
    frigo, frigorifero, fridge, forno, oven, idraulico, plumber, rubinetto, sink, divano, sofa,
    condizionatore, chiavi, keys, portafoglio, wallet, occhiali, glasses, cane, gatto, dog, cat,
    puppy, piante, plants, giardino, garden, roof, scarpe, shoes, vestito, dress, shirt, regalo,
    gift, fiori, flowers, sveglia, compleanno, birthday, matrimonio, wedding, fidanzata, girlfriend,
    boyfriend, parrucchiere, haircut, pacco, parcel, corriere, accendino, door, cancello, letto,
    bed, materasso, mattress, armadio, wardrobe, tavolo, table, sedia, chair, finestra, lampadina,
    light bulb, doccia, shower, bagno, toilet, kitchen, riscaldamento, heating, termosifone,
    microonde, microwave, aspirapolvere, vacuum, pulire, clean, macchia, stain, lavare, wash,
    laundry, spazzatura, bins, cravatta, tie, giacca, jacket, pantaloni, jeans, capelli, hair,
    barba, profumo, perfume, anello, baby, neonato, nonna, grandma, fidanzato, divorzio, divorce,
    cavallo, horse, uccello, bird, animale, animal, veterinario, vet, albero, tree, basilico, penna,
    pen, paper, sigaretta, cigarette, vape, appartamento, apartment, serratura, lucchetto, padlock,
    cassaforte
  transport: auto, automobile, car, cars, tesla, benzina, diesel, petrol, fuel, gomme, gomma, tyre,
    tire, olio, oil, motore, engine, bici, bicicletta, bike, monopattino, scooter, parcheggio,
    parking, patente, licence, passaporto, passport, identita, volo, voli, flight, flights,
    biglietto, biglietti, tickets, hotel, albergo, prenotare, prenota, valigia, bagaglio, luggage,
    suitcase, trenitalia, ryanair, telepass, oyster, visitare, sightseeing, tourist, spiaggia,
    beach, directions, stradale, batteria, battery, cosa vedere, da vedere, what to see, things to
    do, attractions, monumenti, colosseo, colosseum, eiffel, itinerario, itinerary, campeggio,
    camping, traghetto, ferry, meccanico, mechanic, tagliando, revisione, freni, brakes, moto,
    motorbike, macchina, colonnina, pedaggio, toll, ztl, autovelox, tangenziale, sciopero, strike,
    traffic jam, timetable, frecciarossa, italo, easyjet
  health: fa male, hurts, medico, dottore, doctor, dentista, dentist, farmacia, pharmacy, febbre,
    fever, mal di testa, headache, influenza, flu, dieta, diet, dimagrire, weight, chili, vaccino,
    vaccine, sanitaria, health, psicologo, therapist, avvocato, lawyer, dormire, sleep,
    prescription, schiena, back pain, dolore, pain, tosse, cough, raffreddore, sick, malattia,
    sintomi, symptoms, ospedale, hospital, medicina, medicine, tachipirina, ibuprofen, vitamina,
    vitamin, proteine, protein, sangue, blood, covid, ansia, anxiety, stress, gravidanza, pregnant,
    denti, teeth, medical
  trivia: public holidays, bank holiday, giorni festivi, capitale, capital, presidente, president,
    governo, government, elezioni, election, minister, papa, pope, guerra, war, abitanti,
    population, popolazione, inventato, invented, wrote, traduci, tradurre, translate, si dice,
    radice, square root, equazione, equation, compiti, homework, essay, luna, moon, pianeta, planet,
    everest, mondo, world, vita, life, amore, love, impero, empire, curriculum, cover letter, cv,
    job, jobs, colloquio, interview, offerta di lavoro, universita, university, scuola, school,
    imparare, learn, colore, colour, color, preferito, favourite, favorite, che ore sono, che ora e,
    time is it, time zone, fuso orario, tall, km, miles, chilometri, fiume, river, oceano, ocean,
    vulcano, volcano, deserto, desert, tallest, longest, largest, bandiera, flag, re di, king,
    regina, queen, napoleone, napoleon, dante, shakespeare, leonardo, einstein, ha scritto,
    discovered, e nato, born, died, secolo, century, filosofia, philosophy, religione, religion,
    dio, god, politica, politics, votare, vote, sindaco, mayor, matematica, maths, math, physics,
    chimica, chemistry, chemical, teorema, theorem, fotosintesi, photosynthesis, gravita, gravity,
    quantum, universo, universe, stelle, stars, marte, mars, dinosauri, dinosaurs, grammatica,
    grammar, sinonimo, synonym, verbo, verb, esame, exam, laurea, degree, dimissioni, resignation,
    convert, convertire, diviso, divided, metri, metres, litri, litres, distanza, distance, dista

# What the assistant understands whichever FAQs are imported. A message asks for a person if it names
# one alone, or with a word for reaching them; synonyms count. A greeting or a thank-you is made of
# those words alone.
intents:
  person: persona, operatore, assistenza
  reaching: parlare, contattare
  greeting:
    ciao, salve, buongiorno, buonasera, buondi, ehi, hi, hello, hey, there, good morning, good
    afternoon, good evening
  thanks:
    grazie, mille, tante, ti ringrazio, perfetto, ottimo, va bene, ok, okay, thanks, thank you,
    very much, a lot, thx, great, perfect, cheers

# Questions that must get no answer, above all those that share a word with ours.
offTopic: che tempo fa domani a Milano, meteo a Parigi nel weekend, allerta meteo in Liguria,
  avvisami se piove, ricetta della carbonara, quanti minuti cuoce la pasta, un buon ristorante a
  Roma, dove mangiare a Londra, ordinare una pizza, quanto costa un caffè a Venezia, offerte del
  supermercato, opzioni vegetariane per cena, ricaricare la chiavetta del caffè, saldo dei buoni
  pasto, chi ha vinto la partita, quando gioca il Napoli, la Roma ha perso il derby, prenotare un
  campo da tennis, disdire l'abbonamento in palestra, quanti minuti dura una partita di calcio,
  raccontami una barzelletta, consigliami un film, cambiare piano Netflix, password di Netflix
  dimenticata, la tv non ha segnale, scrivi una poesia, recuperare la password di Facebook, non
  riesco ad accedere a Instagram, offerte Amazon di oggi, collegare la stampante, collegare le
  cuffie al telefono, analisi dei dati in Excel, installare Windows, rata del mutuo, copertura
  assicurativa, credito d'imposta, quando arriva lo stipendio, comprare bitcoin, cambio euro
  dollaro, scadenza delle tasse, come pago una multa, qual è la migliore carta di credito, saldo del
  conto corrente, pin del bancomat, ho dimenticato il pin della carta di credito, ho perso la carta
  di credito, bolletta della luce, pagare la bolletta del gas, cambiare offerta luce e gas, quanto
  consuma la lavatrice, tecnico della caldaia, ho perso le chiavi, ho perso il cane, mi hanno rubato
  il portafoglio, imposta una sveglia, mandare dei fiori, a che punto è il mio pacco, spedire un
  pacco in Germania, ricaricare l'auto elettrica, colonnina di ricarica, ricaricare la batteria,
  quanto consuma la macchina, mi hanno rubato la bici, rate dell'auto, volo per New York, quanto
  costa un hotel a Madrid, cosa visitare in Giappone, serve il passaporto per Londra, serve il visto
  per la Cina, ho perso il treno, orari dei treni per Firenze, c'è traffico in autostrada, traffico
  in tangenziale, abbonamento dell'autobus, parlare con un medico, ho mal di testa, come perdere
  peso, qual è la capitale della Francia, quanti abitanti ha Torino, chi è il presidente degli Stati
  Uniti, che ore sono a Tokyo, offerta di lavoro, traduci in inglese, quanto fa sette per otto, che
  lingua si parla in Brasile, che moneta si usa in Svizzera, quanti giorni di ferie mi restano,
  posto fisso, agente immobiliare, operatore ecologico, come stai, quanti anni hai, qual è il senso
  della vita, chi ha inventato il telefono, migliore app per la dieta, come fare soldi, quando
  iniziano i saldi, copertura del tetto, storia di Roma, quanto dista Milano da Bari, what's the
  weather in Rome, will it rain in London tomorrow, storm warning for today, pasta recipe, how many
  minutes to boil an egg, best restaurant in Milan, where to eat in Paris, order a pizza, vegan
  options for lunch, split the restaurant bill, coffee refill, who won the match, football coverage
  on tv, cancel my gym subscription, workout plan, tell me a joke, recommend a movie, change my
  Netflix plan, reset my Spotify password, write me a poem, play some music, forgot my Gmail
  password, can't log in to Facebook, Amazon deals today, connect my printer, pair my headphones
  with my phone, what is data science, link two cells in Excel, install Python, mortgage
  instalments, health insurance coverage, improve my credit score, stock options, price of bitcoin,
  euro to dollar exchange rate, when is the tax return due, fixed rate loan, which is the best
  credit card, apply for a credit card, my bank balance, pin for my debit card, I lost my credit
  card, electricity bill, pay the gas bill, switch energy tariff, water usage, book a boiler
  engineer, I lost my keys, my dog is missing, my wallet was stolen, set an alarm for the morning,
  remind me to buy milk, send flowers to my mum, track my parcel, send a parcel to Spain, recharge
  an electric car, top up the engine oil, top up my Oyster card, my bike was stolen, car payments
  left, cheap flights to New York, hotel prices in Berlin, things to do in Japan, do I need a visa
  for China, I lost my passport, train times to Florence, traffic on the motorway, talk to a doctor,
  how to lose weight, what is the capital of France, population of Turin, who is the president of
  the USA, what time is it in Tokyo, job offer, translate this into Italian, what is seven times
  eight, what language do they speak in Brazil, what currency is used in Switzerland, how many
  holiday days do I have left, estate agent, travel agent, work life balance, how old are you,
  meaning of life, who invented the phone, best app for learning Spanish, how to make money, plan a
  trip to Greece, history of Rome, who is Bill Gates, how far is Milan from Bari, plans for the
  weekend, quanto è grande la Russia, cosa vedere a Praga, il fiume più lungo d'Europa, la montagna
  più alta d'Italia, dove si trova il Nepal, bandiera del Canada, dove andare in vacanza in estate,
  periodo migliore per andare in Thailandia, costo della vita in Portogallo, cosa fare stasera a
  Bologna, case in vendita a Milano, a che ora apre la posta, la macchina non parte, voglio cambiare
  lavoro, ricaricare la tessera della metro, ricarica della sigaretta elettronica, password del wifi
  di casa, offerte del black friday, quanti minuti ci sono in un anno, scrivi una mail al mio capo,
  comprare un divano a rate, ho perso l'ombrello, alimenti ricchi di fibra, che linea della metro va
  in centro, a che piano è la sala riunioni, chiedere le ferie al capo, ultime notizie di politica,
  codice fiscale, rinnovare la patente, rinnovo del passaporto, limite di velocità, quanto costa un
  taxi, credito formativo, copertura del divano, avviso di sciopero dei treni, il computer non si
  accende, sbloccare un livello del gioco, tecnico della lavatrice, segnale stradale, quanto
  guadagna un ingegnere, che giorno è oggi, chi sei, ti piace la musica, come si chiama tua madre,
  mi annoio, buona notte, persona più ricca del mondo, numero fortunato, aggiungere un evento al
  calendario, il caricabatterie è rotto, how large is Russia, what to see in Prague, longest river
  in Europe, highest mountain in Italy, where is Nepal located, flag of Canada, where to go on
  holiday in summer, best season to visit Thailand, cost of living in Portugal, what's on tonight in
  Bologna, houses for sale in Milan, when does the post office open, my car won't start, I want a
  career change, top up my metro travel card, recharge my vape, wifi password at the cafe, black
  friday deals, how many minutes are in a year, write an email to my boss, buy a sofa in
  instalments, I lost my umbrella, foods high in fibre, which bus line goes downtown, book a meeting
  room, ask my boss for a day off, latest politics news, zip code of Boston, renew my driving
  licence, renew my passport, speed limit, how much is a taxi, college credits, news coverage of the
  election, train strike alert, my laptop won't turn on, unlock a level in a game, pin a post on
  Instagram, bowling pin, how much does a teacher earn, what day is it today, what is your name, do
  you like music, I am bored, good night, richest person in the world, pick a random number, add an
  event to my calendar, my charger is broken, bones in the human body, how do I balance an equation,
  my drain is blocked, mi presti dei soldi, a che ora chiude la banca, aprire un conto in banca,
  quanto pesa un elefante, devo chiamare mia madre, che fine ha fatto quel politico, quanto fa il
  20% di 150, vorrei un aumento di stipendio, fa freddo in Svezia a marzo, nearest cash machine,
  what is 15% of 80, transfer money to a friend, switch off the lights, how many people live in
  China, add milk to my shopping list, is it cold in Finland in April, business plan ideas, giorni
  festivi in Austria, mi fa male la gamba, dove comprare francobolli, public holidays in Spain,
  where to buy stamps
