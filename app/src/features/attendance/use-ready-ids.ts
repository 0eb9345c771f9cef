import { type RollStudent, readyAmong } from '@rollbook/client/attendance/roster';
import { useEffect, useState } from 'react';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { useClub } from '../club';

/** The store has one queue, so this is the most that a tick waits behind. */
const STUDENTS_PER_READ = 25;

/** Who is ready for promotion, from the top of the list down. A student is read again only when the roster is. */
export function useReadyIds(students: readonly RollStudent[]): ReadonlySet<string> {
  const { store, isComplete } = useClub();
  const attempt = useAttempt();
  const [known] = useState(() => new WeakSet<RollStudent>());
  const [readyIds, setReadyIds] = useState<ReadonlySet<string>>(new Set());

  useEffect(() => {
    if (!isComplete) return;
    let unread = students.filter((student) => student.belt && !known.has(student));
    void attempt(async () => {
      while (unread.length > 0) {
        const batch = unread.splice(0, STUDENTS_PER_READ);
        const ready = await store.read((db) => readyAmong(db, batch));
        for (const student of batch) known.add(student);
        setReadyIds((last) => new Set([...[...last].filter((id) => !batch.some((each) => each.id === id)), ...ready]));
      }
    });
    return () => {
      unread = [];
    };
  }, [store, isComplete, attempt, known, students]);

  return readyIds;
}
