import { suggestTeammates, validateTeammateDraft } from './roundDraft';

it('reads a blank teammate index as no handicap', () => {
  const { teammate } = validateTeammateDraft({
    id: 'a',
    name: ' Theo ',
    handicap: { text: ' ', isPlus: false },
  });

  expect(teammate).toEqual({ name: 'Theo', handicapIndex: null });
});

describe('suggestTeammates', () => {
  const anna = { name: 'Anna', handicapIndex: 12.4 };

  it('keeps the newest entry of a name in any letter case', () => {
    expect(suggestTeammates([anna, { name: 'ANNA', handicapIndex: 14 }], [])).toEqual([anna]);
  });

  it('omits a teammate who is already added', () => {
    expect(suggestTeammates([anna], [{ name: ' anna' }])).toEqual([]);
  });
});
