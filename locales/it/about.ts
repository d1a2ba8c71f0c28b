export const about = {
  title: 'Informazioni',
  version: 'Versione {{app}} · dati {{data}}',
  adviceTitle: 'Albarello non sostituisce il medico o il farmacista',
  adviceText:
    'I suoi dati possono essere incompleti o superati. Chiedi a loro prima di iniziare, sospendere o cambiare un farmaco.',
  sources: 'Fonti',
  licence: 'Licenza: {{licence}}. Dati rielaborati per questa app.',
  noLicence: 'Licenza non accertata',
  privacy: 'I tuoi dati',
  staysTitle: 'Cosa resta sul telefono',
  staysText:
    'Preferiti, etichette, appunti, cronologia, cartelle smart e armadietti. Non abbiamo account, server o tracciamento e non riceviamo nulla.',
  leavesTitle: 'Cosa può uscirne',
  leavesText:
    'Ciò che condividi o esporti, il backup del telefono e, se attivi la sincronizzazione, una copia nel tuo iCloud o Google Drive.',
};
