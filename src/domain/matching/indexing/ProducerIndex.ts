import type { Category } from '../../drink';
import { getOrCreate } from '../../getOrCreate';
import type { Moment } from '../../moment';
import type { MomentIndex } from '../../momentIndex';
import { foldConfusables } from '../compareTokens';
import type { LineWords, Phrase } from '../lineWords';
import { tokenizeName } from '../tokenizeName';
import { isProper } from '../words';
import { isProducerToken } from './getDrinkKey';

const MAX_PRODUCER_WORD_COUNT = 4;

interface Producer {
  name: string;
  momentCounts: Record<Category, number>;
}

/** The producers that the journal's moments name. */
export class ProducerIndex implements MomentIndex {
  private readonly producersByName = new Map<string, Producer>();
  private readonly producersByKey = new Map<string, Producer[]>();

  addMoment({ producer, category }: Moment): void {
    if (producer) this.getOrCreateProducer(producer).momentCounts[category] += 1;
  }

  removeMoment({ producer, category }: Moment): void {
    if (producer) this.getOrCreateProducer(producer).momentCounts[category] -= 1;
  }

  /** Returns the name of a producer that the line names, of those logged in its category. */
  findProducer({ phrases, continuationPhrases, category }: LineWords): string | undefined {
    for (const phrase of [...phrases, ...continuationPhrases.slice(0, 1)]) {
      for (const key of listProducerKeys(phrase)) {
        const producer = this.producersByKey
          .get(key)
          ?.find(({ momentCounts }) => momentCounts[category] > 0);
        if (producer) return producer.name;
      }
    }
    return undefined;
  }

  private getOrCreateProducer(name: string): Producer {
    return getOrCreate(this.producersByName, name, () => {
      const producer = { name, momentCounts: { wine: 0, beer: 0, spirit: 0 } };
      const key = tokenizeName(name).filter(isProducerToken).map(foldConfusables).join('');
      getOrCreate(this.producersByKey, key, () => []).push(producer);
      return producer;
    });
  }
}

/** Returns the key of each run of words in `phrase` that could be a producer's name. */
function listProducerKeys(phrase: Phrase): string[] {
  const words = phrase.words.filter(({ token }) => isProducerToken(token));
  return words.flatMap((_, startIndex) => {
    // A word after a proper word starts no name: "Ridge" in "Stone Ridge".
    if (words[startIndex - 1]?.role === 'proper') return [];
    const run = words.slice(startIndex, startIndex + MAX_PRODUCER_WORD_COUNT);
    return run
      .map((_word, index) => run.slice(0, run.length - index))
      .filter((nameWords) => nameWords.some(isProper))
      .map((nameWords) => nameWords.map(({ foldedToken }) => foldedToken).join(''));
  });
}
