import '../configureArktype';
import { type, type Type } from 'arktype';
import { CATEGORIES, MIN_VINTAGE } from '../drink';
import { MAX_LABEL_LENGTH } from '../label';
import type { MomentTime } from '../localTime';
import { MAX_FIELD_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PHOTO_COUNT } from '../moment';
import {
  getAllTokens,
  INFERABLE_FIELDS,
  type FormPhoto,
  type MomentForm,
  type TokenList,
} from './momentForm';

function createTextSchema(maxLength: number): Type<string> {
  return type.string.narrow((text, context) => {
    const { length } = text.trim();
    const limit = maxLength.toLocaleString();
    const message = `Keep this to ${limit} characters. It has ${length.toLocaleString()}.`;
    return length <= maxLength || context.reject({ message });
  });
}

function createTokenListSchema(maxLength: number): Type<TokenList> {
  return type({ tokens: 'string[]', pendingText: 'string' }).narrow(
    (list, context) =>
      getAllTokens(list).every((token) => token.length <= maxLength) ||
      context.reject({ message: `Keep each one to ${maxLength} characters.` }),
  );
}

function createVintageSchema(currentYear: number): Type<string> {
  return type.string.narrow((text, context) => {
    const year = Number(text);
    const isInRange = Number.isInteger(year) && year >= MIN_VINTAGE && year <= currentYear;
    const message = `Enter a year from ${MIN_VINTAGE} to ${currentYear}.`;
    return text.trim() === '' || isInRange || context.reject({ message });
  });
}

/** The rules of the Capture form, with messages for the drinker. */
export function createMomentFormSchema(currentYear: number): Type<MomentForm> {
  const fieldSchema = createTextSchema(MAX_FIELD_LENGTH);
  return type({
    name: createTextSchema(MAX_NAME_LENGTH).narrow(
      (name, context) =>
        name.trim() !== '' || context.reject({ message: 'Enter the drink’s name.' }),
    ),
    category: type.enumerated(...CATEGORIES),
    producer: fieldSchema,
    style: fieldSchema,
    grapes: createTokenListSchema(MAX_FIELD_LENGTH),
    region: fieldSchema,
    vintage: createVintageSchema(currentYear),
    rating: 'number',
    favorite: 'boolean',
    note: createTextSchema(MAX_NOTE_LENGTH),
    time: type.object.as<MomentTime>(),
    venue: fieldSchema,
    price: fieldSchema,
    tags: createTokenListSchema(MAX_LABEL_LENGTH.tags),
    people: createTokenListSchema(MAX_LABEL_LENGTH.people),
    photos: type.object.as<FormPhoto>().array().atMostLength(MAX_PHOTO_COUNT),
    manualFields: type.enumerated(...INFERABLE_FIELDS).array(),
  });
}
