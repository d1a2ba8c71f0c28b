export const reminders = {
  title: 'Promemoria di scadenza',
  today: 'In scadenza oggi: {{names}}',
  soon: 'In scadenza tra {{days}} giorni: {{names}}',
  andMore_one: '{{names}} e {{count, number}} altro',
  andMore_other: '{{names}} e altri {{count, number}}',
  failed: 'Impossibile aggiornare i promemoria di scadenza',
  notifications: 'Notifiche',
  allowed: 'Consentite',
  notAllowed: 'Non consentite',
  offTitle: 'Le notifiche sono disattivate',
  offHint: 'Non riceverai i promemoria di scadenza finché non le consenti.',
};
