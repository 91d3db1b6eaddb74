import { describePlaceArea, listToiletDetails } from './labels';
import { buildPlace, buildToilet } from '../../../dev/testing/toilets';

describe('listToiletDetails', () => {
  it.each([
    [{}, []],
    [{ hours: 'Mon 09:00–17:00; Sun closed' }, ['Mon 09:00–17:00\nSun closed']],
    [{ hasFee: false }, ['Free']],
    [{ hasFee: true }, ['Fee charged']],
    [{ hasFee: true, feeAmount: '50p' }, ['50p']],
    [{ accessibility: 'none' }, ['No wheelchair access']],
    [{ hours: '08:00–20:00', isCustomersOnly: true }, ['Customers only', '08:00–20:00']],
  ] as const)('describes %j as %j', (fields, expectedLabels) => {
    const details = listToiletDetails(buildToilet('Market', 100, fields));

    expect(details.map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('describePlaceArea', () => {
  it("omits a region with the place's own name", () => {
    expect(describePlaceArea(buildPlace('Hamburg', { region: 'Hamburg' }))).toBe('Germany');
  });

  it('names an identical locality and region once', () => {
    const place = buildPlace('Dammtor', { locality: 'Hamburg', region: 'Hamburg' });

    expect(describePlaceArea(place)).toBe('Hamburg, Germany');
  });
});
