import { findStrength, isVolume } from '../menu/figures';

const DIGIT = /\d/;
const NUMBER_WITH_UNIT = /\b\d[\d.,]{0,7} ?[a-z]{1,3}\b/gi;
/** Names the alcohol-free version of a drink, so it stays. */
const ZERO_STRENGTH = /^0(?:[.,]0)? ?%/;

function removeStrengths(text: string): string {
  const strength = findStrength(text);
  if (!strength) return text;
  const rest = text.slice(strength.index + strength.text.length);
  const replacement = ZERO_STRENGTH.test(strength.text) ? '0.0' : ',';
  return `${text.slice(0, strength.index)}${replacement} ${removeStrengths(rest)}`;
}

/** Replaces each strength and volume with a comma, since it separates the text around it. */
export function removeFigures(text: string): string {
  if (!DIGIT.test(text)) return text;
  return removeStrengths(text).replace(NUMBER_WITH_UNIT, (figure) =>
    isVolume(figure.replace(' ', '')) ? ',' : figure,
  );
}
