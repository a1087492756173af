import { parseTime } from '../../../test/builders/journey';
import { buildDailyHours, buildOutlet } from '../../../test/builders/outlet';
import { createListings, filterListings, NO_FILTERS } from './outletFilters';

const OUTLETS = [
  buildOutlet({
    name: 'Early Bird',
    specialty: 'Bakery',
    description: 'Pies and coffee.',
    hours: buildDailyHours('04:00', '09:00'),
  }),
  buildOutlet({
    name: 'Hive & Meadow',
    specialty: 'Mānuka honey',
    category: 'tax_free',
    description: 'A sweet gift.',
  }),
  buildOutlet({
    name: 'Pop’s Deli',
    specialty: 'Sandwiches',
    description: 'Soup and coffee.',
    airside: false,
  }),
  buildOutlet({ name: 'Red-eye', specialty: 'Coffee', terminal: 'D' }),
];

function listNames(filters) {
  const listings = createListings(OUTLETS, parseTime('09:41'));
  return filterListings(listings, { ...NO_FILTERS, ...filters }).map(({ outlet }) => outlet.name);
}

describe('filterListings', () => {
  it('lists closed outlets last', () => {
    expect(listNames({}).at(-1)).toBe('Early Bird');
  });

  it.each([
    [{ category: 'tax_free' }, ['Hive & Meadow']],
    [{ terminal: 'D' }, ['Red-eye']],
    [{ airside: false }, ['Pop’s Deli']],
    [{ isOpenOnly: true, category: 'food', terminal: 'I' }, ['Pop’s Deli']],
  ])('applies %j', (filters, expectedNames) => {
    expect(listNames(filters)).toEqual(expectedNames);
  });

  it.each([
    ['  MANUKA ', 'Hive & Meadow'],
    ['hive and mead', 'Hive & Meadow'],
    ['tax free', 'Hive & Meadow'],
    ['gifts', 'Hive & Meadow'],
    ["pop's", 'Pop’s Deli'],
    ['red eye', 'Red-eye'],
  ])('finds %j', (query, expectedName) => {
    expect(listNames({ query })).toEqual([expectedName]);
  });

  it('ranks a match in the specialty above one in the description', () => {
    expect(listNames({ query: 'coffee' })).toEqual(['Red-eye', 'Pop’s Deli', 'Early Bird']);
  });

  it.each(['offee', '咖啡'])('finds nothing for %j', query => {
    expect(listNames({ query })).toEqual([]);
  });
});
