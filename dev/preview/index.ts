import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '@/App';

import { createPreviewServices } from './createPreviewServices';
import { loadFonts } from './fonts';
import { emulateFontScale } from './fontScale';
import './preview.css';
import { FONT_SCALE_STORAGE_KEY } from './storageKeys';

// Each tab holds a database in memory and stores all of it, so two tabs would overwrite each other.
const TAB_LOCK_NAME = 'sekimap.preview';
const TAB_NOTICE_DELAY_MS = 1000;

// Hides inactive tabs, as the phone does by default.
enableScreens();

const fontScale = localStorage.getItem(FONT_SCALE_STORAGE_KEY);
if (fontScale) emulateFontScale(Number(fontScale));

const notice = document.createElement('p');
notice.textContent = 'Sekimap is open in another tab. Close that tab to continue here.';
const noticeTimer = setTimeout(() => document.body.prepend(notice), TAB_NOTICE_DELAY_MS);

void navigator.locks.request(TAB_LOCK_NAME, async () => {
  clearTimeout(noticeTimer);
  notice.remove();
  await loadFonts();
  const services = createPreviewServices();
  registerRootComponent(() => createElement(App, { services }));
  // The lock is held until the page unloads.
  await new Promise<never>(() => {});
});
