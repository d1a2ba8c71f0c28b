export const sync = {
  title: 'Sincronizzazione',
  switch: 'Sincronizza con {{cloud}}',
  explanation:
    'Se la attivi, preferiti, etichette, appunti, cronologia, cartelle smart e armadietti sono copiati nel tuo {{cloud}}, per gli altri tuoi dispositivi.',
  off: 'Non attiva — i dati restano su questo dispositivo',
  running: 'Sincronizzazione in corso…',
  waiting_one: '{{count, number}} modifica in attesa',
  waiting_other: '{{count, number}} modifiche in attesa',
  never: 'Non ancora sincronizzato',
  last: 'Ultima volta: {{value, datetime(day: numeric; month: short; hour: numeric; minute: numeric)}}',
  now: 'Sincronizza ora',
  useAccount: 'Sincronizza con questo account',
  problem: {
    signedOut:
      'Questo telefono non ha fatto l’accesso a {{cloud}}, oppure non ne ha consentito l’uso ad Albarello.',
    accountChanged:
      'L’account del telefono è cambiato. Nulla viene caricato sul nuovo finché non acconsenti.',
    failed:
      'La sincronizzazione non è riuscita. Le tue modifiche sono conservate e saranno inviate più tardi.',
    unavailable: 'Le modifiche di un altro dispositivo non sono ancora state scaricate.',
    damaged: 'Il file di un dispositivo nel cloud è danneggiato e in parte è stato ignorato.',
    notOurs: 'Un file nel cloud è illeggibile ed è stato ignorato.',
    newerFormat:
      'Nel cloud ci sono modifiche di una versione più recente di Albarello. Aggiorna l’app per riceverle.',
    tooLarge: 'I dati di un dispositivo superano i {{max}} MB sincronizzabili.',
  },
};
