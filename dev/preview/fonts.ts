import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import { fontFamily } from '@/theme/theme';

const JAPANESE_UNICODE_RANGE = 'U+3000-30FF, U+3400-9FFF, U+F900-FAFF, U+FF00-FFEF';
const JAPANESE_REGULAR = 'local(NotoSansCJKjp-Regular), local(HiraginoSans-W3), local(Meiryo)';
const JAPANESE_BOLD = 'local(NotoSansCJKjp-Bold), local(HiraginoSans-W6), local(Meiryo-Bold)';

const FACES = [
  { weight: '400', interUrl: Inter_400Regular, japaneseSource: JAPANESE_REGULAR },
  { weight: '500', interUrl: Inter_500Medium, japaneseSource: JAPANESE_REGULAR },
  { weight: '600', interUrl: Inter_600SemiBold, japaneseSource: JAPANESE_BOLD },
  { weight: '700', interUrl: Inter_700Bold, japaneseSource: JAPANESE_BOLD },
];

async function buildFontRules({
  weight,
  interUrl,
  japaneseSource,
}: (typeof FACES)[number]): Promise<string> {
  // A blob URL also loads offline.
  const response = await fetch(String(interUrl));
  const blobUrl = URL.createObjectURL(await response.blob());
  const descriptors = `font-family: ${fontFamily}; font-weight: ${weight}`;
  return `
    @font-face { ${descriptors}; src: url("${blobUrl}") }
    @font-face { ${descriptors}; src: ${japaneseSource}; unicode-range: ${JAPANESE_UNICODE_RANGE} }`;
}

/**
 * Registers the fonts that a native build embeds, and the system's Japanese font beside them. They
 * are CSS rules because view-shot captures a clone of the document, which lacks `FontFace` objects.
 */
export async function loadFonts(): Promise<void> {
  const style = document.createElement('style');
  style.textContent = (await Promise.all(FACES.map(buildFontRules))).join('');
  document.head.append(style);
  await Promise.all(FACES.map(({ weight }) => document.fonts.load(`${weight} 1em ${fontFamily}`)));
}
