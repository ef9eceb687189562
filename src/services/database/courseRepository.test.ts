import { buildFinishedRound, buildRound } from '@test/builders';
import { ANSTRUTHER, HERON_CREEK, MARKUP_COURSE_NAME, WOBURN } from '@test/courses';
import { openTestDatabase } from '@test/testDatabase';

it.each([MARKUP_COURSE_NAME, "'); DROP TABLE courses; --", '{"a":1}'])(
  'reads back a course named %s',
  async (name) => {
    const course = { ...ANSTRUTHER, name };
    const { courses } = await openTestDatabase({ courses: [course] });

    expect(await courses.findCourse(course.id)).toEqual(course);
  },
);

it('lists the last played course first and unplayed courses last', async () => {
  const { courses } = await openTestDatabase({
    courses: [ANSTRUTHER, HERON_CREEK, WOBURN],
    rounds: [buildFinishedRound(), buildRound({ course: WOBURN })],
  });

  expect((await courses.listCourses()).map((course) => course.name)).toEqual([
    'Woburn Duchess',
    'Heron Creek',
    'Anstruther',
  ]);
});

it.each([
  ['a finished', buildFinishedRound()],
  ['an active', buildRound({ scores: [5, 6] })],
])('changes only the course name of %s round when the whole course is edited', async (_, round) => {
  const { courses, rounds } = await openTestDatabase({ rounds: [round] });

  await courses.upsertCourse(HERON_CREEK.id, ANSTRUTHER);

  expect(await rounds.findRound(round.id)).toEqual({ ...round, courseName: 'Anstruther' });
});

it('deletes the holes of a deleted course', async () => {
  const { courses, driver } = await openTestDatabase();

  await courses.removeCourse(HERON_CREEK.id);

  expect(driver.dumpTables()).toMatchObject({ courses: [], course_holes: [] });
});

it('refuses to delete a course that has a round', async () => {
  const { courses } = await openTestDatabase({ rounds: [buildRound()] });

  await expect(courses.removeCourse(HERON_CREEK.id)).rejects.toThrow('FOREIGN KEY');
});

it.each([
  { name: '' },
  { courseRating: 85.1 },
  { slopeRating: 54 },
  { holes: WOBURN.holes.slice(1) },
])('refuses an out-of-range value (case %#)', async (fields) => {
  const { courses } = await openTestDatabase();

  await expect(courses.upsertCourse(WOBURN.id, { ...WOBURN, ...fields })).rejects.toThrow('CHECK');
});
