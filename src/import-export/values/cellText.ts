// Text that already has apostrophes before such a character gets one more, so that it reads back.
const FORMULA_START = /^'*[=+\-@]/;
const CONTROL_CHARACTERS = /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f]/g;
const LINE_BREAK = /\r\n?|\v/g;
const NO_BREAK_SPACE = '\xa0';
/** Printable ASCII and precomposed Latin letters, which need no normalization. */
const PLAIN_TEXT = /^[ -~\xa1-\u02ff]*$/;

/** Adds the apostrophe that stops a spreadsheet program from evaluating `text` as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

/** Returns the trimmed text of `cell`, or `undefined` if it is blank. */
export function parseCellText(cell: string): string | undefined {
  if (cell === '') return undefined;
  const text = PLAIN_TEXT.test(cell)
    ? cell
    : cell
        .replace(CONTROL_CHARACTERS, '')
        .replace(LINE_BREAK, '\n')
        .replaceAll(NO_BREAK_SPACE, ' ')
        .normalize('NFC');
  return unescapeFormula(text.trim()) || undefined;
}
