export const reader = {
  leaflet: 'Leaflet',
  pharmacology: 'Pharmacology',
  informationSheet: 'Information sheet',
  find: 'Find in text',
  hit: '{{position}} of {{total}}',
  noHits: 'Not found in this text',
  previous: 'Previous match',
  next: 'Next match',
  sections: 'Sections',
  dated: 'Document of {{date}}',
  undated: 'Document date not known',
  missing: 'Not available',
  missingHint: 'The catalogue does not hold this text for this product.',
  officialPdf: 'Open AIFA’s official PDF',
  needsConnection: 'Needs a connection',
  severalLeaflets:
    'This text holds several leaflets. Check that you are reading the one for your strength and form.',
};
