const { createReadStream } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Served from the package, because anything in public/ would also be copied into the phone builds.
config.server.enhanceMiddleware = (next) => (request, response, done) => {
  if (request.url !== '/canvaskit.wasm') return next(request, response, done);
  response.setHeader('Content-Type', 'application/wasm');
  createReadStream(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')).pipe(response);
};

module.exports = config;
