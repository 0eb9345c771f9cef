import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useGoBack } from '../../ui/layout/use-go-back';
import { StudentDetail } from './student-detail';

export function StudentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StudentDetail id={id} back="/students" onDeleted={useGoBack('/students')} />;
}
