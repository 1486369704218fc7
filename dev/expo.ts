import path from 'node:path';

import { ROOT_DIRECTORY } from './processes';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'preview');

/** The CLI then needs no Expo account and no internet access. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
