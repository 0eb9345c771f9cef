import type { DirectoryEntry } from '@rollbook/client/students/queries';
import { fullName } from '@rollbook/core/students/names';
import type { Group } from '@rollbook/core/tables/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Belt } from '../../ui/belt';
import { Column } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { ListRow } from '../../ui/lists/list-row';
import { Monogram } from '../../ui/lists/monogram';
import { useStudentName } from '../namesakes';
import { useRankName } from '../promotions';

interface Props {
  student: DirectoryEntry;
  groups: readonly Group[];
  selected: boolean;
  onPress(): void;
}

export function StudentRow({ student, groups, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const rankName = useRankName();
  const isWide = useIsWide();
  const about = [
    ...(student.status === 'archived' ? [t('students.filters.archived')] : []),
    ...student.ranks.map(rankName),
    ...groups.filter(({ id }) => student.groupIds.includes(id)).map(({ name }) => name),
  ];
  return (
    <ListRow
      {...row}
      title={nameOf(student)}
      subtitle={about.join(' · ')}
      leading={isWide && <Monogram name={fullName(student)} />}
      trailing={
        <Column gap="xs" aria-hidden>
          {student.ranks.map(({ rank, stripes }) => (
            <Belt key={rank.programmeId} rank={rank} stripes={stripes} />
          ))}
        </Column>
      }
    />
  );
}
