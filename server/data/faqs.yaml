# The default FAQs, model-written. docs/feed.md describes the format.

- id: credit-left
  category: credit
  roles: [employee]
  screen: home
  fact: credit
  it:
    question: Quanto credito mi resta?
    answer: 'Il credito residuo è in Home, accanto alla data di rinnovo. Lo hanno solo le SIM
      ricaricabili: se non lo vedi, i costi della tua linea finiscono nella fattura dell’azienda.'
    phrasings:
      - credito residuo
      - saldo
      - quanti soldi ho sulla sim
      - quanto ho sul telefono
      - dove vedo il saldo della scheda
      - quanti euro mi rimangono
      - controllare il credito
      - ho ancora soldi sul cellulare
      - sono a zero
      - sono rimasto senza credito
      - quanto c'è sulla scheda
      - vorrei conoscere il credito disponibile
      - sono in rosso
      - quanto mi resta da spendere
      - mi dice credito insufficiente
      - a quanto ammonta il mio conto telefonico
      - ho abbastanza soldi per chiamare
      - non vedo il credito
      - credito
      - sono a secco
      - quanto mi è rimasto sulla sim
      - ho ancora qualcosa sulla ricaricabile
      - quanti soldi ho
      - ho finito i soldi?
      - credito attuale del mio numero
      - quanto mi resta dell'ultima ricarica
      - il mio credito è esaurito?
      - quanto ho sul conto
      - non posso chiamare per mancanza di fondi
      - sono sotto i 5 euro
      - la prepagata è vuota
      - quanto c'è ancora sul numero
      - verifica saldo
      - mi è rimasto qualche euro
      - quanto credito c'è sul telefono di lavoro
      - disponibilità residua
      - credito a zero o negativo
      - quanto mi rimane
      - un sms dice che il credito è in esaurimento
  en:
    question: How much credit do I have left?
    answer:
      'Your remaining credit is on Home, next to the renewal date. Only prepaid SIMs have credit:
      if you see none, your line’s costs go on the company’s invoice.'
    phrasings:
      - check my balance
      - remaining credit
      - how much money is on my sim
      - what's left on my account
      - how many euros do I have
      - am I out of credit
      - where is my prepaid balance shown
      - do I still have money on the phone
      - my balance is zero
      - is there enough money to make calls
      - it says insufficient credit
      - how much can I still spend
      - current funds on my line
      - my balance is negative
      - credit
      - balance
      - how much have I got on my sim
      - how much is left on my phone
      - am I broke
      - have I run out of money
      - account balance
      - is my credit low
      - available credit on this number
      - how much is left of my last top-up
      - a recording says my funds are low
      - is my prepaid sim empty
      - how much have I got left
      - any money left on here
      - how much is on the phone
      - show my credit
      - am I in the red
      - do I have under 5 euros
      - a text says my credit is running out

- id: credit-of-lines
  category: credit
  roles: [manager]
  screen: lines
  fact: credit
  it:
    question: Dove vedo il credito di una SIM aziendale?
    answer: 'Apri Linee e scegli il numero: il credito è in cima al dettaglio. Lo hanno solo le SIM
      ricaricabili; i costi delle altre finiscono in fattura.'
    phrasings:
      - credito
      - quanto credito ha
      - credito residuo del numero
      - credito residuo di un dipendente
      - saldo delle sim aziendali
      - quanti soldi ci sono sulla linea di un collega
      - quali schede sono senza credito
      - controllare il saldo delle prepagate
  en:
    question: Where do I see the credit of a company SIM?
    answer:
      'Open Lines and choose the number: its credit is at the top. Only prepaid SIMs have credit;
      the costs of the others go on the invoice.'
    phrasings:
      - how much credit is on this number
      - an employee's balance
      - how much money is left on a staff line
      - which sims are out of credit
      - balance of our prepaid lines

- id: credit-dropped
  category: credit
  screen: usage
  it:
    question: Perché il credito è sceso?
    answer:
      In Consumi e addebiti trovi ogni addebito e accredito della linea, con data e importo. Le
      cause più comuni sono il rinnovo dell’offerta, il canone di un’opzione e il traffico non
      incluso.
    phrasings:
      - mi avete scalato dei soldi
      - il credito è sparito
      - dove sono finiti i miei soldi
      - mi mancano euro dal saldo
      - chi mi ha mangiato il credito
      - ieri avevo 10 euro e oggi 2
      - credito azzerato senza motivo
      - mi hanno tolto soldi dalla sim
      - il credito è calato
      - perché il saldo è diminuito
  en:
    question: Why has the credit gone down?
    answer:
      Usage and charges lists every charge and credit on the line, with its date and amount. The
      usual causes are the offer’s renewal, an option’s fee and traffic that is not included.
    phrasings:
      - my credit disappeared
      - where did my money go
      - balance is lower than yesterday
      - something is eating my credit
      - money was deducted from my balance
      - I had 10 euros and now I have 2
      - my credit went down overnight
      - why did my balance drop

- id: credit-for-renewal
  category: credit
  roles: [employee]
  screen: home
  fact: credit
  it:
    question: Il credito basta per il rinnovo?
    answer:
      Home ti avvisa quando il credito non copre il prossimo rinnovo, cioè il canone dell’offerta
      più quello delle opzioni attive. In quel caso ricarica prima della data di rinnovo.
    phrasings:
      - ho abbastanza soldi per il rinnovo
      - credito insufficiente per rinnovare
      - il saldo copre il canone
  en:
    question: Is my credit enough for the renewal?
    answer:
      'Home warns you when your credit will not cover the next renewal: the offer’s fee plus those
      of the active options. If it does, top up before the renewal date.'
    phrasings:
      - do I have enough money for next month
      - balance too low to renew
      - will my credit cover the monthly fee

- id: data-left
  category: usage
  roles: [employee]
  screen: home
  fact: dataLeft
  it:
    question: Quanti giga, minuti e SMS mi restano?
    answer: Home mostra quanto hai usato e quanto resta di dati, minuti e SMS nel ciclo in corso. I
      totali comprendono l’offerta e le opzioni attive.
    phrasings:
      - giga rimasti
      - quanti giga ho
      - traffico residuo
      - quanto internet mi rimane
      - ho finito i giga?
      - minuti disponibili
      - quanti messaggi posso ancora mandare
      - a che punto sono con i dati
      - quanto ho consumato questo mese
      - controllare i contatori
      - come sto messo a giga
      - quanto posso ancora navigare
      - quanti minuti ho fatto di chiamate
      - sto per finire i dati
      - quanti sms ho inviato
      - i miei consumi
      - ho sforato i minuti?
      - mi bastano i giga fino a fine mese
      - quanto ho parlato al telefono
      - sono quasi senza giga?
      - quanti giga mancano alla fine
      - quanto traffico ho fatto
      - quanti giga ho ancora prima del rinnovo
      - quanti dati mi restano nel piano
      - minuti e sms residui
      - ho ancora internet?
      - dati utilizzati finora
      - ho fatto molte videochiamate come sono messo
      - ho terminato i giga?
      - quante ore di telefonate ho fatto
      - dopo tanto streaming quanti dati ho
      - quanto ho usato con l'hotspot
      - situazione giga e minuti
      - quanto mi manca alla soglia dei giga
      - ho ancora minuti per chiamare
      - quanto ho navigato
  en:
    question: How much data, and how many minutes and SMS, do I have left?
    answer: Home shows what you have used and what is left of data, minutes and SMS in the current
      cycle. The totals include your offer and its active options.
    phrasings:
      - data left
      - how many gigs do I have
      - remaining allowance
      - how much internet have I used this month
      - am I running out of data
      - minutes remaining
      - how many texts have I sent
      - check my usage
      - did I use up all my data
      - am I close to my limit
      - how long have I talked on calls
      - will my data last until the end of the month
      - have I gone over my minutes
      - am I nearly out of data
      - how much of my bundle is left
      - how much data is left on my plan
      - gigs left before renewal
      - data balance
      - how many call minutes have I used so far
      - have I got any texts left
      - how am I doing on data
      - how much of my plan have I used
      - lots of video calls this week how much is left
      - how much data did tethering use
      - been streaming a lot do I have data
      - how far am I from my data cap
      - can I still make calls within my minutes
      - how much have I used
      - is my internet used up

- id: usage-detail
  category: usage
  screen: usage
  it:
    question: Dove vedo i consumi giorno per giorno e gli addebiti?
    answer:
      In Consumi e addebiti della linea c’è il grafico dei dati usati ogni giorno, con il roaming
      a parte, e l’elenco di addebiti e accrediti. Scegli un altro mese per vedere il passato.
    phrasings:
      - dettaglio del traffico
      - consumi del mese scorso
      - grafico giornaliero dei dati
      - in che giorno ho consumato di più
      - storico dei consumi
      - elenco addebiti e accrediti
      - quanti giga ho usato ieri
      - perché i giga finiscono così in fretta
      - dove sono finiti tutti i miei giga
      - lista movimenti della linea
      - ho bruciato 10 giga in due giorni
      - cos'è questo addebito
      - traffico di settembre
      - cosa mi sta mangiando i giga
      - consumo dati di questa settimana
      - resoconto di minuti e sms
      - consumi di gennaio
      - in quali giorni navigo di più
      - internet già finito a metà mese
      - statistiche di utilizzo
  en:
    question: Where do I see usage day by day, and the charges?
    answer:
      A line’s Usage and charges has a chart of the data used each day, with roaming set apart,
      and the list of charges and credits. Choose another month to look back.
    phrasings:
      - usage history
      - last month's consumption
      - daily data chart
      - which day did I use the most
      - breakdown of my traffic
      - list of charges and credits
      - how much data did I use yesterday
      - why is my data going so fast
      - where did all my gigabytes go
      - I burned through my data in a week
      - what is this charge
      - data used in October
      - what is eating my data
      - usage graph for this week
      - usage for the last billing period
      - consumption report
      - my usage in February
      - data already gone mid month

- id: company-usage
  category: usage
  roles: [manager]
  screen: home
  fact: dataLeft
  it:
    question: Quanto consumano le linee e i giga condivisi?
    answer:
      Home mostra quanto resta dei giga condivisi e le linee che ne usano di più. Per dati, minuti
      e SMS di un singolo numero, aprilo da Linee.
    phrasings:
      - chi consuma più giga in azienda
      - consumi di un dipendente
      - quanto resta del pool dati
      - traffico di tutte le linee
      - basket condiviso residuo
      - quanti minuti ha usato un collega
      - monitorare i consumi della squadra
      - quanti giga ci restano
      - chi sta bruciando i giga condivisi
      - il pool è quasi finito?
      - quanto traffico ha fatto questa linea
      - quale linea naviga di più
  en:
    question: How much are the lines and the shared data pool using?
    answer: Home shows what is left of the shared pool and the lines that use most of it. For one
      number’s data, minutes and SMS, open it from Lines.
    phrasings:
      - who uses the most data
      - an employee's usage
      - how much is left in the shared pool
      - team data consumption
      - heaviest users in the company
      - how many minutes has a colleague used
      - how many gigs do we have left
      - who is burning all our data
      - is the shared data nearly gone
      - usage per line
      - which lines are the data hogs

- id: usage-reset
  category: usage
  screen: usage
  fact: renewal
  it:
    question: Quando si azzerano i contatori?
    answer: Dati, minuti e SMS ripartono da zero ogni mese, nel giorno di rinnovo della linea. Il
      traffico più recente può comparire con un po’ di ritardo.
    phrasings:
      - quando tornano i giga
      - quando ripartono i minuti
      - i contatori non sono aggiornati
      - quando mi ridanno i dati
      - quando inizia il nuovo ciclo dei consumi
      - i giga non usati si accumulano
  en:
    question: When do the counters reset?
    answer: Data, minutes and SMS start again from zero each month, on the line’s renewal day. The
      latest traffic can take a little while to show.
    phrasings:
      - when does my data reset
      - when do I get my gigs back
      - the usage counter is not up to date
      - when does the allowance refresh
      - does unused data roll over

