import { rankForm } from '@rollbook/core/belts/details';
import { TEMPLATE_KEYS, type TemplateKey } from '@rollbook/core/belts/templates';
import { LANGUAGES } from '@rollbook/core/languages';
import { expect, test } from 'vitest';
import { templatePlan } from './belt-templates';
import { i18n } from './i18n';
import { translator } from './testing/translations';

const names = (key: TemplateKey, t = i18n.t) => templatePlan(t, key).ranks.map(({ name }) => name);

test.each(LANGUAGES)(
  'in %s every template has valid ranks, each with words and a name of its own',
  async (language) => {
    const t = await translator(language);
    for (const key of TEMPLATE_KEYS) {
      const plan = templatePlan(t, key);
      for (const rank of plan.ranks) rankForm.validateSync(rank, { strict: true });
      expect([plan.name, ...names(key, t)].join()).not.toMatch(/belts\.|\{\{/);
      expect(new Set(names(key, t)).size, key).toBe(plan.ranks.length);
    }
  },
);

test('names follow each art', () => {
  expect(names('bjjAdults').join()).toBe('White,Blue,Purple,Brown,Black,Red and black,Red and white,Red');
  expect(names('bjjKids')).toHaveLength(13);
  expect(names('shotokan').slice(7, 12).join()).toBe('Brown (3rd kyu),Brown (2nd kyu),Brown (1st kyu),1st dan,2nd dan');
  expect(names('kyokushin').slice(0, 3).join()).toBe('White,Orange (10th kyu),Orange striped (9th kyu)');
  expect(names('taekwondoItf').slice(8, 10).join()).toBe('Red (2nd gup),Black tag (1st gup)');
  expect(names('aikido').slice(0, 2).join()).toBe('White,5th kyu');
});

test.each([
  ['de', 'Grau-Weiß', 'Schwarzer Streifen (1. Kup)'],
  ['es', 'Gris-blanco', 'Punta negra (1.er gup)'],
  ['fr', 'Grise-blanche', 'Barrette noire (1er gup)'],
  ['pt-BR', 'Cinza e branca', 'Ponta preta (1º gup)'],
] as const)('in %s, colours and ordinals agree with their nouns', async (language, twoColors, tagged) => {
  const t = await translator(language);
  expect([names('bjjKids', t)[1], names('taekwondoItf', t)[9]]).toEqual([twoColors, tagged]);
});

test.each([
  ['bjjAdults', 'Purple', { beltMonths: 18, beltAge: 18, agesByYear: true, stripeClasses: null }],
  ['bjjKids', 'Yellow and black', { beltAge: 10, beltMonths: null }],
  ['shotokan', 'Brown (1st kyu)', { beltMonths: 6 }],
  ['taekwondoItf', '3rd dan', { beltMonths: 36 }],
  ['taekwondoWt', '2nd dan', { beltMonths: 24 }],
  ['aikido', '1st kyu', { beltClasses: 70, countsDays: true }],
  ['judo', 'Brown (1st kyu)', { beltClasses: null, beltMonths: null, beltAge: null }],
] as const)('in %s, %s asks what the art asks for the next belt', (key, name, asked) => {
  expect(templatePlan(i18n.t, key).ranks.find((rank) => rank.name === name)).toMatchObject(asked);
});
