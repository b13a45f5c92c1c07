import { openTestJournal } from '../../../test/testJournal';
import { EMPTY_CRITERIA } from '../../domain/filterPreset';
import { createPreset } from './presets';

test.each([{ minRating: 0 }, { from: '+010000-01' }])(
  'a preset with %j, which a backup import would refuse, is not stored',
  async (filters) => {
    const { journal } = await openTestJournal();

    const command = createPreset(journal, 'Top beers', { ...EMPTY_CRITERIA, ...filters });

    await expect(command).rejects.toThrow('criteria');
    expect(journal.records.getRecords('presets')).toEqual([]);
  },
);
