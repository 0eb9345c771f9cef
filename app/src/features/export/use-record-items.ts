import { exportStudentData } from '@rollbook/client/export/student-data';
import { studentReport } from '@rollbook/client/export/student-report';
import { studentDocument } from '@rollbook/core/export/student-document';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { saveFile } from '../../platform/files';
import { useAttempt } from '../../ui/feedback/use-attempt';
import type { MenuItem } from '../../ui/menu';
import { useClub } from '../club';
import { usePrint } from '../documents';

/** The menu items that hand out one student's whole record. */
export function useRecordItems(studentId: string): MenuItem[] {
  const { t } = useTranslation();
  const { store } = useClub();
  const print = usePrint();
  const attempt = useAttempt();
  const printRecord = (): Promise<void> => print((db) => studentReport(db, studentId), studentDocument);
  async function saveData(): Promise<void> {
    const { name, mimeType, bytes } = await store.read((db) => exportStudentData(db, studentId));
    await saveFile(name, mimeType, bytes);
  }
  return [
    { label: t('exporting.student.pdf'), icon: FileText, onPress: () => attempt(printRecord) },
    { label: t('exporting.student.data'), icon: FileOutput, onPress: () => attempt(saveData) },
  ];
}
