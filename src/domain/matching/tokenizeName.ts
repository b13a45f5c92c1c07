import { tokenizeText } from '../text';

const POSSESSIVE_APOSTROPHE = /['’‘´`](?=s\b)/gi;
const AGE_STATEMENT =
  /\b(\d{1,2})[ -]?(?:y\.?o|yrs?|y|years?|ans|años|anni|jahre)\b(?:[ -]old\b)?/gi;
const DIGIT = /\d/;

/**
 * Splits a drink's name into comparable tokens. "Tennent's" reads as "Tennents", and
 * "12 Year Old" and "12yr" as "12".
 */
export function tokenizeName(name: string): string[] {
  const text = name.replace(POSSESSIVE_APOSTROPHE, '');
  return tokenizeText(DIGIT.test(text) ? text.replace(AGE_STATEMENT, '$1') : text);
}
