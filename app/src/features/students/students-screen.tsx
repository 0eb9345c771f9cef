import { listStudents } from '@rollbook/client/students/queries';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/use-format';
import { SplitView } from '../../ui/layout/split-view';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { useClubQuery } from '../club';
import { StudentDetail } from './student-detail';
import { StudentList } from './student-list';

export function StudentsScreen(): ReactElement {
  const router = useRouter();
  const isWide = useIsWide();
  const students = useClubQuery(listStudents, useFormat().locale);
  const { student: wantedId } = useLocalSearchParams<{ student?: string }>();
  const shown = isWide ? (students?.find(({ id }) => id === wantedId) ?? students?.[0]) : undefined;
  const open = (id: string): void => (isWide ? router.setParams({ student: id }) : router.push(`/students/${id}`));
  const list = <StudentList students={students} selectedId={shown?.id} onOpen={open} />;
  return <SplitView list={list} detail={shown && <StudentDetail id={shown.id} />} />;
}
