import { useLocales } from 'expo-localization';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useServices } from '@/platform/ServicesContext';

import { createI18n, LANGUAGES, parseLanguage, type Language } from './i18n';

const STORAGE_KEY = 'language';

interface LanguageState {
  language: Language;
  /** Null while the language follows the device. */
  preference: Language | null;
  setPreference(preference: Language | null): Promise<void>;
}

const LanguageContext = createContext<LanguageState | null>(null);

export function LanguageProvider({ children }: { children: ReactNode }) {
  const { secureStore, reporter } = useServices();
  const deviceLanguage = parseLanguage(useLocales()[0].languageCode);
  const [preference, setPreference] = useState<Language | null>(null);
  const language = preference ?? deviceLanguage;
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    secureStore.get(STORAGE_KEY).then(
      (stored) => setPreference(LANGUAGES.find((candidate) => candidate === stored) ?? null),
      (error: unknown) => reporter.recordError(error, 'language.read'),
    );
  }, [secureStore, reporter]);

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  const state = useMemo<LanguageState>(
    () => ({
      language,
      preference,
      async setPreference(next) {
        setPreference(next);
        await (next ? secureStore.set(STORAGE_KEY, next) : secureStore.remove(STORAGE_KEY));
      },
    }),
    [language, preference, secureStore],
  );

  return (
    <LanguageContext value={state}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): LanguageState {
  const state = use(LanguageContext);
  if (!state) throw new Error('useLanguage requires a LanguageProvider');
  return state;
}
