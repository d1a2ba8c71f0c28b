export const wallet = {
  add: 'Add to wallet',
  added: 'Added to your wallet',
  failed: 'The wallet did not accept the pass',
  showCard: 'Show card',
  cardHint:
    'Show this to your doctor or pharmacist. It identifies the pack, and is not a prescription.',
};
