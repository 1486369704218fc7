import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useLanguage } from '@/i18n/LanguageProvider';

import type { Wording } from '../fieldText';

export function useWording(): Wording {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { context } = useAccount();
  return { t, language, context };
}
