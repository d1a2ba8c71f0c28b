/** Codes of packs in dev/sample. */
export const SAMPLE = {
  warfarin: '099014019',
  aspirin: '099015012',
  paracetamol: '099074015',
  paracetamolWithCodeine: '099079016',
  omeprazole: '099001012',
  morphine: '099070017',
  miconazoleCream: '099037018',
  cetirizine: '099093015',
  homeopathic: '099103018',
  supplement: '999105012',
};
