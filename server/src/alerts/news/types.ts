import type { AlertDetails } from '../types';

/** The difference between a known fact and the catalogue. */
export interface Comparison<Fact> {
  /** What the user knows once told the news. */
  fact: Fact;
  news: AlertDetails[];
}
