export const folders = {
  title: 'Smart folders',
  save: 'Save as smart folder',
  new: 'New smart folder',
  saved: 'Saved. Find it under More, in Smart folders.',
  deleteText: 'Only the saved search is deleted.',
  empty: 'No smart folders yet',
  emptyHint: 'Search, then tap “Save as smart folder”. Its results follow each data update.',
};
