export const equivalents = {
  title: 'Equivalents',
  available_one: '{{count, number}} equivalent',
  available_other: '{{count, number}} equivalents, cheapest first',
  unavailable: 'Withdrawn or suspended',
  notOnList:
    'This group is not on AIFA’s transparency list, so it has no reference price and does not by itself allow substitution.',
  noGroup: 'This pack has no equivalence group',
  alone: 'No other pack is in this group',
  sameIngredientHint: 'Other medicines may have the same ingredient in another strength or form.',
  substitutionWarning: 'Limit on substitution',
  glutenUnknown: 'Gluten not known',
  lactoseUnknown: 'Lactose not known',
};
