import { tokenizeText } from '../text';

const POSSESSIVE_APOSTROPHE = /['’‘´`](?=s\b)/gi;
const AGE_STATEMENT =
  /\b(\d{1,2})[ -]?(?:y\.?o|yrs?|y|years?|ans|años|anni|jahre)\b(?:[ -]old\b)?/gi;
const DIGIT = /\d/;
/** Abbreviations of grapes, styles and regions are in the dictionary. */
const ABBREVIATIONS = new Map([
  ['1er', 'premier'],
  ['bros', 'brothers'],
  ['dbl', 'double'],
  ['imp', 'imperial'],
  ['lt', 'light'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['res', 'reserve'],
  ['rsv', 'reserve'],
  ['st', 'saint'],
  ['vly', 'valley'],
  ['vyd', 'vineyard'],
]);

/**
 * Splits a drink's name into comparable tokens. "Tennent's" reads as "Tennents", "Mt." as
 * "Mount", and "12 Year Old" and "12yr" as "12".
 */
export function tokenizeName(name: string): string[] {
  const text = name.replace(POSSESSIVE_APOSTROPHE, '');
  const tokens = tokenizeText(DIGIT.test(text) ? text.replace(AGE_STATEMENT, '$1') : text);
  return tokens.map((token) => ABBREVIATIONS.get(token) ?? token);
}