- id: top-up-how
  category: top-up
  roles: [employee]
  screen: topUp
  it:
    question: Come faccio una ricarica?
    answer:
      In Home tocca Ricarica, scegli 5, 10, 15, 25 o 50 € e paga con carta. Il credito si aggiorna
      appena il pagamento riesce.
    phrasings:
      - voglio ricaricare
      - ricarica da 10 euro
      - mettere soldi sulla sim
      - aggiungere credito
      - devo caricare il telefono
      - quali tagli di ricarica ci sono
      - posso ricaricare con la carta di credito
      - ricarica minima
      - comprare credito
      - si può ricaricare con paypal o postepay
      - fammi una ricarica al volo
      - mettimi 20 euro sul numero
      - ho finito il credito come lo ricarico
      - posso scegliere un altro importo
      - come pago la ricarica
      - caricare 15 euro sulla scheda
      - ricarica
      - ricaricare il credito
      - devo fare una ricarica
      - mi serve più credito
      - come si ricarica la sim
      - ricaricare dall'app
      - ricarica automatica
      - quali carte accettate per ricaricare
      - sono a zero devo ricaricare
      - ricaricare il mio numero
      - posso ricaricare dall'estero
      - mi servono altri 10 euro sul numero
      - rimettere soldi sul telefono
      - pagare con carta per avere credito
      - versare del credito
      - ricaricami 5 euro
      - vorrei caricare un po' di credito
      - ricarica in tabaccheria
      - ricaricare un altro numero
      - ricarica da 5 euro
  en:
    question: How do I top up?
    answer:
      On Home tap Top up, choose €5, €10, €15, €25 or €50 and pay by card. Your credit changes as
      soon as the payment succeeds.
    phrasings:
      - I want to recharge
      - add credit
      - put money on my sim
      - load 10 euros on my phone
      - what amounts can I top up
      - can I top up with a credit card
      - minimum top-up
      - buy more credit
      - can I pay with paypal or apple pay to refill
      - add funds to my balance
      - I ran out of credit and need to add some
      - stick 20 euros on my number
      - top up
      - top up my credit
      - I need more credit
      - recharge my phone
      - top up from the app
      - automatic top-up
      - which cards do you accept for top-ups
      - increase my balance
      - top up 25 euros
      - top up my other sim
      - put some cash on my phone
      - smallest amount I can add
      - pay by card to get credit
      - I need another 10 euros on my line
      - where do I top up
      - refill my prepaid sim
      - pay 10 euros onto my number

- id: top-up-history
  category: top-up
  roles: [employee]
  screen: topUps
  fact: lastTopUp
  it:
    question: Dove trovo le ricariche che ho fatto?
    answer:
      In Ricariche trovi data, importo, canale e stato di ognuna. Toccane una per il dettaglio,
      con l’identificativo della transazione.
    phrasings:
      - storico ricariche
      - ultima ricarica
      - quando ho ricaricato l'ultima volta
      - ricevuta della ricarica per la nota spese
      - elenco delle ricariche passate
      - codice della transazione
      - quanto ho ricaricato il mese scorso
      - ricariche di aprile
      - le mie ricariche
  en:
    question: Where are my past top-ups?
    answer:
      Top-ups lists the date, amount, channel and status of each. Tap one for its detail, with the
      transaction id.
    phrasings:
      - top-up history
      - my last top-up
      - when did I last recharge
      - receipt for a top-up for my expenses
      - list of previous top-ups
      - transaction id
      - top-ups in May
      - proof of a top-up

- id: top-up-missing-button
  category: top-up
  roles: [employee]
  screen: sim
  it:
    question: Perché non vedo il pulsante Ricarica?
    answer: Si ricaricano solo le SIM ricaricabili business attive. Le SIM standard sono pagate
      dall’azienda in fattura. Il tipo della tua è in Dettagli della SIM.
    phrasings:
      - la mia sim si può ricaricare
      - manca il tasto per ricaricare
      - non trovo dove ricaricare
      - la mia scheda è ricaricabile
  en:
    question: Why is there no Top up button?
    answer:
      Only active prepaid business SIMs can be topped up. Standard SIMs are paid by the company on
      its invoice. SIM details shows which type you have.
    phrasings:
      - can my sim be topped up
      - the top-up button is missing
      - I can't find where to recharge
      - is my sim prepaid

- id: company-top-ups
  category: top-up
  roles: [manager]
  screen: topUps
  it:
    question: Come si ricaricano le SIM aziendali, e dove vedo le ricariche?
    answer:
      Apri una SIM ricaricabile da Linee, tocca Ricarica e paga con carta; può farlo anche chi la
      usa. In Ricariche aziendali vedi quelle di tutte le SIM, con data, importo, canale e stato, e
      puoi filtrarle per linea.
    phrasings:
      - ricariche fatte dai dipendenti
      - ricaricare la sim di un collega
      - elenco ricariche di tutte le linee
      - quanto abbiamo speso in ricariche
      - mettere credito a un dipendente
  en:
    question: How are company SIMs topped up, and where do I see the top-ups?
    answer:
      Open a prepaid SIM from Lines, tap Top up and pay by card; its user can do so too. Company
      top-ups lists those of all SIMs, with date, amount, channel and status, and you can filter
      them by line.
    phrasings:
      - top-ups made by staff
      - top up an employee's line
      - all recharges across our lines
      - how much did we spend on top-ups
      - add money to a colleague's sim

- id: top-up-declined
  category: top-up-failed
  screen: topUps
  fact: lastTopUp
  it:
    question: Perché la ricarica non è riuscita?
    answer: Apri la ricarica in Ricariche per leggere il motivo. Una ricarica fallita non cambia il
      credito. Se la carta è stata rifiutata, controlla numero, scadenza e codice di sicurezza,
      oppure prova con un’altra.
    phrasings:
      - ricarica fallita
      - carta rifiutata
      - pagamento negato
      - la ricarica non va a buon fine
      - errore durante la ricarica
      - non mi accetta la carta
      - non riesco a ricaricare
      - la ricarica non funziona
      - transazione respinta
      - la banca ha bloccato il pagamento
      - ho provato tre volte a ricaricare ma niente
      - la carta non passa
      - ricarica ko
      - non mi fa pagare
      - pagamento non autorizzato
      - non mi prende la postepay
      - problema con la ricarica
      - la verifica della banca non va
      - ricarica annullata
      - ho provato a mettere soldi ma dà errore
      - il pagamento si blocca
      - perché non va la ricarica
      - la ricarica non è partita
      - inserisco i dati della carta e non succede niente
      - operazione non riuscita
      - la ricarica dà errore
      - ricarica rifiutata
  en:
    question: Why did a top-up fail?
    answer:
      Open it in Top-ups to read the reason. A failed top-up leaves the credit unchanged. If the
      card was declined, check its number, expiry and security code, or try another.
    phrasings:
      - top-up failed
      - card declined
      - payment rejected
      - the recharge didn't go through
      - error when topping up
      - it won't accept my card
      - I can't top up
      - top-up not working
      - transaction refused
      - my bank blocked the payment
      - tried three times to add credit with no luck
      - payment unsuccessful
      - 3d secure check fails
      - problem with my top-up
      - my card keeps bouncing
      - I tried to add money and got an error
      - it won't let me pay
      - the top-up was cancelled
      - I enter my card details and it hangs
      - my recharge was declined
      - the payment page freezes
      - top-up gives an error

- id: top-up-not-credited
  category: top-up-failed
  screen: topUps
  fact: lastTopUp
  it:
    question: Ho pagato la ricarica ma il credito non è arrivato
    answer:
      'Controlla lo stato in Ricariche. Se è in corso, la banca non ha ancora dato l’esito: non
      pagare di nuovo, il credito arriva da solo alla conferma. Se un pagamento riuscito non può
      essere accreditato, viene rimborsato sulla carta.'
    phrasings:
      - ricarica non accreditata
      - ho ricaricato ma il saldo è uguale
      - soldi scalati dalla carta ma niente credito
      - la ricarica non risulta
      - mi avete preso i soldi e non vedo la ricarica
      - ho messo 10 euro e non ci sono
      - la ricarica di ieri non è ancora arrivata
      - ho pagato ma sono ancora a zero
      - che fine ha fatto la mia ricarica
      - la banca ha addebitato ma sulla sim nulla
      - il credito non si aggiorna dopo la ricarica
      - i soldi sono usciti dal conto ma il credito è fermo
      - ho fatto la ricarica e il credito non è cambiato
      - ricarica sparita
      - ho pagato 20 euro un'ora fa dove sono
      - ricarica pagata e mai ricevuta
      - la banca conferma il pagamento ma qui niente
      - ricarica non pervenuta
      - ho pagato e non è successo nulla
      - addebitato ma non ricaricato
  en:
    question: I paid for a top-up but the credit has not arrived
    answer:
      'Check its status in Top-ups. If it is pending, the bank has not answered yet: do not pay
      again, as the credit arrives by itself once confirmed. If a successful payment cannot be
      credited, it is refunded to the card.'
    phrasings:
      - top-up not credited
      - I topped up but my balance is the same
      - money left my bank but no credit
      - my recharge is not showing
      - you took my money and I got nothing
      - I added 10 euros and it's not there
      - yesterday's top-up never came
      - paid and still at zero
      - what happened to my top-up
      - balance did not update after recharging
      - my card was charged but nothing on the sim
      - paid but the balance has not changed
      - my top-up is missing
      - I paid 20 euros an hour ago where is it
      - money gone from my account but no top-up
      - topped up and the credit has not moved
      - charged but not credited
      - the bank says paid but the app shows nothing
      - I paid and nothing happened
      - where is the credit I bought

- id: top-up-pending
  category: top-up-failed
  screen: topUps
  fact: lastTopUp
  it:
    question: 'La ricarica è ancora in corso: cosa faccio?'
    answer:
      'Se la banca chiede di autorizzare il pagamento, autorizzalo. Per il resto non serve fare
      nulla, e puoi chiudere l’app: chiediamo l’esito finché non arriva, senza mai addebitare una
      seconda volta.'
    phrasings:
      - ricarica bloccata in sospeso
      - ricarica ancora in attesa
      - la rotella del pagamento continua a girare
      - pagamento in elaborazione da ore
      - ricarica addebitata due volte
      - rimborso della ricarica
      - l'app si è chiusa mentre pagavo
      - doppio addebito sulla carta
      - mi ha buttato fuori durante il pagamento
  en:
    question: 'A top-up is still pending: what should I do?'
    answer:
      'If the bank asks you to approve the payment, approve it. Otherwise there is nothing to do,
      and you can close the app: we keep asking for the outcome until it comes, and never charge a
      second time.'
    phrasings:
      - top-up stuck
      - the payment keeps spinning
      - payment processing for hours
      - charged twice for one top-up
      - refund my recharge
      - the app crashed while I was paying
      - payment timed out
      - kicked out while trying to pay

- id: offer-current
  category: offer
  screen: offer
  fact: renewal
  it:
    question: Qual è l’offerta della linea e cosa comprende?
    answer:
      In Offerta e opzioni trovi il nome dell’offerta, il canone mensile, i giga, i minuti e gli
      SMS inclusi e le opzioni attive.
    phrasings:
      - che piano ho
      - la mia tariffa
      - quanto pago al mese
      - cosa include il mio abbonamento
      - dettagli del contratto
      - che offerta ha un dipendente
      - ho i minuti illimitati nel piano
      - costo mensile dell'offerta
      - come si chiama il mio profilo tariffario
      - quanti giga prevede la mia offerta
      - qual è il canone
      - che contratto abbiamo
      - cosa è compreso nel mio pacchetto
      - condizioni della tariffa
      - che promozione ho attiva
      - quale offerta è attiva sulla sim
      - cosa mi spetta ogni mese
      - nome del piano attuale
      - offerta
  en:
    question: Which offer is the line on, and what does it include?
    answer: Offer and options shows the offer’s name, its monthly fee, the data, minutes and SMS
      included, and the active options.
    phrasings:
      - what plan am I on
      - my tariff
      - how much do I pay a month
      - what does my subscription include
      - contract details
      - which plan does an employee have
      - does my plan have unlimited calls
      - monthly cost of the plan
      - what's in my package
      - what deal do I have
      - which bundle am I on
      - what do I get for my monthly fee
      - how many gigs does my plan come with
      - what are we paying per line
      - which offer is active on this sim
      - what am I subscribed to
      - name of my current plan
      - my offer
      - what am I entitled to each month
      - what's my monthly fee

