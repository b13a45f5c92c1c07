import { findStrength, isVolume } from '../menu/figures';

const DIGIT = /\d/;
const NUMBER_WITH_UNIT = /\b\d[\d.,]{0,7} ?[a-z]{1,3}\b/gi;
/** The rank of a Bordeaux estate, which all its bottles share: "2ème Cru Classé". */
const ESTATE_RANK =
  /(?:\b(?:\d\p{L}{1,4}|premier) )?(?:grand )?cru (?:class[ée]|bourgeois)(?!\p{L})|\b(?:\d[a-z]{2}|first|second|third|fourth|fifth) growth\b/giu;
/**
 * Time in the barrel, a proof, a share of a blend, a disgorgement date, or a volume after its unit.
 */
const LABELLED_NUMBER =
  /\b(?:\d\d?-)?\d\d? (?:months|mois|meses|mesi)\b(?: \p{Ll}+)*|\b[\d.]{2,5} ?proof\b|\b100 ?%(?: agave)?|\b(?:dg|disg)\.? \d[\d/]*|\b(?:cl|lt|ml)\.? ?\d[\d.,]*/giu;
/** Names the alcohol-free version of a drink, so it stays. */
const ZERO_STRENGTH = /^0(?:[.,]0)? ?%/;

function removeStrengths(text: string): string {
  const strength = findStrength(text);
  if (!strength) return text;
  const rest = text.slice(strength.index + strength.text.length);
  const replacement = ZERO_STRENGTH.test(strength.text) ? '0.0' : ',';
  return `${text.slice(0, strength.index)}${replacement} ${removeStrengths(rest)}`;
}

/**
 * Replaces each figure that is no part of a name with a comma, since it separates the text around
 * it.
 */
export function removeFigures(text: string): string {
  const unrankedText = text.replace(ESTATE_RANK, ',');
  if (!DIGIT.test(unrankedText)) return unrankedText;
  return removeStrengths(unrankedText)
    .replace(NUMBER_WITH_UNIT, (figure) => (isVolume(figure.replace(' ', '')) ? ',' : figure))
    .replace(LABELLED_NUMBER, ',');
}
