import { createHandicapDraft, parseHandicapIndex, parsePlayerName, setHandicapText } from './input';

function parseTypedIndex(text: string) {
  return parseHandicapIndex(setHandicapText(createHandicapDraft(null), text));
}

describe('handicap index', () => {
  it.each([
    ['18,4', 18.4],
    [' 18.4 ', 18.4],
    ['18.40', 18.4],
    ['18, 4', 18.4],
    ['１８．４', 18.4],
    ['18.', 18],
    [',4', 0.4],
    ['54', 54],
    ['+2.4', -2.4],
    ['+0', 0],
  ])('parses "%s" as %d', (text, value) => {
    expect(parseTypedIndex(text)).toEqual({ value });
  });

  it.each([
    ['18.45', 'Handicap index takes one decimal at most'],
    ['1e1', 'Handicap index takes only digits and one decimal point'],
    ['18abc', 'Handicap index takes only digits and one decimal point'],
    ['1 8', 'Handicap index takes only digits and one decimal point'],
    ['1.2.3', 'Handicap index takes only digits and one decimal point'],
    ['', 'Enter a handicap index'],
    ['54.1', 'Handicap index must be between 0 and 54'],
    ['+10.1', 'A plus handicap must be between 0 and 10'],
  ])('rejects "%s" with its cause', (text, error) => {
    expect(parseTypedIndex(text)).toEqual({ error });
  });

  it.each(['+2.4', '-2.4', '−2.4', ' + 2.4'])('moves the sign of "%s" to the switch', (text) => {
    expect(setHandicapText({ text: '', isPlus: false }, text)).toEqual({
      text: '2.4',
      isPlus: true,
    });
  });

  it('turns the switch on for a stored negative index', () => {
    expect(createHandicapDraft(-2.4)).toEqual({ text: '2.4', isPlus: true });
  });
});

describe('names', () => {
  it.each(['Zoë', '山田', '⛳', 'O\'Neil "Jr"', '<b>'])(
    'trims %s and keeps it as typed',
    (name) => {
      expect(parsePlayerName(` ${name} `)).toEqual({ value: name });
    },
  );

  it('counts an emoji as one character', () => {
    expect(parsePlayerName('🏌'.repeat(30)).error).toBeUndefined();
  });

  it('rejects a name over the limit', () => {
    expect(parsePlayerName('a'.repeat(31))).toEqual({ error: 'Name can have up to 30 characters' });
  });
});
