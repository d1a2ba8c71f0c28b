export const errors = {
  catalogueTitle: 'The catalogue could not be opened',
  catalogueHint: 'Check that the phone has free space. If it happens again, update the app.',
  crashTitle: 'Something went wrong',
  crashHint: 'What you saved is still on this phone.',
  notFoundHeader: 'Not found',
  notFoundTitle: 'There is nothing at this address',
  notFoundHint: 'The link may be wrong, or what it pointed to is no longer here.',
  goToSearch: 'Go to Search',
  link: 'No app on this phone can open that link',
  save: 'Could not save. Check that the phone has free space, then try again.',
  userDataTitle: 'What you saved could not be read',
  userDataHint: 'Nothing has been deleted.',
  corruptTitle_one: '{{count, number}} saved entry could not be read',
  corruptTitle_other: '{{count, number}} saved entries could not be read',
  corruptHint:
    'Everything else is here, and nothing was deleted. Check that your lists are complete.',
};
