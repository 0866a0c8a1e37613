const appConfig = require('@prelude/mobile/app.config');

module.exports = { ...appConfig, name: 'Prelude (dev)', extra: { apiPort: process.env.PORT } };
