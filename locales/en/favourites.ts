export const favourites = {
  all: 'All',
  empty: 'Star a medicine to keep it here.',
  emptyHint:
    'Give one person’s medicines the same label, and Albarello warns you of the interactions that it finds among them.',
  emptyLabelHint: 'Tap the star on a medicine’s sheet, then choose this label.',
  star: 'Favourite',
  unstar: 'Unstar',
  removed: '{{name}} removed from favourites',
  gone: 'No longer in the catalogue',
  goneHint: 'This is what was saved with it. It is still checked for interactions.',
  labels: 'Labels',
  manageLabels: 'Manage labels',
  newLabel: 'New label',
  firstLabel: 'Create a label',
  noLabels: 'No labels yet',
  pickerHint:
    '{{name}} is in your favourites. Medicines that share a label are checked for interactions.',
  medicines_one: '{{count, number}} medicine',
  medicines_other: '{{count, number}} medicines',
  deleteLabelText: 'It is removed from all your favourites. The medicines stay.',
  labelHasWarnings: '{{name}}, has warnings',
  unlabelled: '{{name}} removed from {{label}}',
};