- id: offer-renewal
  category: offer
  screen: offer
  fact: renewal
  it:
    question: Quando si rinnova l’offerta?
    answer:
      L’offerta si rinnova ogni mese nello stesso giorno, o nell’ultimo se il mese è più corto. La
      prossima data è nel riepilogo della linea.
    phrasings:
      - data di rinnovo
      - quando scade il mio piano
      - prossimo rinnovo
      - che giorno si rinnova la tariffa
      - quando mi scalate il canone
  en:
    question: When does the offer renew?
    answer:
      The offer renews on the same day each month, or on the last day of a shorter month. The next
      date is in the line’s summary.
    phrasings:
      - renewal date
      - when does my plan expire
      - next renewal
      - what day is the monthly fee taken

- id: offer-change
  category: offer
  screen: offer
  it:
    question: Come si cambia offerta?
    answer: In Offerta e opzioni tocca Cambia offerta, confronta le proposte con i consumi recenti e
      conferma. Si può fare solo sulle SIM ricaricabili business; per le altre il referente
      aziendale deve rivolgersi a un operatore.
    phrasings:
      - voglio cambiare piano
      - passare a una tariffa con più giga
      - c'è un'offerta più economica
      - quali offerte sono disponibili
      - non vedo il tasto cambia offerta
      - vorrei spendere meno al mese
      - upgrade dell'abbonamento
      - il mio piano non mi basta più
      - cambiare tariffa a un dipendente
      - avete qualcosa di più conveniente
      - passare ai giga illimitati
      - pago troppo ci sono alternative
      - listino delle tariffe
      - un piano con più minuti
      - mi conviene cambiare
      - passare all'offerta superiore
      - valutare un altro piano
      - che altre tariffe avete
      - il piano più adatto ai miei consumi
  en:
    question: How do I change offer?
    answer:
      In Offer and options tap Change offer, compare the choices with recent usage and confirm.
      Only prepaid business SIMs can do this; for the others, the company’s manager needs to ask an
      agent.
    phrasings:
      - I want to switch plan
      - move to a tariff with more data
      - is there a cheaper plan
      - which offers are available
      - there is no change offer button
      - I'd like to pay less each month
      - upgrade my subscription
      - downgrade my plan
      - my plan is too small
      - put an employee on a different tariff
      - any better deals
      - go unlimited
      - I pay too much are there alternatives
      - compare plans
      - a bigger plan
      - change my package
      - what other plans do you have
      - thinking of a different tariff
      - my plan isn't enough anymore
      - best plan for my usage
      - move to a higher tier

- id: offer-change-pending
  category: offer
  screen: offer
  it:
    question: 'Ho chiesto un cambio offerta: quando sarà attivo?'
    answer:
      La richiesta resta in attesa finché non la confermiamo, e intanto vale l’offerta attuale. In
      Offerta e opzioni vedi se è stata completata o rifiutata, con il motivo.
    phrasings:
      - cambio piano ancora in attesa
      - cambio tariffa rifiutato
      - vedo ancora la vecchia offerta
      - quando parte il nuovo piano
  en:
    question: 'I asked for an offer change: when does it apply?'
    answer: The request stays pending until we confirm it, and the current offer applies meanwhile.
      Offer and options shows whether it was done or rejected, with the reason.
    phrasings:
      - plan change still pending
      - my tariff switch was rejected
      - I still see the old plan
      - when does the new plan start

- id: promotions
  category: offer
  roles: [manager]
  screen: home
  it:
    question: Ci sono promozioni per la mia azienda?
    answer:
      Le promozioni riservate alla tua azienda sono in Home. Aprine una per leggere i dettagli e
      fino a quando è valida.
    phrasings:
      - sconti riservati
      - promo attive
      - offerte dedicate alla nostra società
  en:
    question: Are there promotions for my company?
    answer:
      Promotions reserved for your company are on Home. Open one to read its details and how long
      it is valid.
    phrasings:
      - any discounts for us
      - current promos
      - special offers for business customers

- id: savings
  category: offer
  roles: [manager]
  screen: savings
  it:
    question: Dove può risparmiare la mia azienda?
    answer: Risparmi esamina gli ultimi tre cicli e trova SIM e opzioni inutilizzate, e linee a cui
      basterebbe un’offerta più economica. Ogni proposta mostra i consumi e gli euro all’anno, e
      puoi seguirla o tenere tutto com’è.
    phrasings:
      - sim inutilizzate
      - ridurre i costi delle linee aziendali
      - paghiamo sim che nessuno usa
      - risparmi sulle linee
  en:
    question: Where could my company save?
    answer: Savings looks at the last three cycles for unused SIMs and options, and for lines that a
      cheaper offer would cover. Each finding shows its usage and euros a year, and you can act on
      it or keep things as they are.
    phrasings:
      - unused sims
      - cut the cost of our lines
      - we pay for sims that nobody uses
      - savings on our lines

- id: options-add
  category: options
  roles: [employee]
  screen: offer
  it:
    question: Come attivo un’opzione o aggiungo giga?
    answer:
      'Con una SIM ricaricabile business apri Offerta e opzioni, scegli l’opzione e conferma: il
      costo è mostrato prima. Con una SIM standard le opzioni le attiva il referente aziendale.'
    phrasings:
      - comprare giga extra
      - mi servono più giga
      - pacchetto aggiuntivo
      - ho finito i giga posso averne altri
      - aggiungere minuti
      - quali opzioni posso attivare
      - attivare un servizio in più
      - pacchetto sms
      - altri dati solo per questo mese
      - opzione chiamate internazionali
      - giga in più senza cambiare offerta
      - attivare la segreteria
      - aggiungere un'opzione al mio piano
      - voglio 5 giga in più
      - si possono avere altri minuti
      - opzioni disponibili
      - aumentare i giga
      - che pacchetti vendete
      - opzione per chiamare verso l'estero
      - prendere altri giga
      - opzioni
  en:
    question: How do I add an option or more data?
    answer:
      'With a prepaid business SIM, open Offer and options, choose the option and confirm: the fee
      is shown first. With a standard SIM, your company’s manager activates options.'
    phrasings:
      - buy extra data
      - I need more gigs
      - add-on pack
      - I ran out of data can I get some more
      - add minutes
      - which add-ons can I activate
      - data booster
      - sms bundle
      - more data just for this month
      - international calls option
      - extra gigs without changing plan
      - enable voicemail
      - add a bolt-on to my plan
      - get another 5 gb
      - can I buy more minutes
      - available options
      - top up my data
      - extra texts
      - what add-ons do you sell
      - tack on some more data
      - options
      - I need a data pack

- id: options-manage
  category: options
  roles: [manager]
  screen: lines
  it:
    question: Come attivo un’opzione su una linea?
    answer:
      Apri la linea da Linee, vai in Offerta e opzioni, scegli l’opzione e conferma. Il costo è
      mostrato prima, e la richiesta compare sulla linea con il suo stato.
    phrasings:
      - aggiungere giga a un dipendente
      - attivare un pacchetto sulla sim di un collega
      - gestire le opzioni delle sim
      - dare più dati a un commerciale
      - abilitare un servizio aggiuntivo su più linee
      - attivare l'opzione estero a un dipendente
      - più internet per un collega per qualche giorno
  en:
    question: How do I activate an option on a line?
    answer:
      Open the line from Lines, go to Offer and options, choose the option and confirm. The fee is
      shown first, and the request appears on the line with its status.
    phrasings:
      - add data to an employee's sim
      - enable a pack for a colleague
      - manage add-ons on our sims
      - give a worker more gigs
      - turn on an extra service for several lines
      - add a travel pass to a staff line
      - a colleague needs more internet for a week

- id: options-in-bulk
  category: options
  roles: [manager]
  screen: lines
  it:
    question: Come attivo o tolgo un’opzione su molte linee insieme?
    answer: In Linee scegli Modifica più linee, seleziona le linee o tutte quelle filtrate, poi
      l’opzione e, se vuoi, il suo ultimo giorno. Prima di confermare vedi il costo totale e le
      linee escluse.
    phrasings:
      - modifica massiva
      - attivare un pacchetto a tutta la squadra
      - stessa opzione su tutte le sim
      - opzione a tempo per trenta linee
  en:
    question: How do I add or remove an option on many lines at once?
    answer:
      In Lines choose Bulk change, select the lines or all that match the filters, then the option
      and, if you like, its last day. You see the total cost and the lines left out before you
      confirm.
    phrasings:
      - bulk change
      - add a pack for the whole team
      - the same option on all sims
      - an option with an end date for thirty lines

- id: options-remove
  category: options
  screen: offer
  it:
    question: Quali opzioni sono attive, e come se ne disattiva una?
    answer:
      Offerta e opzioni elenca le opzioni attive con il loro canone, e da lì si disattivano. Può
      farlo il referente aziendale e, su una SIM ricaricabile business, anche chi la usa.
    phrasings:
      - togliere un'opzione
      - disdire un pacchetto
      - servizi attivi sulla linea
      - non voglio più i giga extra
      - quanto costano le opzioni
      - rimuovere un servizio a pagamento che non ho chiesto
      - che extra ho attivi
      - disattivare i servizi a sovrapprezzo
      - togliere un extra a una linea
      - mi ritrovo un servizio mai attivato
      - levare un'opzione messa per sbaglio
  en:
    question: Which options are active, and how do I remove one?
    answer:
      Offer and options lists the active options with their fees, and lets you remove them. The
      company’s manager can do so and, on a prepaid business SIM, so can its user.
    phrasings:
      - cancel an add-on
      - turn off a pack
      - active services on the line
      - I no longer want the extra data
      - what do the options cost
      - get rid of a paid service I never asked for
      - what extras am I paying for
      - remove an option from a line
      - disable premium services
      - unsubscribe from a pack
      - drop an option

- id: options-pending
  category: options
  screen: offer
  it:
    question: Perché l’opzione richiesta non è ancora attiva?
    answer:
      Ogni richiesta resta in attesa finché non la confermiamo; poi l’opzione compare tra quelle
      attive. Se è stata rifiutata trovi il motivo sulla linea. Non serve ripeterla.
    phrasings:
      - attivazione opzione in attesa
      - richiesta di opzione rifiutata
      - quanto ci vuole per attivare il pacchetto
      - stato della richiesta di giga extra
  en:
    question: Why is a requested option not active yet?
    answer: Each request stays pending until we confirm it; then the option appears among the active
      ones. If it was rejected, the line shows the reason. There is no need to ask again.
    phrasings:
      - option activation pending
      - add-on request rejected
      - how long until the pack starts
      - status of my extra data request

- id: alerts-thresholds
  category: alerts
  roles: [employee]
  screen: thresholds
  it:
    question: Come ricevo un avviso prima di finire giga, minuti o SMS?
    answer:
      Gli avvisi all’80% e al 100% di dati, minuti e SMS sono già attivi, e ognuno arriva una sola
      volta per ciclo. Puoi accenderli o spegnerli per ogni SIM.
    phrasings:
      - avvisami quando sto per finire i giga
      - impostare una soglia
      - notifica all'80%
      - allarme consumi
      - voglio essere avvertito prima di sforare
      - mandatemi un messaggio quando finiscono i minuti
      - attivare le notifiche di soglia
      - cambiare la percentuale dell'avviso
      - fatemi sapere quando arrivo al limite
      - ditemelo prima che finiscano i dati
      - vorrei un sms quando sto finendo i giga
      - l'app può avvisarmi se consumo troppo
      - perché ho ricevuto un messaggio sull'80%
      - mettere un limite di avviso sui dati
      - avviso di credito basso
      - non voglio restare senza giga senza preavviso
      - impostazioni degli avvisi
      - vorrei saperlo in anticipo quando sto per sforare
      - essere informato quando mancano pochi giga
      - avvisi
      - un promemoria sui minuti
      - l'app mi dice quando sto finendo i giga
  en:
    question: How do I get a warning before data, minutes or SMS run out?
    answer:
      Alerts at 80% and 100% of data, minutes and SMS are on from the start, and each comes once a
      cycle. You can turn them on or off for each SIM.
    phrasings:
      - warn me when my data is low
      - set a threshold
      - notification at 80%
      - usage alarm
      - let me know before I go over
      - text me when my minutes are nearly gone
      - turn on usage alerts
      - change the alert percentage
      - tell me when I reach the limit
      - ping me when I'm almost out of gigs
      - can the app warn me if I use too much
      - why did I get a message about 80%
      - set up a data limit warning
      - I want a message when I'm running out
      - low credit alert
      - I don't want to run out by surprise
      - buzz me when most of my minutes are used
      - alert settings
      - alerts
      - I'd like advance notice before the data runs out
      - does the app tell me when I'm running low

