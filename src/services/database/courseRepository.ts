import type { Course, CourseDetails, IdGenerator } from '@/domain/types';

import type { Database } from './database';
import { insertRows, selectJsonRows } from './statements';

export interface CourseRepository {
  /** Returns all courses, archived ones included: last played first, then last created. */
  listCourses(): Promise<Course[]>;
  findCourse(courseId: string): Promise<Course | null>;
  upsertCourse(courseId: string, details: CourseDetails): Promise<void>;
  setCourseArchived(courseId: string, archived: boolean): Promise<void>;
  /** Rejects if any round was played on the course. */
  removeCourse(courseId: string): Promise<void>;
}

const SELECT_COURSES = `
  SELECT json_object(
    'id', id,
    'name', name,
    'teeName', tee_name,
    'courseRating', course_rating,
    'slopeRating', slope_rating,
    'archived', json(iif(archived, 'true', 'false')),
    'roundCount', (SELECT count(*) FROM rounds WHERE course_id = courses.id),
    'holes', json((
      SELECT json_group_array(
        json_object('number', number, 'par', par, 'strokeIndex', stroke_index) ORDER BY number
      )
      FROM course_holes WHERE course_id = courses.id
    ))
  ) AS json
  FROM courses`;

const UPSERT_COURSE = `
  INSERT INTO courses (id, name, tee_name, hole_count, course_rating, slope_rating, created_at)
  VALUES (?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    name = excluded.name,
    tee_name = excluded.tee_name,
    hole_count = excluded.hole_count,
    course_rating = excluded.course_rating,
    slope_rating = excluded.slope_rating`;

export function createCourseRepository(
  database: Database,
  createId: IdGenerator,
): CourseRepository {
  return {
    listCourses: () =>
      selectJsonRows<Course>(
        database,
        `${SELECT_COURSES}
         ORDER BY
           (SELECT max(started_at) FROM rounds WHERE course_id = courses.id) DESC NULLS LAST,
           created_at DESC`,
      ),

    async findCourse(courseId) {
      const [course] = await selectJsonRows<Course>(database, `${SELECT_COURSES} WHERE id = ?`, [
        courseId,
      ]);
      return course ?? null;
    },

    upsertCourse: (courseId, { name, teeName, courseRating, slopeRating, holes }) =>
      database.runTransaction(async (transaction) => {
        await transaction.executeStatement(UPSERT_COURSE, [
          courseId,
          name,
          teeName,
          holes.length,
          courseRating,
          slopeRating,
          new Date().toISOString(),
        ]);
        await transaction.executeStatement('DELETE FROM course_holes WHERE course_id = ?', [
          courseId,
        ]);
        await insertRows(
          transaction,
          'course_holes',
          holes.map((hole) => ({
            id: createId(),
            course_id: courseId,
            number: hole.number,
            par: hole.par,
            stroke_index: hole.strokeIndex,
          })),
        );
      }),

    setCourseArchived: (courseId, archived) =>
      database.runTransaction((transaction) =>
        transaction.executeStatement('UPDATE courses SET archived = ? WHERE id = ?', [
          Number(archived),
          courseId,
        ]),
      ),

    removeCourse: (courseId) =>
      database.runTransaction((transaction) =>
        transaction.executeStatement('DELETE FROM courses WHERE id = ?', [courseId]),
      ),
  };
}
