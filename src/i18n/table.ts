export const tableText = {
  label: 'Records',
  rowHint: 'Opens the record',
  doubtful: 'To check',
  blank: '–',
  empty: {
    title: 'Nothing in the table yet',
    body: 'Each label that you scan becomes a row here, with a column for every field.',
  },
};