- id: alerts-company
  category: alerts
  roles: [manager]
  screen: inbox
  it:
    question: Quali avvisi riceve il referente?
    answer: Ti avvisiamo per fatture scadute, metodo di pagamento non valido, dati all’estero di una
      linea all’80%, giga condivisi all’80% ed esauriti, linee fisse attivate, esito delle richieste
      e promozioni. Le soglie della singola SIM arrivano a chi la usa.
    phrasings:
      - avviso quando finiscono i giga condivisi
      - notifica per le fatture scadute
      - essere avvisato se un collega supera la soglia all'estero
      - allerta dati in roaming
      - voglio sapere subito quando qualcuno supera il limite
      - promemoria di scadenza
      - mandatemi una mail quando una fattura scade
      - vengo informato se il pool si esaurisce
  en:
    question: Which alerts does a manager get?
    answer:
      We tell you about overdue invoices, an invalid payment method, a line’s data abroad at 80%,
      the shared pool at 80% and used up, activated fixed lines, decided requests and promotions. A
      single SIM’s thresholds go to its user.
    phrasings:
      - alert when the shared pool runs out
      - notify me of overdue invoices
      - be warned if a colleague passes the threshold abroad
      - roaming data alert
      - I want to be told when staff exceed their allowance
      - due date reminder
      - email me when an invoice becomes overdue
      - will I be informed if the pool is exhausted

- id: alerts-missing
  category: alerts
  screen: settings
  it:
    question: Perché non ricevo le notifiche?
    answer:
      Controlla che quel tipo di avviso sia attivo in Impostazioni e che il telefono consenta le
      notifiche dell’app. Anche senza il permesso, gli avvisi restano nell’elenco delle notifiche.
      Ciò che è illimitato non ha soglie.
    phrasings:
      - non mi arrivano gli avvisi
      - le push non funzionano
      - ho finito i giga e nessuno mi ha avvertito
      - dove trovo le notifiche vecchie
      - ho negato il permesso per le notifiche
      - l'avviso è arrivato in ritardo
      - non sono stato informato del superamento
  en:
    question: Why am I not getting notifications?
    answer: Check that the type of alert is on in Settings and that your phone allows the app’s
      notifications. Even without that permission, alerts stay in your inbox in the app. Unlimited
      allowances have no thresholds.
    phrasings:
      - alerts don't arrive
      - push is not working
      - my data ran out and nobody told me
      - where are my old notifications
      - I denied the notification permission
      - the alert came late
      - I wasn't informed that I went over

- id: alerts-off
  category: alerts
  screen: settings
  it:
    question: Come scelgo o disattivo gli avvisi?
    answer: 'In Impostazioni scegli quali tipi di avviso ricevere. Ad app chiusa arrivano per SMS ai
      dipendenti e per e-mail ai referenti, promozioni escluse: anche questo si può spegnere.'
    phrasings:
      - troppe notifiche
      - basta avvisi
      - silenziare le notifiche delle promozioni
      - non voglio più gli sms di avviso
      - ricevere gli avvisi via mail
      - preferenze di notifica
      - smettete di mandarmi messaggi sui consumi
      - non voglio più ricevere promo e pubblicità
  en:
    question: How do I choose or turn off alerts?
    answer: 'In Settings, choose which types of alert you get. When the app is closed they reach
      employees by SMS and managers by e-mail, promotions excepted: that can be turned off too.'
    phrasings:
      - too many notifications
      - stop the warnings
      - mute promo notifications
      - no more alert texts
      - get alerts by email
      - notification preferences
      - stop sending me messages about my usage
      - silence the popups
      - opt out of promotional messages

- id: roaming-prices
  category: roaming
  screen: abroad
  fact: countryPrices
  it:
    question: Quanto costa usare il telefono all’estero?
    answer: 'In Estero cerca il paese: trovi la sua zona, i prezzi di chiamate, SMS e dati, e se è
      incluso nell’offerta della SIM.'
    phrasings:
      - tariffe roaming
      - vado in Francia quanto pago
      - prezzi per gli Stati Uniti
      - posso usare i giga in Spagna
      - chiamare da Londra costa
      - parto per Dubai la settimana prossima
      - trasferta in Cina
      - sono fuori dall'Italia pago di più
      - internet in Germania
      - un dipendente va in Brasile
      - ricevere chiamate all'estero si paga
      - il telefono funziona in Marocco
      - costo di un sms dal Giappone
      - navigare in vacanza in Grecia
      - la mia offerta vale in Portogallo
      - telefonare in nave o in crociera
      - roaming
      - sarò in Svezia per una fiera ci sono costi
      - posso usare la sim in Polonia
      - mando dei tecnici in Romania
      - i minuti valgono in Belgio
      - domani vado in Svizzera
      - ho un volo per Tokyo il telefono andrà
      - whatsapp dall'hotel in Egitto si paga
      - fiera a Chicago non voglio sorprese in bolletta
      - sono al confine e si aggancia alla rete straniera
      - in Danimarca vale come in Italia
      - chiamare l'Italia dal Perù
  en:
    question: What does it cost to use the phone abroad?
    answer: Search for the country in Abroad to see its zone, the prices of calls, SMS and data, and
      whether the SIM’s offer includes it.
    phrasings:
      - roaming rates
      - I'm going to France what will I pay
      - prices for the USA
      - can I use my data in Spain
      - cost of calling from London
      - flying to Dubai next week
      - business trip to China
      - do I pay more outside Italy
      - internet in Germany
      - an employee is travelling to Brazil
      - am I charged for incoming calls overseas
      - will my phone work in Morocco
      - price of a text from Japan
      - does my plan cover Portugal
      - extra charges in Canada
      - calling home from India
      - roaming
      - I'll be in Sweden for a conference any costs
      - can I use my sim in Poland
      - sending engineers to Romania
      - do my minutes count in Belgium
      - off to Switzerland tomorrow
      - my flight lands in Tokyo will I have data
      - using maps and whatsapp in Egypt
      - layover in Qatar is it safe to use data
      - avoid bill shock in Mexico
      - taking my phone to Kenya
      - is Denmark the same as at home

- id: roaming-included
  category: roaming
  screen: abroad
  fact: countryPrices
  it:
    question: Svizzera e Regno Unito sono inclusi come l’Unione Europea?
    answer:
      'No: non fanno parte della zona UE, quindi controlla i prezzi prima di partire. Estero ti
      dice se un paese è incluso e quanti giga per l’estero restano sulla SIM.'
    phrasings:
      - il roaming in Europa è gratis
      - quali paesi sono inclusi
      - quanti giga ho in UE
      - la Svizzera è compresa
      - dopo la brexit si paga
      - in che zona è la Turchia
      - limite dati all'estero
      - paesi extra UE
  en:
    question: Are Switzerland and the United Kingdom included like the European Union?
    answer: 'No: they are not in the EU zone, so check the prices before you leave. Abroad tells you
      whether a country is included and how much of the SIM’s data abroad is left.'
    phrasings:
      - is roaming free in Europe
      - which countries are included
      - how much data do I get in the EU
      - is Switzerland included
      - do I pay after brexit
      - which zone is Turkey in
      - data limit abroad

- id: roaming-partners
  category: roaming
  screen: abroad
  fact: countryPrices
  it:
    question: Quali operatori e servizi trovo in un altro paese?
    answer:
      'In Estero ogni paese ha i suoi operatori partner e i servizi disponibili: voce, SMS, dati e
      5G. Apri la schermata prima di partire e l’elenco resterà consultabile anche senza rete.'
    phrasings:
      - a quale rete mi aggancio in Austria
      - c'è il 5g in Corea
      - operatori partner in Egitto
      - che gestore scelgo a New York
      - c'è copertura in Albania
      - accordi di roaming
  en:
    question: Which operators and services are there in another country?
    answer:
      'In Abroad each country has its partner operators and available services: voice, SMS, data
      and 5G. Open the screen before you leave, and the list stays readable with no network.'
    phrasings:
      - which network do I connect to in Austria
      - is there 5g in Korea
      - partner carriers in Egypt
      - what provider should I pick in New York
      - is there coverage in Albania
      - roaming agreements

- id: roaming-no-service
  category: roaming
  screen: abroad
  it:
    question: 'All’estero il telefono non si collega: cosa controllo?'
    answer:
      Attiva il roaming dati nelle impostazioni del telefono e riavvialo. Se non basta, scegli a
      mano uno degli operatori partner elencati in Estero. Con una SIM ricaricabile controlla anche
      il credito.
    phrasings:
      - sono in Croazia e internet non va
      - devo attivare il roaming
      - appena atterrato e non ho segnale
      - all'estero non prende
      - non riesco a chiamare da Parigi
      - disattivare il roaming
  en:
    question: 'My phone will not connect abroad: what should I check?'
    answer:
      Turn on data roaming in the phone’s settings and restart it. If that is not enough, pick by
      hand one of the partner operators listed in Abroad. With a prepaid SIM, check the credit too.
    phrasings:
      - I'm in Croatia and the internet doesn't work
      - do I need to enable roaming
      - just landed and have no signal
      - no service overseas
      - can't make calls from Paris
      - turn off roaming

- id: coverage-check
  category: coverage
  screen: coverage
  it:
    question: Come verifico la copertura in un luogo?
    answer: In Copertura cerca un comune o un indirizzo in Italia, tocca la mappa o usa la tua
      posizione. Vedrai la qualità di 2G, 4G e 5G in quel punto.
    phrasings:
      - mappa della copertura
      - prende a Bologna
      - c'è campo in montagna
      - com'è il segnale in Sardegna
      - la mia zona è coperta
      - si naviga bene a Matera
      - apriamo una sede a Lecce com'è la rete
      - verificare la ricezione a un indirizzo
      - il telefono funziona in Val d'Aosta
      - qualità della rete in provincia
      - arriva il segnale nel mio paese
      - vado in cantiere vicino Cuneo avrò linea
      - copertura
      - copertura in via Mazzini
      - come prende dalle parti di Rieti
      - al mare prende bene?
      - c'è rete a Potenza
      - prende in autostrada e in galleria
      - come va internet a Pisa
      - lì il telefono va?
      - com'è messa la rete dalle mie parti
      - mi trasferisco in campagna prende?
  en:
    question: How do I check coverage at a place?
    answer:
      In Coverage, search for a town or an address in Italy, tap the map or use your location. You
      will see the quality of 2G, 4G and 5G at that point.
    phrasings:
      - coverage map
      - is there signal in Bologna
      - reception in the mountains
      - how good is the network in Sardinia
      - is my area covered
      - will my phone work in Tuscany
      - we're opening a site in Lecce how is the network
      - check reception at an address
      - will I get service in the countryside
      - mobile internet quality near Naples
      - coverage
      - signal strength around Rieti
      - do you cover Potenza
      - is the network any good at the seaside
      - coverage on my street
      - will I have internet in Pisa
      - signal on the train to Milan
      - will I be able to get online in a village
      - do you have masts near here
      - how is the network around my place

