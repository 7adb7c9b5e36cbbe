const shipped = require('../../app.config');

// Expo reads picture paths from the project's own folder.
const rebased = JSON.stringify(shipped).replaceAll('"./assets/', '"../../assets/');

module.exports = JSON.parse(rebased);
