export default (job) => (job === 'crash' ? process.exit(1) : job);
