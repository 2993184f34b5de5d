const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds debug ids to the bundles and their source maps. Web replay is code for browsers only.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
