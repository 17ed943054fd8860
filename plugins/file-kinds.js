// What the app offers to open, on every system: the endings of files, under the type that they are sent as.
// The app itself goes by a file's content.
module.exports = {
  'text/plain': ['txt', 'asc', 'dat', 'pts', 'xyz', 'gsi', 'sdr', 'rw5', 'sim'],
  'text/csv': ['csv'],
  'text/tab-separated-values': ['tsv'],
  'application/xml': ['xml', 'jxl'],
  'application/json': ['json'],
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': ['xlsx'],
  'image/vnd.dxf': ['dxf'],
  'application/octet-stream': ['las', 'ply'],
};
