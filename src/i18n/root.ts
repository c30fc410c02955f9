export const rootText = {
  appName: 'Lotmark',
  notFound: {
    title: 'Nothing here',
    body: 'This link does not lead to a screen in Lotmark.',
    action: 'Go to Scans',
  },
  cannotOpen: 'Could not open your records',
  heldElsewhere: 'Lotmark is open in another tab or window. Close that one, then try again.',
  crashed: {
    title: 'Something went wrong',
    body: 'This screen stopped unexpectedly. Your saved records are safe.',
  },
};
