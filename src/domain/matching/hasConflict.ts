import { getAspect, isWineColor } from '../dictionary/term';
import { expandTerms, isDictionaryFeature } from '../taste/features';
import { alignWords } from './alignWords';
import type { Comparison } from './compareDrink';
import { getWordTerms, isInitial, isProper, isQualifier, isSignificant, type Word } from './words';

const LOWERCASE_WORD = /(?:^|\s)\p{Ll}{4}/u;

/** Glenfiddich 12 is not Glenfiddich 18, nor plain Glenfiddich. */
function hasNumberConflict({
  lineWords,
  nameWords,
  missingWords,
  extraWords,
}: Comparison): boolean {
  const isNumber = (word: Word): boolean => word.role === 'number';
  if (nameWords.some(isNumber)) return missingWords.some(isNumber);
  return lineWords.category === 'spirit' && extraWords.some(isNumber);
}

/** Reserva is not Gran Reserva. The "Extra" of an added "Extra Brut" only describes the drink. */
function hasQualifierConflict(comparison: Comparison): boolean {
  const { nameWords, missingWords, extraWords, hasQuotedName } = comparison;

  if (missingWords.some(isQualifier)) return true;
  const extraQualifiers = extraWords.filter(isQualifier);
  // A cuvée or a vineyard has one classification, but it can come in two colors.
  if (hasQuotedName && !nameWords.some(isQualifier)) {
    return getWordTerms(extraQualifiers).some(isWineColor);
  }
  const addedTerms = getWordTerms(extraWords.filter((word) => !isQualifier(word)));
  return extraQualifiers.some(({ term }) => !term || !addedTerms.includes(term));
}

/** The name's qualifier is on the next line, beside another: "Muga", then "Gran Reserva". */
function hasContinuedQualifier({ lineWords, sharedWords }: Comparison): boolean {
  return lineWords.continuationPhrases.some(({ words }) => {
    const isShared = words.filter(isQualifier).map((word) => sharedWords.has(word));
    return !words.some(isProper) && isShared.includes(true) && isShared.includes(false);
  });
}

/** The line has another name in place of part of the drink's: Les Clos for Les Preuses. */
function hasReplacedName({ missingWords, extraWords }: Comparison): boolean {
  return [missingWords, extraWords].every((words) =>
    words.some((word) => isProper(word) && !isInitial(word)),
  );
}

/** The line has another grape, style or region in place of one in the name: Volnay for Pommard. */
function hasReplacedTerm({
  lineWords: { words, terms },
  nameWords,
  features,
}: Comparison): boolean {
  const alignedWords = alignWords(nameWords, words);
  const absentAspects = getWordTerms(nameWords.filter((word) => !alignedWords.has(word)))
    .filter((term) => !terms.includes(term))
    .map(getAspect);
  return terms.some((term) => !features.includes(term) && absentAspects.includes(getAspect(term)));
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
  if (nameWords.some((word) => isProper(word) || word.role === 'number')) return false;
  const hasProducer = producerWords.some((word) => isSignificant(word) && sharedWords.has(word));
  return extraWords.some((word) =>
    word.term ? !hasProducer && !word.term.isGeneric : word.role !== 'number' && !isInitial(word),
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
