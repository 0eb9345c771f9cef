import type { ProgrammePlan } from '@rollbook/core/belts/details';
import { type TemplateKey, type TemplateRank, templateRanks } from '@rollbook/core/belts/templates';
import type { TFunction } from 'i18next';

function beltName(t: TFunction, { naming, color, secondColor, tag }: TemplateRank): string {
  const first = t(`belts.colors.${color}`);
  if (naming === 'poom') return t('belts.names.poom');
  if (!secondColor) return first;
  if (tag) return t(`belts.names.tags.${tag}`);
  if (naming === 'striped') return t('belts.names.striped', { color: first });
  return t('belts.names.twoColors', { first, second: t(`belts.names.second.${secondColor}`) });
}

function rankName(t: TFunction, rank: TemplateRank): string {
  if (!rank.grade) return beltName(t, rank);
  const nth = t('belts.names.nth', { count: rank.grade.number, ordinal: true });
  const grade = t(`belts.names.${rank.grade.scale}`, { nth });
  return rank.naming === 'grade' ? grade : t('belts.names.withGrade', { belt: beltName(t, rank), grade });
}

/** A template in the owner's language. Once stored, its names are the club's own. */
export const templatePlan = (t: TFunction, key: TemplateKey): ProgrammePlan => ({
  name: t(`belts.templates.${key}`),
  ranks: templateRanks(key, (rank) => rankName(t, rank)),
});
