const TRUE_PATTERN = /^(yes|y|true|checked|1|x|ja|oui|s[ií]|sim|[✓✔✅★⭐♥❤*]\ufe0f?)$/i;
const FALSE_PATTERN = /^(no|n|false|nein|non|ne[eij]|não)$/i;

export function parseBoolean(text: string): boolean | undefined {
  if (TRUE_PATTERN.test(text)) return true;
  return FALSE_PATTERN.test(text) ? false : undefined;
}
