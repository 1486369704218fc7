/**
 * Estimates line wrapping, because spreadsheet viewers do not fit a row's height to its text when
 * they open a file. The estimate errs towards more lines.
 */

const BOLD_FACTOR = 1.08;
const LAST_LATIN_CODE_POINT = 0x24f;
/** A Latin word, or any other single character, with the spaces after it. */
const TOKEN_PATTERN = /[!-\u024F]+ *|[^\n] *|\n/gu;

export interface Font {
  size: number;
  isBold?: boolean;
}

function getCharacterEms(character: string): number {
  if (character.charCodeAt(0) > LAST_LATIN_CODE_POINT) return 1.02;
  if (" iljft.,:;'!|()".includes(character)) return 0.32;
  if ('mwMW@%'.includes(character)) return 0.95;
  return character >= 'A' && character <= 'Z' ? 0.74 : 0.57;
}

function measureEms(text: string): number {
  let ems = 0;
  for (const character of text) ems += getCharacterEms(character);
  return ems;
}

/** Splits `text` into lines of at most `width` points. The lines concatenate to `text`. */
export function wrapText(text: string, width: number, font: Font): string[] {
  const maxEms = width / (font.size * (font.isBold ? BOLD_FACTOR : 1));
  const lines: string[] = [];
  let line = '';
  let lineEms = 0;

  function endLine(): void {
    lines.push(line);
    line = '';
    lineEms = 0;
  }

  function appendToken(token: string): void {
    if (line !== '' && lineEms + measureEms(token.trimEnd()) > maxEms) endLine();
    line += token;
    lineEms += measureEms(token);
  }

  for (const token of text.match(TOKEN_PATTERN) ?? []) {
    if (token === '\n') {
      line += token;
      endLine();
    } else if (measureEms(token.trimEnd()) > maxEms) {
      if (line !== '') endLine();
      [...token].forEach(appendToken);
    } else {
      appendToken(token);
    }
  }
  endLine();
  return lines;
}
