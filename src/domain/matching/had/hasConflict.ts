import { getAspect, isWineColor, type Term } from '../../dictionary/term';
import { expandTerms, isDictionaryFeature } from '../../taste/features';
import {
  getWordTerms,
  isCodeOrTown,
  isInitial,
  isNumber,
  isProper,
  isQualifier,
  isSignificant,
  type Word,
} from '../words';
import { alignWords } from './alignWords';
import type { Comparison } from './compareDrink';

const LOWERCASE_WORD = /(?:^|\s)\p{Ll}{4}/u;
const STYLE_QUALIFIERS = ['double', 'imperial', 'session', 'triple'];

/** An age or number differs: Glenfiddich 12 is neither Glenfiddich 18 nor plain Glenfiddich. */
function hasNumberConflict(comparison: Comparison): boolean {
  const { lineWords, nameWords, missingWords, extraWords } = comparison;
  if (nameWords.some(isNumber)) return missingWords.some(isNumber);
  // "0.0" is two tokens.
  const isAlcoholFree = extraWords.filter(({ token }) => token === '0').length > 1;
  return isAlcoholFree || (lineWords.category === 'spirit' && extraWords.some(isNumber));
}

/** True if the extra `qualifier` names a variant of the drink, and does not only describe it. */
function namesVariant(qualifier: Word, comparison: Comparison): boolean {
  const { lineWords, nameWords, sharedWords, extraWords, hasQuotedName } = comparison;
  const { term, token } = qualifier;
  const earlierWords = lineWords.words.slice(0, lineWords.words.indexOf(qualifier));
  // A quoted cuvée has one classification, so only a color after its name marks a variant.
  if (hasQuotedName && !nameWords.some(isQualifier)) {
    const followsName = earlierWords.some((word) => isProper(word) && sharedWords.has(word));
    return followsName && term !== undefined && isWineColor(term);
  }
  // Tap lists print a style with its family first: "IPA - Imperial".
  const continuesStyle =
    STYLE_QUALIFIERS.includes(token) &&
    earlierWords.some((word) => word.term?.category === 'beer' && extraWords.includes(word));
  // A qualifier inside a term that the line adds is part of that description: "Extra Brut".
  const isInAddedTerm =
    term !== undefined && extraWords.some((word) => word.term === term && !isQualifier(word));
  return !continuesStyle && !isInAddedTerm;
}

/** Only one side has a qualifier: Reserva is not Gran Reserva. */
function hasQualifierConflict(comparison: Comparison): boolean {
  const { missingWords, extraWords } = comparison;
  if (missingWords.some(isQualifier)) return true;
  return extraWords.filter(isQualifier).some((qualifier) => namesVariant(qualifier, comparison));
}

/**
 * A continuation adds a qualifier to the name's own: "Gran Reserva" under "Muga", for Muga Reserva.
 */
function hasContinuedQualifier({ lineWords, sharedWords }: Comparison): boolean {
  return lineWords.continuationPhrases.some(({ words }) => {
    const isShared = words.filter(isQualifier).map((word) => sharedWords.has(word));
    return !words.some(isProper) && isShared.includes(true) && isShared.includes(false);
  });
}

/** The line has another name in place of part of the drink's: Les Clos for Les Preuses. */
function hasReplacedName({ lineWords, missingWords, extraWords }: Comparison): boolean {
  const isName = (word: Word): boolean => isProper(word) && !isInitial(word);
  const extraNames = extraWords.filter(isName);
  if (extraNames.length === 0) return false;
  if (missingWords.some(isName)) return true;
  const lineFeatures = expandTerms(lineWords.terms);
  const lacksTerm = getWordTerms(missingWords).some(
    (term) => !term.isGeneric && !lineFeatures.includes(term),
  );
  return lacksTerm && extraNames.some((word) => !isCodeOrTown(word, lineWords.words));
}

/** Terms of one group can replace each other. Grapes and styles are one: Red Blend for Merlot. */
function getTermGroup(term: Term): string {
  return term.kind === 'region' || term.isGeneric || isWineColor(term)
    ? getAspect(term)
    : 'grape or style';
}

/** The line has another grape, style or region in place of one in the name: Volnay for Pommard. */
function hasReplacedTerm({
  lineWords: { words, terms },
  nameWords,
  features,
}: Comparison): boolean {
  const alignedWords = alignWords(nameWords, words);
  const absentGroups = getWordTerms(nameWords.filter((word) => !alignedWords.has(word)))
    .filter((term) => !expandTerms(terms).includes(term))
    .map(getTermGroup);
  return terms.some(
    (term) => !features.includes(term) && absentGroups.includes(getTermGroup(term)),
  );
}

/** Both sides state or imply an aspect, and share nothing of it: Sancerre Rouge and Sancerre. */
function hasFeatureConflict({ lineWords, features, extraWords }: Comparison): boolean {
  if (!extraWords.some(({ term }) => term)) return false;
  const drinkAspects = features.filter(isDictionaryFeature).map(getAspect);
  const lineFeatures = expandTerms(getWordTerms(lineWords.words));
  const agreedAspects = lineFeatures.filter((feature) => features.includes(feature)).map(getAspect);
  return lineFeatures
    .map(getAspect)
    .some((aspect) => drinkAspects.includes(aspect) && !agreedAspects.includes(aspect));
}

/** The line lacks the drink's producer, and it or its next line has a name that may be another. */
function hasProducerConflict(comparison: Comparison): boolean {
  const { lineWords, producerWords, sharedWords, extraWords } = comparison;
  if (producerWords.filter(isSignificant).every((word) => sharedWords.has(word))) return false;
  if (extraWords.some(isProper)) return true;
  if (producerWords.some((word) => isProper(word) && sharedWords.has(word))) return false;
  const [continuation = ''] = lineWords.line.continuations;
  const openingWords = lineWords.continuationPhrases[0]?.words ?? [];
  return openingWords.some(isProper) && !LOWERCASE_WORD.test(continuation);
}

/**
 * The name has only dictionary words and the line adds to them: Meiomi Pinot Noir for Pinot Noir.
 */
function isTooGeneric({ nameWords, producerWords, sharedWords, extraWords }: Comparison): boolean {
  if (nameWords.some((word) => isProper(word) || isNumber(word))) return false;
  const hasProducer = producerWords.some((word) => isSignificant(word) && sharedWords.has(word));
  return extraWords.some((word) =>
    word.term ? !hasProducer && !word.term.isGeneric : !isNumber(word) && !isInitial(word),
  );
}

const CONFLICT_RULES = [
  hasNumberConflict,
  hasQualifierConflict,
  hasContinuedQualifier,
  hasProducerConflict,
  isTooGeneric,
  hasReplacedName,
  hasReplacedTerm,
  hasFeatureConflict,
];

/** True if the line must be another drink, however many words the two share. */
export function hasConflict(comparison: Comparison): boolean {
  return CONFLICT_RULES.some((rule) => rule(comparison));
}
