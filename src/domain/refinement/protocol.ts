// The messages of `POST /v1/refine`. The server and the app validate with these same schemas.
import '../configureArktype';
import { type } from 'arktype';
import { CATEGORIES } from '../drink';

export const REFINE_PATH = '/v1/refine';
export const MAX_REQUEST_LINE_COUNT = 100;
export const MAX_LINE_LENGTH = 200;
export const MAX_CANDIDATE_COUNT = 3;

export const lineSchema = type.string
  .atMostLength(MAX_LINE_LENGTH)
  .narrow(
    (line, context) =>
      !line.includes('\0') || context.reject({ expected: 'free of NUL characters', actual: '' }),
  );

export const refineRequestSchema = type({
  '+': 'reject',
  lines: lineSchema.array().atMostLength(MAX_REQUEST_LINE_COUNT),
});

export const catalogDrinkSchema = type({
  name: lineSchema.atLeastLength(1),
  category: type.enumerated(...CATEGORIES),
  'producer?': lineSchema,
});

const candidateSchema = type({
  id: 'string',
  score: '0 <= number <= 1',
  metadata: catalogDrinkSchema,
});

export const refineResponseSchema = type({
  results: candidateSchema.array().atMostLength(MAX_CANDIDATE_COUNT).array(),
});

export type CatalogDrink = typeof catalogDrinkSchema.infer;
export type Candidate = typeof candidateSchema.infer;
export type CatalogEntry = Omit<Candidate, 'score'>;
export type RefineRequest = typeof refineRequestSchema.infer;
export type RefineResponse = typeof refineResponseSchema.infer;
