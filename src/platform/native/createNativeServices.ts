import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { parseEnvironment } from '@/config/environment';
import { createLiveUpdates } from '@/sync/liveUpdates';

import { PdfRasterizer } from '../pdf/PdfRasterizer';
import type { Services } from '../services';
import { openDatabase } from './database';
import { DatePicker } from './DatePicker';
import { fileStore } from './fileStore';
import { fileTransport } from './fileTransport';
import { imageService } from './imageService';
import { createNetworkMonitor } from './networkMonitor';
import { PdfViewer } from './PdfViewer';
import { pickers } from './pickers';
import { printer } from './printer';
import { createReporter } from './reporter';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

export function createNativeServices(): Services {
  const { apiUrl, isCrashlyticsLinked } = parseEnvironment(Constants.expoConfig?.extra, {
    isRelease: !__DEV__,
  });
  return {
    apiUrl,
    openDatabase,
    secureStore,
    files: fileStore,
    fileTransport,
    network: createNetworkMonitor(),
    liveUpdates: createLiveUpdates(apiUrl),
    pickers,
    sharing,
    printer,
    images: imageService,
    clock: { now: () => new Date() },
    reporter: createReporter(isCrashlyticsLinked),
    createId: randomUUID,
    openSettings: () => Linking.openSettings(),
    DatePicker,
    PdfViewer,
    PdfRasterizer,
  };
}
