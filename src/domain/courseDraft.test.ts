import { ANSTRUTHER, WOBURN } from '@test/courses';

import {
  assignStrokeIndexes,
  createCourseDraft,
  isStrokeIndexComplete,
  suggestRenumbering,
  validateCourseDraft,
} from './courseDraft';

function buildNineHoleDraft(strokeIndexes: number[]) {
  const draft = createCourseDraft(ANSTRUTHER);
  return { ...draft, holes: assignStrokeIndexes(draft.holes, strokeIndexes) };
}

describe('validateCourseDraft', () => {
  it('reads untidy input as the clean course', () => {
    const draft = {
      ...createCourseDraft(WOBURN),
      name: ' Woburn ',
      courseRating: ' 72,5',
      slopeRating: '139 ',
    };

    expect(validateCourseDraft(draft).course).toEqual({
      name: 'Woburn',
      teeName: 'White',
      courseRating: 72.5,
      slopeRating: 139,
      holes: WOBURN.holes,
    });
  });

  it('requires a name, a rating and a slope, but no tee name', () => {
    expect(validateCourseDraft(createCourseDraft(null)).errors).toEqual({
      name: 'Enter the course name',
      courseRating: 'Enter the course rating',
      slopeRating: 'Enter the slope rating',
    });
  });

  it('reports a duplicate stroke index on both holes', () => {
    const { holeErrors } = validateCourseDraft(buildNineHoleDraft([9, 9]));

    expect(holeErrors.slice(0, 3)).toEqual([
      'Stroke index 9 is also on hole 2',
      'Stroke index 9 is also on hole 1',
      undefined,
    ]);
  });

  it('rejects a stroke index above the hole count', () => {
    expect(validateCourseDraft(buildNineHoleDraft([17])).holeErrors[0]).toBe(
      'Stroke index must be between 1 and 9',
    );
  });
});

describe('suggestRenumbering', () => {
  it('renumbers nine distinct indexes up to 18', () => {
    expect(suggestRenumbering(buildNineHoleDraft([2, 4, 6, 8, 10, 12, 14, 18, 16]))).toEqual([
      1, 2, 3, 4, 5, 6, 7, 9, 8,
    ]);
  });

  it.each([
    ['a valid card', []],
    ['a duplicate', [17, 17]],
    ['an index above 18', [19]],
  ])('suggests nothing for %s', (_, strokeIndexes) => {
    expect(suggestRenumbering(buildNineHoleDraft(strokeIndexes))).toBeNull();
  });
});

it.each([
  ['', false],
  ['1', false],
  ['2', true],
  ['9', true],
  ['18', true],
])('isStrokeIndexComplete("%s") is %s', (text, expected) => {
  expect(isStrokeIndexComplete(text)).toBe(expected);
});