- id: coverage-5g
  category: coverage
  screen: coverage
  it:
    question: Dove c’è il 5G?
    answer: In Copertura scegli il livello 5G della mappa, o cerca un luogo. Per usarlo serve un
      telefono che lo supporti.
    phrasings:
      - il 5g arriva a Torino
      - città coperte dal 5g
      - qui vado solo in 4g
      - c'è il 4g dove abito
      - non vedo il 5g
  en:
    question: Where is there 5G?
    answer:
      In Coverage choose the map’s 5G layer, or search for a place. You need a phone that supports
      it.
    phrasings:
      - is 5g available in Turin
      - cities with 5g
      - I only get 4g here
      - is there lte where I live

- id: coverage-poor
  category: coverage
  screen: coverage
  it:
    question: 'Il segnale è debole o internet è lento: cosa faccio?'
    answer:
      Guarda in Copertura la qualità prevista dove ti trovi; al chiuso può essere più bassa. Se è
      buona, attiva e disattiva la modalità aereo e controlla di avere ancora giga. Se il problema
      resta, chiedi di un operatore.
    phrasings:
      - non prende
      - non ho campo
      - nessun servizio
      - ho una sola tacca in ufficio
      - cadono le chiamate
      - connessione lentissima
      - in magazzino il telefono è morto
      - la rete non va
      - solo chiamate di emergenza
      - qui non c'è linea
      - si sente a scatti
      - a casa non si riesce a telefonare
      - il cellulare prende male
      - perdo sempre il segnale
      - in galleria cade la linea
      - in cantina o al piano interrato non ho linea
      - da ieri zero rete
      - non mi sentono quando chiamo
      - internet non va
  en:
    question: 'The signal is weak or the internet is slow: what can I do?'
    answer: See in Coverage what quality to expect where you are; indoors it can be lower. If it is
      good, turn airplane mode on and off, and check that you have data left. If the problem stays,
      ask for an agent.
    phrasings:
      - no signal
      - bad reception
      - no service here
      - only one bar in the office
      - calls keep dropping
      - connection is very slow
      - dead zone in the warehouse
      - the network is down
      - emergency calls only
      - patchy signal at home
      - I can't make calls from my house
      - I keep losing signal indoors
      - no network in the basement
      - people can barely hear me on calls
      - calls cut out
      - internet crawls
      - my phone is always out of range
      - internet is not working

- id: pin-puk-find
  category: pin-puk
  roles: [employee]
  screen: sim
  it:
    question: Dove trovo PIN e PUK?
    answer:
      Apri Dettagli della SIM e reinserisci la tua password per vederli. Tornano nascosti quando
      esci dalla schermata. Per sicurezza non li comunichiamo mai in chat.
    phrasings:
      - codice puk
      - ho dimenticato il pin
      - non ricordo il pin della sim
      - recuperare il puk
      - ho perso la tessera con i codici
      - il telefono mi chiede un codice all'accensione
      - qual è il mio pin
      - perché serve la password per vedere il puk
      - cambiare il pin
      - pin
      - ho perso il puk
      - mi serve il pin della nuova scheda
      - ho riacceso il telefono e vuole quattro cifre
      - ho buttato la confezione con i codici della sim
  en:
    question: Where do I find my PIN and PUK?
    answer:
      Open SIM details and enter your password again to see them. They are hidden again when you
      leave the screen. For safety, we never give them out in chat.
    phrasings:
      - puk code
      - I forgot my pin
      - can't remember the sim pin
      - retrieve my puk
      - I lost the card with the codes
      - the phone asks for a code when I switch it on
      - what is my pin
      - why do I need my password to see the puk
      - change the pin
      - puk
      - I lost my pin
      - pin of my new sim
      - after a restart it wants a four digit number
      - I rebooted and it asks for a code
      - I threw away the sim packaging

- id: pin-puk-of-line
  category: pin-puk
  roles: [manager]
  screen: lines
  it:
    question: Come recupero il PUK di un dipendente?
    answer:
      Apri la linea da Linee, vai in Dettagli della SIM e reinserisci la tua password. Anche chi
      usa la SIM può vederlo dal proprio accesso, su qualsiasi dispositivo.
    phrasings:
      - puk di una sim aziendale
      - un collega ha dimenticato il pin
      - codici di sblocco delle schede
  en:
    question: How do I get an employee’s PUK?
    answer:
      Open the line from Lines, go to SIM details and enter your password again. The SIM’s user
      can also see it from their own login, on any device.
    phrasings:
      - puk of a company sim
      - a colleague forgot their pin
      - unlock codes for our sims

- id: pin-locked
  category: pin-puk
  screen: sim
  it:
    question: 'La SIM è bloccata dopo tre PIN sbagliati: come la sblocco?'
    answer:
      'Digita sul telefono il PUK, che trovi in Dettagli della SIM anche da un altro dispositivo,
      e scegli un nuovo PIN. Non tirare a indovinare: dopo dieci PUK sbagliati la SIM va
      sostituita.'
    phrasings:
      - sim bloccata
      - ho sbagliato il codice tre volte
      - sbloccare la scheda
      - mi si è bloccata la sim
      - troppi tentativi con il pin
      - codice di sblocco
      - mi chiede un codice di 8 cifre
      - mi resta un solo tentativo
      - ho bloccato la sim sbagliando il codice
      - un dipendente ha bloccato la scheda con il pin errato
  en:
    question: 'The SIM is locked after three wrong PINs: how do I unlock it?'
    answer:
      'Type the PUK on the phone and choose a new PIN. You find it in SIM details, from another
      device too. Do not guess: after ten wrong PUKs the SIM must be replaced.'
    phrasings:
      - sim locked
      - I typed the wrong code three times
      - unblock my sim card
      - my sim is blocked and wants a code
      - too many pin attempts
      - unlock code
      - it asks for an 8 digit code
      - one attempt left
      - unblocking key
      - I blocked my sim with the wrong code

- id: sim-details
  category: pin-puk
  screen: sim
  it:
    question: Dove trovo l’ICCID e gli altri dati della SIM?
    answer:
      Dettagli della SIM mostra numero, ICCID (il seriale stampato sulla scheda), tipo di SIM e
      data di attivazione.
    phrasings:
      - seriale della sim
      - codice iccid
      - che tipo di sim ho
      - quando è stata attivata la scheda
  en:
    question: Where do I find the ICCID and the SIM’s other details?
    answer:
      SIM details shows the number, the ICCID (the serial printed on the card), the SIM type and
      the activation date.
    phrasings:
      - sim serial number
      - iccid
      - what type of sim do I have
      - sim activation date

- id: lost-own-sim
  category: lost-sim
  roles: [employee]
  screen: lostOrStolen
  it:
    question: 'Ho perso il telefono o me l’hanno rubato: cosa faccio?'
    answer:
      Blocca subito la SIM da Furto o smarrimento, con la tua password e da qualsiasi dispositivo.
      I referenti vengono avvisati, e possono bloccarla loro se non hai una password. In caso di
      furto fai anche denuncia.
    phrasings:
      - sim smarrita
      - furto del cellulare
      - bloccare la sim
      - mi hanno fregato il telefono
      - non trovo più il cellulare
      - ho lasciato il telefono in treno
      - bloccate subito il mio numero
      - mi hanno scippato la borsa con dentro il telefono
      - sospendere la linea
      - ho paura che qualcuno usi la mia scheda
      - telefono sparito
      - mi hanno rubato il cellulare a Barcellona
      - ho dimenticato lo smartphone in taxi
      - ho perso il cellulare
      - mi hanno rubato l'iphone
      - telefono rubato dall'auto
      - ho perso il telefono al ristorante
      - sono stato derubato
      - mi hanno portato via lo zaino con il telefono
      - rubati portafoglio e cellulare
      - ho smarrito il tablet con la sim
      - ho lasciato il cellulare in albergo
      - il cellulare mi è caduto dalla tasca e non lo ritrovo
      - qualcun altro ha la mia sim
      - mi hanno preso il telefono
  en:
    question: 'My phone is lost or stolen: what do I do?'
    answer:
      To block the SIM, open Lost or stolen on any device and enter your password. Your managers
      are told, and can block it for you if you have no password. Report a theft to the police
      too.
    phrasings:
      - lost sim
      - someone stole my mobile
      - block my sim
      - my phone got nicked
      - I can't find my phone
      - I left my phone on the train
      - freeze my number now
      - my bag was taken with the phone inside
      - suspend the line
      - I'm afraid somebody is using my sim
      - my phone is missing
      - pickpocketed in Barcelona
      - my phone is gone
      - I lost my phone
      - my iphone was stolen
      - phone stolen from my car
      - I lost my phone at a restaurant
      - I was robbed
      - someone took my backpack and phone
      - wallet and phone stolen
      - lost the tablet with its sim
      - I left my mobile at the hotel
      - the phone fell out of my pocket
      - bar my number
      - my handset was stolen
      - somebody else has my sim
      - report a lost device

- id: lost-company-sim
  category: lost-sim
  roles: [manager]
  screen: lostOrStolen
  it:
    question: 'Un dipendente ha perso il telefono: come blocco la SIM?'
    answer: Apri la linea da Linee, vai in Furto o smarrimento e blocca la SIM. Da subito non dà più
      accesso all’app e la password dell’assegnatario viene annullata; chiamate e dati si fermano
      alla nostra conferma. In caso di furto fai anche denuncia.
    phrasings:
      - hanno rubato il cellulare a un collega
      - bloccare una linea aziendale
      - smarrimento di una sim della ditta
      - sospendere la scheda di un dipendente
      - disattivare subito una sim
  en:
    question: 'An employee lost their phone: how do I block the SIM?'
    answer: To block the SIM, open the line from Lines and go to Lost or stolen. At once it gives no
      access to the app, and the holder’s password is voided; calls and data stop when we confirm.
      Report a theft to the police too.
    phrasings:
      - a colleague's mobile was stolen
      - block a company line
      - one of our sims went missing
      - suspend a worker's sim
      - deactivate a sim immediately

- id: sim-replacement
  category: lost-sim
  screen: lostOrStolen
  it:
    question: Come si ottiene una SIM sostitutiva, o si riattiva una ritrovata?
    answer: Dopo il blocco, un referente può sbloccare la SIM o ordinarne una nuova con lo stesso
      numero, da Furto o smarrimento. Anche una SIM guasta va prima bloccata.
    phrasings:
      - duplicato della sim
      - nuova scheda con lo stesso numero
      - sostituire la sim
      - ho ritrovato il telefono
      - la sim è rotta
      - sim smagnetizzata
  en:
    question: How do I get a replacement SIM, or restore one that was found?
    answer:
      Once the SIM is blocked, a manager can unblock it or order a new one with the same number,
      in Lost or stolen. A damaged SIM must be blocked first too.
    phrasings:
      - duplicate sim
      - new sim card with the same number
      - replace my sim
      - I found my phone again
      - my sim is damaged

- id: link-sim
  category: linked-sims
  roles: [employee]
  screen: linkedSims
  it:
    question: Come collego un’altra SIM al mio accesso?
    answer:
      In Impostazioni apri SIM collegate, aggiungi il numero e inserisci il codice che gli arriva
      per SMS. Deve essere una linea mobile attiva della tua azienda. Poi passi da una SIM all’altra
      in Home.
    phrasings:
      - aggiungere una seconda sim
      - associare un altro numero
      - ho due sim posso vederle insieme
      - gestire anche la scheda del tablet
      - più numeri con un solo account
      - passare da una sim all'altra
      - non arriva il codice per collegare la sim
      - vedere l'altra mia linea nell'app
      - abbinare la sim della chiavetta
      - ho due telefoni aziendali
      - mettere un altro numero sul mio profilo
      - posso controllare anche un'altra sim
      - devo fare due account per due numeri
      - cambiare sim nell'app
      - aggiungere una sim
      - registrare un'altra linea
      - seguire anche la sim del router portatile
      - dove inserisco il secondo numero
      - avere più numeri nell'app
  en:
    question: How do I link another SIM to my login?
    answer:
      In Settings open Linked SIMs, add the number and enter the code that it gets by SMS. It must
      be an active mobile line of your company. Then switch between SIMs on Home.
    phrasings:
      - add a second sim
      - attach another number
      - I have two sims can I see both
      - manage my tablet's sim too
      - several numbers under one account
      - switch between my sims
      - the code to link a sim doesn't arrive
      - see my other line in the app
      - connect an extra sim to my profile
      - I have two work phones
      - can I also check another sim
      - do I need two logins for two numbers
      - change which sim the app shows
      - add a sim
      - add a number to my account
      - flip between my numbers
      - can one login handle two lines
      - phone and tablet both in the app
      - more than one number in the app

