export const wallet = {
  add: 'Aggiungi al Wallet',
  added: 'Aggiunto al Wallet',
  failed: 'Il Wallet non ha accettato la tessera',
  showCard: 'Mostra la tessera',
  cardHint: 'Mostrala al medico o al farmacista. Identifica la confezione e non è una ricetta.',
};
