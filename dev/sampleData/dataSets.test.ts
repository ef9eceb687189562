import { buildSeason } from './dataSets';

const createId = () => 'id';

it('has twenty finished rounds and then a paused one in the sample season', () => {
  const statuses = buildSeason(createId).rounds.map((round) => round.status);

  expect(statuses).toEqual([...Array(20).fill('finished'), 'paused']);
});

it('generates the same season every time', () => {
  expect(buildSeason(createId)).toEqual(buildSeason(createId));
});