- id: link-limit
  category: linked-sims
  roles: [employee]
  screen: linkedSims
  it:
    question: Quante SIM posso collegare?
    answer: Fino a due oltre alla tua, quindi tre in tutto. Per aggiungerne un’altra devi prima
      rimuoverne una.
    phrasings:
      - numero massimo di sim
      - non mi fa aggiungere la terza sim
      - limite di schede associate
      - il tasto aggiungi sim è disattivato
      - quanti numeri posso gestire
      - una quarta sim
  en:
    question: How many SIMs can I link?
    answer: Up to two besides your own, so three in all. To add another, remove one first.
    phrasings:
      - maximum number of sims
      - it won't let me add a third sim
      - limit on additional sims
      - add sim is greyed out
      - how many numbers can I manage
      - a fourth sim

- id: unlink-sim
  category: linked-sims
  roles: [employee]
  screen: linkedSims
  it:
    question: Come rimuovo una SIM collegata?
    answer:
      'In SIM collegate scegli la SIM e rimuovila: la linea resta attiva, solo non la vedi più. La
      tua SIM principale non si può rimuovere. Puoi anche vedere chi ha collegato la tua, e
      togliergli l’accesso.'
    phrasings:
      - scollegare una sim
      - togliere un numero dal mio account
      - eliminare la seconda scheda
      - dissociare la sim principale
      - chi vede la mia linea
      - togliere l'altra linea dall'app
  en:
    question: How do I remove a linked SIM?
    answer:
      'In Linked SIMs choose the SIM and remove it: the line stays active, you just no longer see
      it. Your primary SIM cannot be removed. You can also see who has linked yours, and end their
      access.'
    phrasings:
      - unlink a sim
      - take a number off my account
      - delete the second sim
      - detach the primary sim
      - who can see my line
      - drop a line from my profile
      - remove the sim I added

- id: staff-linked-sims
  category: linked-sims
  roles: [manager]
  screen: lines
  it:
    question: Un dipendente può gestire più SIM con un solo accesso?
    answer:
      'Sì: da SIM collegate può aggiungere fino a due altre linee mobili attive dell’azienda, con
      il codice SMS che arriva a ciascuna, e rimuoverle quando vuole. A te non serve collegarle: le
      vedi tutte in Linee.'
    phrasings:
      - associare due numeri a un collega
      - collegare una seconda sim a un dipendente
  en:
    question: Can an employee manage several SIMs with one login?
    answer:
      'Yes: in Linked SIMs they can add up to two more of the company’s active mobile lines, with
      the SMS code that each gets, and remove them at any time. You need not link any: you see them
      all in Lines.'
    phrasings:
      - link two numbers to a colleague
      - give an employee a second sim on their account

- id: leaver
  category: holders
  roles: [manager]
  screen: lines
  it:
    question: 'Un dipendente lascia l’azienda: come passo la linea a un altro?'
    answer: 'Apri la linea, vai in Accessi e passaggio di linea e revoca l’accesso: nessuno potrà
      entrare con quella SIM finché non assegni la linea a qualcuno. Il nuovo assegnatario non
      vede consumi, addebiti e ricariche dei giorni precedenti.'
    phrasings:
      - revocare l'accesso a un ex dipendente
      - un collega si è dimesso
      - dipendente licenziato
      - riassegnare una sim
      - dare la linea a un nuovo assunto
      - chi ha accesso a una linea
  en:
    question: 'An employee is leaving: how do I hand their line over?'
    answer:
      'Open the line, go to Access and hand-over and end the access: nobody can sign in with that
      SIM until you give the line to someone. The next holder sees no usage, charge or top-up from
      earlier days.'
    phrasings:
      - revoke a former employee's access
      - a colleague has resigned
      - a leaver still has the sim
      - reassign a sim
      - give the line to a new hire
      - who has access to a line

- id: holder-names
  category: holders
  roles: [manager]
  screen: lines
  it:
    question: Come indico assegnatario e centro di costo delle linee?
    answer:
      'Apri una linea e scegli Assegnatario e centro di costo. Per molte linee, in Linee scegli
      Importa o esporta e carica il tuo file CSV o Excel: vedi che cosa cambia prima di
      applicarlo.'
    phrasings:
      - dare un nome a una linea
      - importare gli assegnatari da un file
      - esportare le linee con i nomi
      - cambiare centro di costo
  en:
    question: How do I set the holder and cost centre of our lines?
    answer:
      'Open a line and choose Holder and cost centre. For many lines, choose Import or export in
      Lines and upload your CSV or Excel file: you see what would change before you apply it.'
    phrasings:
      - put a name on a line
      - import holders from a file
      - export the lines with their names
      - change a cost centre

- id: earlier-holder
  category: holders
  roles: [employee]
  screen: usage
  it:
    question: Se la linea passa a un altro assegnatario, che cosa vede del precedente?
    answer:
      Quando un referente riassegna la linea, il tuo accesso viene eliminato. Chi la riceve vede
      il credito e i totali del periodo in corso, ma non consumi, addebiti e ricariche dei giorni
      precedenti, né la tua chat.
    phrasings:
      - lascio l'azienda
      - ho ereditato la linea di un ex collega
      - la mia sim viene riassegnata
  en:
    question: If the line is handed over, what does the next holder see?
    answer:
      When a manager hands the line over, your login is deleted. The next holder sees the credit
      and the current cycle’s totals, but no usage, charge or top-up from earlier days, and none
      of your chat.
    phrasings:
      - I am leaving the company
      - I inherited a former colleague's line
      - my sim is being reassigned

- id: password-forgotten
  category: password
  roles: [employee]
  it:
    question: 'Ho dimenticato la password: come rientro?'
    answer:
      'Nella schermata di accesso tocca «Password dimenticata?»: ti mandiamo un codice per SMS,
      valido 5 minuti, con cui ne imposti una nuova. Puoi anche accedere con il solo codice SMS.'
    phrasings:
      - recuperare la password
      - non riesco ad accedere
      - non mi fa entrare nell'app
      - credenziali errate
      - reset password
      - non ricordo le credenziali
      - login non funziona
      - account bloccato dopo troppi tentativi
      - ho perso la password
      - sono rimasto fuori dal mio profilo
      - password
      - password sbagliata
      - ho dimenticato la password dell'app
      - problemi di accesso
      - il sistema non mi riconosce
      - ho cambiato telefono e non so come entrare
      - accesso negato
      - accesso fallito
      - errore al login
  en:
    question: 'I forgot my password: how do I get back in?'
    answer: 'On the sign-in screen tap “Forgot your password?”: we send a code by SMS, valid for 5
      minutes, with which you set a new one. You can also sign in with an SMS code alone.'
    phrasings:
      - recover my password
      - I can't log in
      - it won't let me into the app
      - wrong credentials
      - password reset
      - can't remember my login details
      - sign in is not working
      - locked out of my account after too many attempts
      - I lost my password
      - can't access my account
      - password
      - it says my password is wrong
      - forgot the app password
      - trouble signing in
      - new phone and I can't sign in
      - access denied
      - it doesn't recognise my login
      - login failed
      - sign-in error

- id: manager-password
  category: password
  roles: [manager]
  it:
    question: Come recupera la password un referente, e come se ne registra uno nuovo?
    answer: 'Nella schermata di accesso scegli Referente e tocca «Password dimenticata?»: ricevi
      un’e-mail per impostarne una nuova. I nuovi referenti si registrano sul portale web, che si
      apre dalla stessa schermata.'
    phrasings:
      - ho dimenticato la password
      - non riesco ad accedere come amministratore
      - credenziali del portale
      - la mail di reset non arriva
      - registrare un altro referente
      - mandatemi il link per reimpostare
  en:
    question: How does a manager reset their password, and how does a new one register?
    answer:
      'On the sign-in screen choose Manager and tap “Forgot your password?”: you get an e-mail for
      setting a new one. New managers register on the web portal, which opens from the same screen.'
    phrasings:
      - I forgot my password
      - can't log in as admin
      - portal credentials
      - the reset email never came
      - register another manager
      - send me a reset link

- id: password-change
  category: password
  screen: settings
  it:
    question: Come cambio la password?
    answer:
      La cambi in Impostazioni. Servono almeno 8 caratteri, tra cui una cifra, e non può essere
      una di quelle più comuni. Dopo il cambio va rifatto l’accesso su ogni dispositivo.
    phrasings:
      - modificare la password
      - voglio una nuova password
      - requisiti della password
      - la password non viene accettata
      - qualcuno conosce le mie credenziali
  en:
    question: How do I change my password?
    answer:
      Change it in Settings. It needs at least 8 characters, one of them a digit, and cannot be a
      very common one. Afterwards you sign in again on every device.
    phrasings:
      - update my password
      - I want a new password
      - password rules
      - my new password is rejected
      - someone knows my credentials

- id: sign-in-trouble
  category: password
  screen: settings
  it:
    question: Perché devo accedere di nuovo?
    answer: 'L’accesso dura 30 giorni, e finisce prima se la password cambia o se esci da tutti i
      dispositivi. Rientra con le tue credenziali: non perdi nulla.'
    phrasings:
      - sessione scaduta
      - l'app mi ha buttato fuori
      - mi disconnette sempre
      - come faccio il logout
      - eliminare il mio account
  en:
    question: Why do I have to sign in again?
    answer: 'A session lasts 30 days, and ends sooner if the password changes or you sign out
      everywhere. Sign in again: nothing is lost.'
    phrasings:
      - session expired
      - the app kicked me out
      - it keeps logging me out
      - how do I sign out
      - delete my account

- id: automatic-login
  category: password
  roles: [employee]
  it:
    question: 'L’accesso automatico o il codice SMS non funzionano: perché?'
    answer:
      L’accesso automatico funziona solo sulla nostra rete mobile, non in Wi-Fi o da un hotspot;
      altrimenti ti mandiamo un codice per SMS. Il codice vale 5 minuti e puoi chiederne fino a 5
      all’ora.
    phrasings:
      - non mi arriva il codice di verifica
      - otp scaduto
      - entrare senza password
      - login automatico in wifi
      - come mi registro
      - non ricevo l'sms per accedere
  en:
    question: Why does automatic login or the SMS code not work?
    answer:
      Automatic login works only on our mobile network, not on Wi-Fi or a hotspot; otherwise we
      send a code by SMS. A code lasts 5 minutes, and you can ask for up to 5 an hour.
    phrasings:
      - the verification code doesn't arrive
      - otp expired
      - sign in without a password
      - auto login on wifi
      - how do I register
      - no text with the login code

- id: invoices-find
  category: invoices
  roles: [manager]
  screen: invoices
  it:
    question: Dove trovo le fatture?
    answer:
      In Fatture trovi numero, data, importo, scadenza e stato di ognuna. Aprine una per vedere le
      voci, l’IVA e il PDF, che puoi anche scaricare.
    phrasings:
      - ultima fattura
      - scaricare la bolletta in pdf
      - storico delle fatture
      - fattura di marzo
      - copia del conto telefonico
      - quanto è la bolletta di questo mese
      - documenti fiscali dell'anno scorso
      - è uscita la nuova fattura
      - imponibile e iva
      - nota di credito
      - quanto abbiamo speso il mese scorso
      - il pdf non si apre
      - fatture
      - mi serve la fattura
      - fatture emesse quest'anno
      - il conto di aprile
      - totale fatturato
      - vecchie bollette
      - quanto ci avete addebitato a luglio
      - non ci è arrivata la fattura del mese
      - copia della fattura
  en:
    question: Where do I find the invoices?
    answer:
      Invoices lists the number, date, amount, due date and status of each. Open one to see its
      rows, the VAT and the PDF, which you can also download.
    phrasings:
      - latest invoice
      - download the bill as pdf
      - billing history
      - march invoice
      - copy of our statement
      - how much is this month's bill
      - last year's tax documents
      - has the new invoice been issued
      - net and vat
      - credit note
      - how much were we billed last month
      - invoices
      - I need the bill
      - open the invoice pdf
      - invoice total
      - what was the company charged in July
      - old bills for the audit
      - a copy of the bill
      - we have not received this month's invoice

