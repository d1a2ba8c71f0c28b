export const equivalents = {
  title: 'Equivalenti',
  available_one: '{{count, number}} equivalente',
  available_other: '{{count, number}} equivalenti, dal meno caro',
  unavailable: 'Fuori commercio o sospesi',
  notOnList:
    'Questo gruppo non è nella lista di trasparenza AIFA: non ha un prezzo di riferimento e da solo non autorizza la sostituzione.',
  noGroup: 'Questa confezione non ha un gruppo di equivalenza',
  alone: 'Nessun’altra confezione è in questo gruppo',
  sameIngredientHint:
    'Altri farmaci possono avere lo stesso principio attivo con un altro dosaggio o un’altra forma.',
  substitutionWarning: 'Limite alla sostituzione',
  glutenUnknown: 'Glutine non noto',
  lactoseUnknown: 'Lattosio non noto',
};
