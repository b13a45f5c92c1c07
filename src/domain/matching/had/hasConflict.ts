import { getAspect, isWineColor, type Term } from '../../dictionary/term';
import { expandTerms, isDictionaryFeature } from '../../taste/features';
import {
  getWordTerms,
  isInitial,
  isNumber,
  isProper,
  isQualifier,
  isSignificant,
  isTown,
  MAX_CODE_LENGTH,
  type Word,
} from '../words';
import { alignWords } from './alignWords';
import type { Comparison } from './compareDrink';

const LOWERCASE_WORD = /(?:^|\s)\p{Ll}{4}/u;
const STYLE_QUALIFIERS = ['double', 'imperial', 'session', 'triple'];

/** Glenfiddich 12 is not Glenfiddich 18, nor plain Glenfiddich. A 0.0 is another drink too. */
function hasNumberConflict({
  lineWords,
  nameWords,
  missingWords,
  extraWords,
}: Comparison): boolean {
  if (nameWords.some(isNumber)) return missingWords.some(isNumber);
  const isAlcoholFree = extraWords.filter(({ token }) => token === '0').length > 1;
  return isAlcoholFree || (lineWords.category === 'spirit' && extraWords.some(isNumber));
}

/** Reserva is not Gran Reserva. The "Extra" of an added "Extra Brut" only describes the drink. */
function hasQualifierConflict(comparison: Comparison): boolean {
  const { lineWords, nameWords, sharedWords, missingWords, extraWords, hasQuotedName } = comparison;
  if (missingWords.some(isQualifier)) return true;
  const addedTerms = getWordTerms(extraWords.filter((word) => !isQualifier(word)));
  return extraWords.filter(isQualifier).some((qualifier) => {
    const { term } = qualifier;
    const earlierWords = lineWords.words.slice(0, lineWords.words.indexOf(qualifier));
    // A cuvée has one classification. A color after its name, unlike one before, marks a variant.
    if (hasQuotedName && !nameWords.some(isQualifier)) {
      return (
        term &&
        isWineColor(term) &&
        earlierWords.some((word) => isProper(word) && sharedWords.has(word))
      );
    }
    // Tap lists print a style with its family first: "IPA - Imperial".
    const continuesStyle =
      STYLE_QUALIFIERS.includes(qualifier.token) &&
      earlierWords.some((word) => word.term?.category === 'beer' && extraWords.includes(word));
    return !continuesStyle && !(term && addedTerms.includes(term));
  });
}

/** The name's qualifier is on the next line, beside another: "Muga", then "Gran Reserva". */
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
  return (
    getWordTerms(missingWords).some((term) => !term.isGeneric && !lineFeatures.includes(term)) &&
    extraNames.some((word) => word.token.length > MAX_CODE_LENGTH && !isTown(word, lineWords.words))
  );
}

/** Grapes and styles both say what a drink is, so one can replace the other: Red Blend for Merlot. */
function getSlot(term: Term): string {
  return term.kind === 'region' || term.isGeneric || isWineColor(term) ? getAspect(term) : 'type';
}

/** The line has another grape, style or region in place of one in the name: Volnay for Pommard. */
function hasReplacedTerm({
  lineWords: { words, terms },
  nameWords,
  features,
}: Comparison): boolean {
  const alignedWords = alignWords(nameWords, words);
  const absentSlots = getWordTerms(nameWords.filter((word) => !alignedWords.has(word)))
    .filter((term) => !expandTerms(terms).includes(term))
    .map(getSlot);
  return terms.some((term) => !features.includes(term) && absentSlots.includes(getSlot(term)));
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

/** A drink logged only as "Pinot Noir" is not every Pinot Noir that a menu says more about. */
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