- id: invoices-unpaid
  category: invoices
  roles: [manager]
  screen: invoices
  fact: unpaidInvoices
  it:
    question: Ci sono fatture da pagare o scadute?
    answer:
      Home conta le fatture da pagare, e in Fatture vedi scadenza e stato di ognuna. Una fattura è
      scaduta dal giorno dopo la scadenza, e risulta pagata quando registriamo il pagamento.
    phrasings:
      - fatture insolute
      - quanto dobbiamo pagare
      - quando scade la bolletta
      - siamo in regola con i pagamenti
      - abbiamo arretrati
      - ho pagato ma la fattura risulta non pagata
      - saldo da versare
      - ci sono sospesi da saldare
      - siamo in ritardo col pagamento
      - quanto vi dobbiamo
      - abbiamo degli scaduti
      - entro quando dobbiamo pagare
      - c'è ancora qualcosa da pagare
      - la fattura è stata pagata
      - abbiamo pagato tutto?
      - è arrivato un sollecito
      - quanto dobbiamo ancora pagare
  en:
    question: Are any invoices unpaid or overdue?
    answer: Home counts the unpaid invoices, and Invoices shows the due date and status of each. An
      invoice is overdue from the day after its due date, and shows as paid once we record the
      payment.
    phrasings:
      - outstanding bills
      - how much do we owe
      - when is the bill due
      - are we up to date with payments
      - are we in arrears
      - we paid but the invoice shows unpaid
      - outstanding balance
      - are we behind on payments
      - next payment deadline
      - when is payment due
      - did we miss a payment
      - is there anything left to pay
      - has the invoice been paid
      - have we paid everything
      - are all bills settled
      - anything overdue

- id: invoice-higher
  category: invoices
  roles: [manager]
  screen: invoices
  it:
    question: Perché la fattura è più alta del solito?
    answer:
      Apri la fattura e guarda «Perché questa fattura è diversa?». La differenza dalla precedente
      è divisa per causa, come roaming, nuove linee o opzioni, e ogni causa mostra le sue linee.
      Se qualcosa non torna, chiedi di un operatore.
    phrasings:
      - bolletta troppo cara
      - contestare una fattura
      - importo sbagliato in fattura
      - non capisco una voce del conto
      - perché paghiamo di più questo mese
  en:
    question: Why is an invoice higher than usual?
    answer: Open the invoice and see “Why is this invoice different?”. The difference from the one
      before is split into causes, such as roaming, new lines or options, and each cause shows its
      lines. If something looks wrong, ask for an agent.
    phrasings:
      - the bill is too high
      - dispute an invoice
      - wrong amount on the bill
      - we were overcharged
      - why did the bill go up

- id: spend-by-cost-centre
  category: invoices
  roles: [manager]
  screen: invoices
  it:
    question: Come divido la spesa per centro di costo?
    answer:
      'Apri una fattura e scegli Esporta per la contabilità: il file Excel ha imponibile, IVA e
      totale per centro di costo e per linea. Spesa nel tempo mostra gli ultimi dodici mesi.'
    phrasings:
      - esportare la fattura per centro di costo
      - ripartire la fattura tra i reparti
      - andamento della spesa nelle fatture
  en:
    question: How do I split the spend by cost centre?
    answer:
      'Open an invoice and choose Export for the accountant: the Excel file has net, VAT and total
      by cost centre and by line. Spend over time shows the last twelve months.'
    phrasings:
      - export the invoice by cost centre
      - split the bill between departments
      - month-end export
      - trend of our bills

- id: payment-method
  category: invoices
  roles: [manager]
  screen: home
  it:
    question: Come cambio il metodo di pagamento delle fatture?
    answer:
      Home mostra il metodo di pagamento e se è valido, con il collegamento al portale web in cui
      puoi cambiarlo.
    phrasings:
      - cambiare iban
      - metodo di pagamento non valido
      - domiciliazione bancaria
      - come pago la fattura
      - pagare con bonifico
      - addebito sepa respinto
  en:
    question: How do I change the payment method for invoices?
    answer:
      Home shows the payment method and whether it is valid, with a link to the web portal where
      you can change it.
    phrasings:
      - update our iban
      - invalid payment method
      - direct debit
      - how do I pay the bill
      - pay by bank transfer
      - the sepa mandate was rejected

- id: invoices-employee
  category: invoices
  roles: [employee]
  screen: usage
  it:
    question: Posso vedere le fatture della mia linea?
    answer:
      Le fatture sono intestate all’azienda e le vede solo il referente. Tu trovi i costi della
      tua linea in Consumi e addebiti.
    phrasings:
      - dov'è la mia bolletta
      - chi paga la fattura del mio telefono
  en:
    question: Can I see the invoices for my line?
    answer: Invoices are made out to the company, and only its manager sees them. You find your own
      line’s costs in Usage and charges.
    phrasings:
      - where is my bill
      - who pays my phone bill

- id: invoice-send-how
  category: invoice-send
  roles: [manager]
  screen: invoices
  it:
    question: Come invio una fattura per e-mail?
    answer:
      Apri la fattura, tocca Invia e scrivi o incolla fino a 5 indirizzi. Alleghiamo il PDF e, se
      c’è, l’XML della fattura elettronica.
    phrasings:
      - mandare la fattura al commercialista
      - inoltrare la bolletta alla contabilità
      - girare il pdf all'amministrazione
      - spedire la fattura via mail
      - condividere una fattura
      - far avere le fatture al ragioniere
      - mandatemi la fattura sulla posta
      - trasmettere il documento allo studio
      - il commercialista vuole le fatture
      - fattura via pec
      - inviare la fattura
      - mandare la bolletta a un collega
      - passare il conto al consulente fiscale
      - inviare la fattura di maggio al capo
      - vorrei che la fattura arrivasse allo studio
      - mandala al commercialista
  en:
    question: How do I send an invoice by e-mail?
    answer:
      Open the invoice, tap Send and type or paste up to 5 addresses. We attach the PDF and, where
      there is one, the e-invoice’s XML.
    phrasings:
      - send the invoice to our accountant
      - forward the bill to accounting
      - email the pdf to finance
      - share an invoice
      - get the bills over to the bookkeeper
      - mail me a copy of the invoice
      - pass the invoice on to accounts payable
      - my accountant needs the invoices
      - send the invoice
      - email the last bill to a colleague
      - forward the June invoice to my boss
      - accounting wants the pdf in their inbox
      - get the bill to our tax advisor
      - cc someone on the invoice

- id: invoice-send-recipients
  category: invoice-send
  roles: [manager]
  screen: invoices
  it:
    question: A quanti destinatari posso inviare una fattura?
    answer:
      A 5 indirizzi per ogni invio; per raggiungerne altri fai un secondo invio. Quelli usati di
      recente ti vengono riproposti.
    phrasings:
      - numero massimo di destinatari
      - inviare a più indirizzi email
      - non mi fa aggiungere il sesto indirizzo
      - indirizzo email del destinatario non valido
      - a quante persone posso mandarla
  en:
    question: How many recipients can I send an invoice to?
    answer:
      Five addresses each time; to reach more, send it again. Those you used recently are offered
      again.
    phrasings:
      - maximum number of recipients
      - send to several email addresses
      - it won't take a sixth address
      - recipient email is invalid
      - how many people can receive the invoice

- id: invoice-send-missing
  category: invoice-send
  roles: [manager]
  screen: invoices
  it:
    question: 'La fattura inviata non è arrivata: cosa controllo?'
    answer:
      Sulla fattura vedi se l’invio è in coda, riuscito o fallito. Uno in coda viene ritentato da
      solo. Se risulta riuscito, controlla l’indirizzo e fai guardare nello spam; se è fallito,
      ripetilo.
    phrasings:
      - il commercialista non ha ricevuto la mail
      - invio della fattura fallito
      - rimandare la fattura
      - invio ancora in coda
  en:
    question: 'A sent invoice has not arrived: what should I check?'
    answer: The invoice shows whether the send is queued, sent or failed. A queued one is retried by
      itself. If it was sent, check the address and the recipient’s spam folder; if it failed, send
      it again.
    phrasings:
      - the accountant never got the email
      - sending the invoice failed
      - resend the bill
      - the send is still queued

- id: invoice-send-employee
  category: invoice-send
  roles: [employee]
  it:
    question: Posso inviare una fattura alla contabilità?
    answer: Può farlo solo il referente aziendale, che dall’app invia ogni fattura per e-mail a un
      massimo di 5 indirizzi. Digli quale fattura serve e a chi.
    phrasings:
      - farmi mandare la fattura
  en:
    question: Can I send an invoice to accounting?
    answer: 'Only your company’s manager can: from the app they e-mail any invoice to as many as 5
      addresses. Tell them which invoice is needed and by whom.'
    phrasings:
      - have the invoice sent to me

- id: fixed-line-progress
  category: fixed-line
  roles: [manager]
  screen: fixedLines
  fact: fixedLineRequest
  it:
    question: A che punto è l’attivazione della linea fissa?
    answer: 'Ogni richiesta di linea fissa mostra la fase raggiunta: ricevuta, verifica tecnica,
      programmata, attivata. Ti avvisiamo quando la linea è attiva.'
    phrasings:
      - stato della pratica fibra
      - quando attivate il fisso
      - aspettiamo ancora internet nella nuova sede
      - avanzamento della richiesta adsl
      - tempi di allaccio
      - novità sulla linea dell'ufficio
      - il telefono del negozio non è ancora attivo
      - abbiamo ordinato la fibra un mese fa
      - richieste di attivazione aperte
      - cosa vuol dire verifica tecnica
      - quando arriva la fibra
      - linea fissa
      - il nuovo ufficio di Verona è ancora senza linea
      - quando ci collegate la sede
      - dopo il trasloco siamo senza telefono in ufficio
  en:
    question: How far along is the fixed-line activation?
    answer: 'Each fixed-line request shows the step that it has reached: received, technical check,
      scheduled, activated. We notify you when the line is active.'
    phrasings:
      - status of our fibre order
      - when will the landline be activated
      - still waiting for internet at the new office
      - track the broadband request
      - how long does the hookup take
      - any news on the office line
      - the shop's phone is not live yet
      - we ordered fiber a month ago
      - open activation requests
      - what does technical check mean
      - when will we get fibre
      - landline
      - our new Verona branch still has no phone line
      - when will the office be connected
      - the request says scheduled for when
      - when do the phones at the new branch go live

- id: fixed-line-appointment
  category: fixed-line
  roles: [manager]
  screen: fixedLines
  fact: fixedLineRequest
  it:
    question: Quando viene il tecnico?
    answer: La data compare sulla richiesta quando, finita la verifica tecnica, l’attivazione viene
      programmata. Per spostarla chiedi di un operatore.
    phrasings:
      - appuntamento per l'installazione
      - il tecnico non si è presentato
      - data dell'intervento
      - spostare il sopralluogo
      - quando vengono a montare il modem
      - il tecnico doveva passare ieri
      - quando passano a tirare il cavo
  en:
    question: When is the technician coming?
    answer: The date appears on the request once the technical check is over and the activation is
      scheduled. To move it, ask for an agent.
    phrasings:
      - installation appointment
      - the engineer didn't show up
      - install date
      - reschedule the visit
      - when are they coming to fit the router
      - when does the engineer come
      - when is someone coming to wire up the shop

