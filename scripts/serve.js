// Serves the exported web build on this machine: node scripts/serve.js [port]
const { createServer } = require('node:http');
const sirv = require('sirv');

const port = Number(process.argv[2] ?? 8080);
createServer(sirv('dist/web', { single: true, dev: true })).listen(port, 'localhost', () =>
  console.log(`Circle Fit is at http://localhost:${port}`),
);
