import { toMomentForm, toMomentInput, type FormPhoto } from '../../src/domain/capture/momentForm';
import { inferDrinkFields } from '../../src/domain/dictionary/inferDrinkFields';
import type { Drink } from '../../src/domain/drink';
import { EMPTY_CRITERIA } from '../../src/domain/filterPreset';
import { DAY_MS, MINUTE_MS } from '../../src/domain/localTime';
import { getCurrentYear, getDeviceTime } from '../../src/services/clock';
import { createId } from '../../src/services/random';
import { saveMoment } from '../../src/store/commands/moments';
import { createPreset } from '../../src/store/commands/presets';
import { Journal, type JournalServices } from '../../src/store/Journal';
import { writeTemporaryFile } from '../preview/browserFiles';
import { drawSamplePhoto, SAMPLE_PHOTO_SIZE } from './drawSamplePhoto';
import { OVERFLOW_DRINK, SAMPLE_DRINKS, type SampleDrink } from './sampleDrinks';

function createPhotos(
  services: JournalServices,
  drink: Drink,
  count: number,
): Promise<FormPhoto[]> {
  return Promise.all(
    Array.from({ length: count }, async (_, variant) => ({
      id: createId(services.random),
      width: SAMPLE_PHOTO_SIZE,
      height: SAMPLE_PHOTO_SIZE,
      sourceUri: await writeTemporaryFile(
        services.fileSystem,
        await drawSamplePhoto(drink, variant),
      ),
    })),
  );
}

async function saveSampleDrink(
  journal: Journal,
  services: JournalServices,
  { photoCount = 0, repeatCount = 0, ...fields }: SampleDrink,
  drinkIndex: number,
): Promise<void> {
  const { clock } = services;
  const latestMs = clock.getTimeMs() - MINUTE_MS - Math.floor(drinkIndex ** 1.8) * DAY_MS;
  const inferredFields = inferDrinkFields(fields.name, getCurrentYear(clock), fields.category);
  const input = toMomentInput(
    toMomentForm({ ...inferredFields, ...fields, ...getDeviceTime(clock, latestMs) }),
  );
  const photos = await createPhotos(services, input, photoCount);
  await saveMoment(journal, journal.createId(), { ...input, photos });

  for (let repeatNumber = 1; repeatNumber <= repeatCount; repeatNumber += 1) {
    await saveMoment(journal, journal.createId(), {
      ...input,
      ...getDeviceTime(clock, latestMs - repeatNumber * (88 + 3 * drinkIndex) * DAY_MS),
      rating: input.rating && input.rating - (repeatNumber % 2) / 2,
      favorite: input.favorite && repeatNumber % 2 === 0,
      note: undefined,
    });
  }
}

/** Fills an empty journal with about three years of moments. */
export async function seedSampleJournal(
  services: JournalServices,
  sampleName: string,
): Promise<void> {
  const journal = await Journal.open(services);
  if (journal.records.getRecords('moments').length > 0) return;

  const drinks = sampleName === 'overflow' ? [OVERFLOW_DRINK, ...SAMPLE_DRINKS] : SAMPLE_DRINKS;
  for (const [index, drink] of drinks.entries())
    await saveSampleDrink(journal, services, drink, index);
  await createPreset(journal, 'Top beers', {
    ...EMPTY_CRITERIA,
    categories: ['beer'],
    minRating: 4,
  });
}
