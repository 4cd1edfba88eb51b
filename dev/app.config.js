const { icon, locales, plugins, ...releaseConfig } = require('../app.json').expo;

// The omitted fields hold paths relative to the repository root and only affect native builds.
module.exports = { ...releaseConfig, platforms: ['ios', 'android', 'web'] };