- id: fixed-line-other
  category: fixed-line
  roles: [manager]
  screen: fixedLines
  it:
    question: Come chiedo una nuova linea fissa, o perché una richiesta è annullata?
    answer:
      Nell’app segui le richieste già fatte, comprese quelle annullate, e trovi le linee fisse in
      Linee. Per una nuova linea, un trasloco, un guasto o il motivo di un annullamento chiedi di un
      operatore.
    phrasings:
      - richiesta fibra annullata
      - trasloco della linea fissa
      - ordinare un numero fisso
      - il fisso non funziona
      - elenco delle linee fisse
      - guasto al centralino
  en:
    question: How do I ask for a new fixed line, or why was a request cancelled?
    answer:
      In the app you follow requests already made, cancelled ones included, and find your fixed
      lines in Lines. For a new line, a move, a fault or the reason for a cancellation, ask for an
      agent.
    phrasings:
      - fibre request cancelled
      - move our landline
      - order a landline
      - the landline is not working
      - list of fixed lines
      - desk phones are down

- id: fixed-line-employee
  category: fixed-line
  roles: [employee]
  it:
    question: Posso seguire l’attivazione di una linea fissa?
    answer:
      Le linee fisse e le loro richieste le vede solo il referente aziendale. Può dirti a che fase
      è arrivata l’attivazione e per quale data è programmata.
    phrasings:
      - chi segue il fisso dell'ufficio
  en:
    question: Can I follow a fixed line’s activation?
    answer: Only your company’s manager sees fixed lines and their requests. They can tell you which
      step the activation has reached and the date that it is scheduled for.
    phrasings:
      - who handles the office landline

- id: devices-list
  category: devices
  roles: [manager]
  screen: devices
  it:
    question: Dove vedo i telefoni e gli altri dispositivi aziendali?
    answer:
      In Dispositivi trovi per ognuno il modello, l’IMEI in parte nascosto, la linea associata e
      la modalità di pagamento.
    phrasings:
      - elenco degli smartphone aziendali
      - che modello ha un dipendente
      - codice imei
      - quanti tablet abbiamo comprato
      - a quale linea è associato un iphone
      - parco terminali
      - inventario dei cellulari
      - chi ha quale telefono
      - telefoni in dotazione
      - che cellulari abbiamo
      - lista dei telefoni dell'azienda
      - quali apparati risultano intestati a noi
      - quadro dei telefoni presi con voi
      - dispositivi
      - quanti telefoni abbiamo in azienda
  en:
    question: Where do I see the company’s phones and other devices?
    answer: Devices shows each one’s model, partly hidden IMEI, linked line and payment mode.
    phrasings:
      - list of company handsets
      - which model does an employee have
      - imei number
      - how many tablets did we buy
      - which line is an iphone linked to
      - hardware inventory
      - who has which phone
      - phones we got from you
      - which phones do we have
      - list of company phones
      - devices on our account
      - overview of the kit we lease
      - devices
      - which sim is in which handset
      - how many phones does the company have

- id: devices-instalments
  category: devices
  roles: [manager]
  screen: devices
  it:
    question: Quante rate restano da pagare per un dispositivo?
    answer:
      In Dispositivi vedi se è stato pagato in un’unica soluzione o a rate, quante ne sono state
      pagate e quante ne restano, e se è in regola, in ritardo o saldato.
    phrasings:
      - rate residue dell'iphone
      - quando finiamo di pagare i telefoni
      - rata in ritardo
      - il samsung è già pagato
      - finanziamento degli smartphone
      - acquisto a rate o in unica soluzione
      - quanto manca per saldare il tablet
      - stato dei pagamenti dei cellulari
      - quante rate mancano
      - sto ancora pagando il telefono
      - quanto pago al mese per lo smartphone
      - quando scade l'ultima rata
      - il tablet è a rate o pagato subito
      - quante mensilità restano
      - rate
  en:
    question: How many instalments are left on a device?
    answer:
      Devices shows whether it was paid at once or in instalments, how many are paid and how many
      remain, and whether payments are regular, late or completed.
    phrasings:
      - remaining instalments on the iphone
      - when do we finish paying for the phones
      - late instalment
      - is the samsung paid off
      - handset financing
      - bought outright or on a payment plan
      - how much do we still owe on the tablets
      - payment status of our phones
      - monthly payments left on a phone
      - am I still paying for my phone
      - how much a month for the handset
      - when is the last instalment due
      - how many months until the phones are ours
      - instalments
      - is the tablet on instalments

- id: devices-employee
  category: devices
  roles: [employee]
  it:
    question: Posso vedere le rate o i dati del mio telefono aziendale?
    answer:
      'I dispositivi, con modello, IMEI e rate, li vede solo il referente aziendale: rivolgiti a
      lui o lei anche per un guasto o una sostituzione. Per leggere l’IMEI del tuo telefono digita
      *#06#.'
    phrasings:
      - il mio smartphone è a rate
      - vorrei un telefono nuovo
      - schermo del cellulare rotto
      - cambiare telefono
  en:
    question: Can I see my company phone’s instalments or details?
    answer:
      'Only your company’s manager sees devices, with their model, IMEI and instalments: ask them
      about a fault or a new one too. To read your own phone’s IMEI, dial *#06#.'
    phrasings:
      - is my handset paid off
      - I'd like a new phone
      - my phone's screen is broken
      - upgrade my phone

- id: app-data-free
  category: app-data
  it:
    question: L’app consuma i miei giga?
    answer: No. Sulla nostra rete il traffico dell’app non viene scalato dai giga dell’offerta. Il
      portale web e la pagina di conferma della banca si aprono nel browser, e contano come normale
      navigazione.
    phrasings:
      - usare questa applicazione scala dati
      - il traffico dell'app è gratuito
      - quanto internet consuma l'app
      - se apro l'app spreco giga
      - l'app viene conteggiata nel piano
      - controllare i consumi mi costa dati
      - la chat consuma traffico
      - stare qui dentro mi mangia i giga
      - l'app incide sul bundle
      - serve il wifi per usare l'app senza consumare
      - l'app pesa sui giga dei dipendenti
      - l'app usa i miei dati
      - navigare nell'app consuma
      - se guardo il credito da qui consumo internet
      - i mega usati dall'app li pago
      - aprire l'app mi toglie giga
      - scrivere in chat mi fa consumare dati
      - l'app consuma all'estero
      - pago qualcosa per consultare l'area clienti
      - sto consumando giga mentre scrivo qui
      - tenere aperta l'app consuma
  en:
    question: Does the app use my data allowance?
    answer: No. On our network the app’s traffic does not count against your offer’s data. The web
      portal and the bank’s approval page open in the browser, and count as ordinary browsing.
    phrasings:
      - does using this application eat my data
      - is the app zero rated
      - how much internet does the app consume
      - do I waste gigs by opening the app
      - does the app count towards my plan
      - does checking my usage cost data
      - does this chat use my gigabytes
      - is app traffic free
      - should I be on wifi to use the app
      - does the app drain the staff's data
      - does the app use mobile data
      - does being on here cost me data
      - does checking my balance here use data
      - is the app excluded from my allowance
      - am I using data by chatting to you
      - does the app use data abroad
      - am I wasting data by being here
      - does leaving the app open in the background use data

- id: app-price
  category: app-data
  it:
    question: L’app è gratuita?
    answer:
      Sì, per dipendenti e referenti. Paghi solo ciò che ordini, come una ricarica o un’opzione, e
      il prezzo è sempre mostrato prima della conferma.
    phrasings:
      - l'applicazione si paga
      - quanto costa usare l'app
      - l'app è gratis
  en:
    question: Is the app free?
    answer: Yes, for employees and managers. You pay only for what you order, such as a top-up or an
      option, and the price is always shown before you confirm.
    phrasings:
      - do I pay for this application
      - what does the app cost
      - am I charged for using the app

- id: app-offline
  category: app-data
  it:
    question: Posso usare l’app senza giga o senza rete?
    answer: Sulla nostra rete l’app non usa i tuoi giga. Senza connessione mostra gli ultimi dati
      salvati, con l’ora dell’aggiornamento; ricariche, opzioni, invii e chat tornano disponibili
      con la rete.
    phrasings:
      - l'app funziona se ho finito i dati
      - usare l'app offline
      - l'applicazione si apre con i giga esauriti
  en:
    question: Can I use the app with no data left or no network?
    answer:
      On our network the app does not use your data. With no connection it shows the last saved
      figures and when they were updated; top-ups, options, sending and chat come back with the
      network.
    phrasings:
      - does the app work when I've run out of data
      - use the app offline
      - can I open the app with zero gigs

- id: agent-person
  category: agent
  screen: chat
  fact: person
  it:
    question: Come parlo con una persona?
    answer:
      'Nella chat di Aiuto scrivi che vuoi un operatore: entri in coda e ti risponde una persona,
      che vede già la conversazione.'
    phrasings:
      - operatore
      - voglio parlare con un operatore
      - passami qualcuno
      - un essere umano per favore
      - non voglio un bot
      - c'è una persona vera
      - servizio clienti
      - contattare l'assistenza
      - numero del call center
      - potete richiamarmi
      - non mi capisci
      - basta risposte automatiche
      - mi serve un addetto
      - chattare con il supporto
      - c'è nessuno
      - fatemi chiamare da qualcuno
      - numero verde
      - vorrei sentire un responsabile
      - sei inutile
      - ho bisogno di assistenza
      - mi chiamate?
      - a che numero posso chiamarvi
      - voglio parlare a voce
      - non mi stai aiutando
      - mettimi in contatto con un commerciale
      - sei una persona o un robot
      - aiuto
      - preferisco spiegarlo a qualcuno
      - voglio qualcuno di competente
      - mi faccia parlare con un superiore
      - un recapito telefonico
      - con chi posso parlare
      - l'ho già chiesto tre volte datemi qualcuno
      - parlare con l'ufficio commerciale
      - qualcuno mi può aiutare
      - non hai capito la domanda
  en:
    question: How do I talk to a person?
    answer:
      'In Help’s chat, write that you want an agent: you join the queue and a person answers, who
      already sees the conversation.'
    phrasings:
      - agent
      - I want to speak to an operator
      - put me through to somebody
      - a human please
      - I don't want a bot
      - is there a real person
      - customer service
      - contact support
      - call centre number
      - can you call me back
      - you don't understand me
      - enough automated answers
      - get me a representative
      - live chat
      - is anyone there
      - transfer me to your staff
      - escalate this
      - let me talk to a supervisor
      - you're useless
      - I need assistance
      - is there a number I can ring
      - can I phone you
      - I'd rather explain it to someone
      - are you a human
      - get me your manager
      - I need help from a person
      - speak to my account manager
      - get me someone
      - any actual people there
      - I need to talk to sales
      - hand me over to a colleague of yours
      - who can I speak to
      - can someone help me
      - I'm going round in circles
      - you did not answer my question

- id: agent-wait
  category: agent
  screen: chat
  it:
    question: Devo restare in chat mentre aspetto l’operatore?
    answer: No. La chat mostra se sei in coda o se un operatore ti sta seguendo. Se esci, la
      conversazione resta salvata e la risposta ti arriva tra le notifiche.
    phrasings:
      - quanto devo aspettare l'operatore
      - nessuno mi risponde in chat
      - orari dell'assistenza
  en:
    question: Must I stay in the chat while I wait for an agent?
    answer: No. The chat shows whether you are in the queue or with an agent. If you leave, the
      conversation is kept and the reply reaches your notifications.
    phrasings:
      - how long is the wait for an agent
      - nobody answers in the chat
      - support opening hours

- id: agent-complaint
  category: agent
  screen: chat
  fact: person
  it:
    question: Come faccio un reclamo?
    answer:
      Chiedi un operatore nella chat di Aiuto e descrivi l’accaduto, con il numero della linea o
      della fattura. Non scrivere mai password, PIN, PUK o dati della carta.
    phrasings:
      - voglio reclamare
      - segnalare un disservizio
      - a chi mi rivolgo per lamentarmi
  en:
    question: How do I make a complaint?
    answer:
      Ask for an agent in Help’s chat and describe what happened, with the line’s or the invoice’s
      number. Never write a password, PIN, PUK or card details.
    phrasings:
      - I want to complain
      - open a ticket
      - who do I contact to raise an issue
