const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };

/** Crash reports are on when the operator has put both files in the app's folder. */
const hasFirebase = Object.values(FIREBASE_FILES).every((file) => existsSync(join(__dirname, '..', file)));

module.exports = { FIREBASE_FILES, hasFirebase };
