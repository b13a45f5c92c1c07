import type { Pool } from 'pg';
import { foldConfusables } from '../src/domain/matching/compareTokens';
import { tokenizeName } from '../src/domain/matching/tokenizeName';
import { LineScorer } from '../src/domain/refinement/LineScorer';
import { listSearchTokens } from '../src/domain/refinement/nameTokens';
import type { Candidate, CatalogEntry } from '../src/domain/refinement/protocol';
import { throwDatabaseUnavailable } from './HttpError';
import { formatPair, getVariantPrefix, listVariants } from './searchIndex';

/** Each stage of the search is more exact and more costly, so it gets fewer entries. */
const POSTING_MATCH_COUNT = 200;
const SCORED_ENTRY_COUNT = 10;
/** Bounds the work per line: one with more words is no name, and gets no candidates. */
const MAX_TOKEN_COUNT = 32;

interface LineQuery {
  tokens: string[];
  variants: string[];
  pairs: string[];
}

interface SearchRow {
  similar_tokens: string[];
  known_pairs: string[];
  entries: CatalogEntry[];
}

const SEARCH_SQL = `
  SELECT
    similar_tokens,
    ARRAY(SELECT pair FROM token_pairs WHERE pair = ANY (line.pairs)) AS known_pairs,
    ARRAY(
      SELECT json_strip_nulls(json_build_object(
        'id', id,
        'metadata', json_build_object('name', name, 'category', category, 'producer', producer)
      ))
      FROM (
        SELECT id, name, category, producer
        FROM catalog_entries
        WHERE entry_index = ANY (ARRAY(
          SELECT posting.entry_index
          FROM token_postings,
            unnest(entry_indexes, required_flags, entry_weights)
              AS posting (entry_index, is_required, entry_weight)
          WHERE token = ANY (similar_tokens)
          GROUP BY posting.entry_index
          -- The weight of the entry's rare tokens that the line has, less that of the required
          -- ones that it lacks. An exact token counts 1.5 times.
          ORDER BY
            sum(weight * CASE WHEN token = ANY (line.tokens) THEN 1.5::real ELSE 1 END)
              - (max(entry_weight) - sum(weight * is_required::integer)) DESC,
            posting.entry_index
          LIMIT ${POSTING_MATCH_COUNT}
        ))
        -- An entry gains the letters of each token that the line has, and loses points for the others.
        ORDER BY (
          SELECT sum(CASE
            WHEN token = ANY (line.tokens) THEN length(token)
            WHEN token = ANY (similar_tokens) THEN length(token) - 1
            WHEN token = ANY (required_tokens) THEN -3
            ELSE -0.1::real
          END)
          FROM unnest(catalog_entries.tokens) AS token
        ) DESC, entry_index
        LIMIT ${SCORED_ENTRY_COUNT}
      ) AS entry
    ) AS entries
  FROM ROWS FROM (json_to_recordset($1) AS (tokens text[], variants text[], pairs text[]))
    WITH ORDINALITY AS line (tokens, variants, pairs, line_number),
  LATERAL (
    SELECT coalesce(array_agg(DISTINCT token), '{}') AS similar_tokens
    FROM token_variants
    WHERE variant = ANY (line.variants)
  ) AS spelling
  ORDER BY line_number`;

function buildLineQuery(line: string): LineQuery {
  const allTokens = tokenizeName(line);
  if (allTokens.length > MAX_TOKEN_COUNT) return { tokens: [], variants: [], pairs: [] };
  const tokens = listSearchTokens(line);
  // OCR may have put a space inside a word.
  const joinedTokens = allTokens.flatMap((token, index) =>
    index === 0 ? [] : foldConfusables(`${allTokens[index - 1]}${token}`),
  );
  return {
    tokens,
    variants: [...tokens.flatMap(listVariants), ...joinedTokens.map(getVariantPrefix)],
    pairs: tokens.flatMap((token, index) =>
      tokens.slice(0, index).map((other) => formatPair(token, other)),
    ),
  };
}

/** Returns the candidates of each of `lines`, from one statement and so from one catalog version. */
export async function refineLines(pool: Pool, lines: string[]): Promise<Candidate[][]> {
  const { rows } = await pool
    .query<SearchRow>(SEARCH_SQL, [JSON.stringify(lines.map(buildLineQuery))])
    .catch(throwDatabaseUnavailable);
  return rows.map((row, index) => {
    const scorer = new LineScorer(lines[index] ?? '', {
      anywhere: row.similar_tokens,
      inContext: row.known_pairs.flatMap((pair) => pair.split(' ')),
    });
    return scorer.rankEntries(row.entries);
  });
}
