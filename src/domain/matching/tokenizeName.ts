import { tokenizeText } from '../text';

const POSSESSIVE_APOSTROPHE = /['’‘´`](?=s\b)/gi;
const AGE_STATEMENT =
  /\b(?:aged )?(\d{1,2})[ -]?(?:y\.?o|yrs?|y|years?|ans|años|anni|anos|jahre|jaar)\b(?:[ -]old\b)?/gi;
/** "V.S.O.P." and "X.O." are grades, where other dotted letters are a person's initials. */
const DOTTED_GRADE = /\b(?:V\.S(?:\.O\.P)?|X\.O)\b/gi;
const DIGIT = /\d/;
/** Abbreviations of grapes, styles and regions are in the dictionary. */
const ABBREVIATIONS = new Map([
  ['1er', 'premier'],
  ['bros', 'brothers'],
  ['cza', 'crianza'],
  ['dbl', 'double'],
  ['imp', 'imperial'],
  ['ler', 'premier'], // A misread "1er".
  ['lite', 'light'],
  ['lt', 'light'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['res', 'reserve'],
  ['rsv', 'reserve'],
  ['rva', 'reserva'],
  ['st', 'saint'],
  ['ste', 'saint'],
  ['vly', 'valley'],
  ['vyd', 'vineyard'],
]);

/**
 * Splits a drink's name into comparable tokens. "Tennent's" reads as "Tennents", "Mt." as
 * "Mount", and "12 Year Old" and "12yr" as "12".
 */
export function tokenizeName(name: string): string[] {
  let text = name.replace(POSSESSIVE_APOSTROPHE, '');
  if (text.includes('.')) text = text.replace(DOTTED_GRADE, (grade) => grade.replaceAll('.', ''));
  if (DIGIT.test(text)) text = text.replace(AGE_STATEMENT, '$1');
  return tokenizeText(text).map((token) => ABBREVIATIONS.get(token) ?? token);
}
