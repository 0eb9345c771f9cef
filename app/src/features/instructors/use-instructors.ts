import { type Instructor, listInstructors } from '@rollbook/client/club/instructors';
import { useDeviceState } from '../account';
import { useClubQuery } from '../club';

export type NamedInstructor = Instructor & { name: string };

/** Only the founder of a club that is not yet uploaded can lack a name, and goes by their address. */
export function useInstructors(): NamedInstructor[] | undefined {
  const email = useDeviceState().user?.email ?? '';
  return useClubQuery(listInstructors)?.map((instructor) => ({ ...instructor, name: instructor.displayName ?? email }));
}
