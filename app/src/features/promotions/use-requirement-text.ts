import type { Requirement } from '@rollbook/core/grading/readiness';
import { requirementText } from '@rollbook/core/grading/requirement-text';
import { useTranslation } from 'react-i18next';
import type { DocumentWording } from '../../i18n/document-wording';

export function useRequirementText(): (requirement: Requirement) => string {
  const { t } = useTranslation();
  return (requirement) => requirementText(requirement, t as DocumentWording['t']);
}
