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

/** Registers the fonts that a native build embeds, and the system's Japanese font beside them. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    FACES.map(async ({ weight, interUrl, japaneseSource }) => {
      document.fonts.add(await new FontFace(fontFamily, `url("${interUrl}")`, { weight }).load());
      document.fonts.add(
        new FontFace(fontFamily, japaneseSource, { weight, unicodeRange: JAPANESE_UNICODE_RANGE }),
      );
    }),
  );
}
