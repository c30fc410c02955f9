export const tableText = {
  label: 'Records',
  rowHint: 'Opens the record',
  doubtful: 'To check',
  asPrinted: (print: string) => `“${print}”`,
  blank: '–',
  empty: {
    title: 'Nothing in the table yet',
    body: 'Each label that you scan becomes a row here, with a column for every field.',
  },
};
