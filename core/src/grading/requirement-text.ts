import type { Wording } from '../documents/wording';
import type { Requirement } from './readiness';

export type RequirementWord = `grading.requirement.${Requirement['measure'] | 'noAge'}`;

/** "32 of 40 classes", on a screen as on paper. */
export const requirementText = ({ measure, needed, reached }: Requirement, t: Wording<RequirementWord>['t']): string =>
  reached === null
    ? t('grading.requirement.noAge', { needed })
    : t(`grading.requirement.${measure}`, { reached, count: needed });
