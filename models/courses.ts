import type { AppRecord } from '~/models/records';
import type { Course } from '~/models/records/consultation';

export interface CourseProgress {
  /** As the latest session names and plans it. */
  course: Course;
  /** Oldest first, so that a consultation's session number is its index plus one. */
  consultationIds: string[];
}

/** Groups consultations, given newest first, into their courses. The most recently attended course comes first. */
export function listCourses(consultations: AppRecord<'consultation'>[]): CourseProgress[] {
  const coursesById = new Map<string, CourseProgress>();
  for (const { id, data } of consultations) {
    if (!data.course) continue;
    const progress = coursesById.get(data.course.id) ?? { course: data.course, consultationIds: [] };
    progress.consultationIds.unshift(id);
    coursesById.set(data.course.id, progress);
  }
  return [...coursesById.values()];
}

export function hasSessionsLeft({ course, consultationIds }: CourseProgress): boolean {
  return consultationIds.length < course.plannedSessions;
}

export function findCourseSession(courses: CourseProgress[], consultationId: string) {
  const progress = courses.find(({ consultationIds }) => consultationIds.includes(consultationId));
  if (!progress) return undefined;
  const { course, consultationIds } = progress;
  // An extra session extends the course.
  const plannedSessions = Math.max(course.plannedSessions, consultationIds.length);
  return { ...course, plannedSessions, sessionNumber: consultationIds.indexOf(consultationId) + 1 };
}
