import type { Moment } from '../../moment';
import { normalizeText } from '../../text';

/** An undated moment is older than any dated one. */
function isNewer(first: Moment, second: Moment): boolean {
  if (first.occurredAt !== second.occurredAt) {
    return (first.occurredAt ?? '') > (second.occurredAt ?? '');
  }
  return `${first.createdAt}${first.id}` > `${second.createdAt}${second.id}`;
}

/** One distinct drink, with every moment at which it was had. */
export class LoggedDrink {
  /** In no particular order. */
  moments: Moment[] = [];
  private searchText?: string;

  constructor(
    /** The result of `getIdentityTokens`. */
    readonly tokens: readonly string[],
    public latestMoment: Moment,
  ) {}

  addMoment(moment: Moment): void {
    if (this.moments.length === 0 || isNewer(moment, this.latestMoment)) {
      this.latestMoment = moment;
      this.searchText = undefined;
    }
    this.moments.push(moment);
  }

  removeMoment({ id }: Moment): void {
    const remainingMoments = this.moments.filter((moment) => moment.id !== id);
    this.moments = [];
    for (const moment of remainingMoments) this.addMoment(moment);
  }

  /** Returns the moments, newest first. */
  getSortedMoments(): Moment[] {
    return [...this.moments].sort((first, second) => (isNewer(first, second) ? -1 : 1));
  }

  isMoreRecentThan(other: LoggedDrink): boolean {
    return isNewer(this.latestMoment, other.latestMoment);
  }

  /** Returns each word of the name and producer after a space, with and without apostrophes. */
  getSearchText(): string {
    if (this.searchText === undefined) {
      const { name, producer = '' } = this.latestMoment;
      this.searchText = ` ${normalizeText(`${name} ${producer}`)} ${this.tokens.join(' ')}`;
    }
    return this.searchText;
  }
}
