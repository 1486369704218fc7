import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';
const SCALED_ATTRIBUTE = 'data-font-scaled';

interface Fiber {
  type: unknown;
  memoizedProps: { allowFontScaling?: boolean } | null;
  return: Fiber | null;
}

/** react-native-web drops `allowFontScaling`, so it is read from the element's components. */
function allowsFontScaling(element: HTMLElement): boolean {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.allowFontScaling === false) return false;
    fiber = fiber.return;
  }
  return true;
}

function findTextElements(mutation: MutationRecord): HTMLElement[] {
  const roots = mutation.type === 'attributes' ? [mutation.target] : [...mutation.addedNodes];
  return roots
    .filter((root) => root instanceof HTMLElement)
    .flatMap((root) => [root, ...root.querySelectorAll<HTMLElement>(TEXT_SELECTOR)])
    .filter((element) => element.matches(TEXT_SELECTOR) && allowsFontScaling(element));
}

function scaleTextElements(elements: HTMLElement[], fontScale: number): void {
  const scaleLength = (length: string) =>
    length.endsWith('px') ? `${parseFloat(length) * fontScale}px` : length;

  for (const element of elements) element.removeAttribute(SCALED_ATTRIBUTE);
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
  }
  for (const element of elements) element.setAttribute(SCALED_ATTRIBUTE, '');
}

/**
 * Emulates the phone's text size setting, which react-native-web fixes at 1. Font size and line
 * height scale. Boxes, SVG text and text with `allowFontScaling={false}`, such as icons, do not.
 */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver((mutations) =>
    scaleTextElements([...new Set(mutations.flatMap(findTextElements))], fontScale),
  ).observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
}
