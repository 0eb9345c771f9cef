export type Words<Subjects = Record<string, object>> = {
  translation: Subjects;
  problems: Record<string, string>;
};

/** A problem is thrown without its subject, so every subject's `problems` share one namespace. */
export function wordsOf<Subjects extends Record<string, object>>(subjects: Subjects): Words<Subjects> {
  const problems = Object.values(subjects).map((subject) => ('problems' in subject ? subject.problems : {}));
  return { translation: subjects, problems: Object.assign({}, ...problems) };
}
