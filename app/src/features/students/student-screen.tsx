import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StudentDetail } from './student-detail';

export function StudentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StudentDetail id={id} back="/students" />;
}
