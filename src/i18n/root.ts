export const rootText = {
  appName: 'Lotmark',
  notFound: {
    title: 'Nothing here',
    body: 'This link does not lead to a screen in Lotmark.',
    action: 'Go to Scans',
  },
  cannotOpen: 'Could not open your records',
  crashed: {
    title: 'Something went wrong',
    body: 'This screen stopped unexpectedly. Your saved records are safe.',
  },
};
