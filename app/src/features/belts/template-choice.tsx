import { TEMPLATE_KEYS, type TemplateKey } from '@rollbook/core/belts/templates';
import { choice } from '@rollbook/core/tables/fields';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { templatePlan } from '../../i18n/belt-templates';
import { Belt } from '../../ui/belt';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { Field, type FieldProps } from '../../ui/forms/field';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/layout/section';
import { Column, Row } from '../../ui/layout/stack';
import { useRowStyle } from '../../ui/lists/row-style';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';

/** The schema of a `TemplateField`'s value: null starts empty. */
export const templateChoice = choice(TEMPLATE_KEYS).nullable();

interface RowProps {
  template: TemplateKey | null;
  /** Left out, the row is a plain button. */
  isChosen?: boolean;
  onPress(): void;
}

function TemplateRow({ template, isChosen, onPress }: RowProps): ReactElement {
  const { t } = useTranslation();
  const style = useRowStyle(isChosen);
  const plan = template && templatePlan(t, template);
  const name = plan?.name ?? t('belts.template.empty');
  const isRadio = isChosen !== undefined;
  // Several grades in a row may wear the same belt, which is drawn once. A bar would hide its colour at this size.
  const belts = new Map(plan?.ranks.map((rank) => [`${rank.color}${rank.secondColor}`, rank]));
  return (
    <Touchable
      aria-label={name}
      {...(isRadio && { role: 'radio', 'aria-checked': isChosen })}
      onPress={onPress}
      style={[style, styles.row]}
    >
      {isRadio && <Icon icon={isChosen ? CircleCheck : Circle} tone={isChosen ? 'accent' : 'muted'} />}
      <Column gap="xs" style={styles.words}>
        <Row wrap style={styles.title}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {plan ? t('belts.rankCount', { count: plan.ranks.length }) : t('belts.template.emptyHint')}
          </Text>
        </Row>
        {plan && (
          <Row wrap gap="xs">
            {[...belts].map(([key, rank]) => (
              <Belt key={key} rank={{ ...rank, maxStripes: 0 }} size="small" />
            ))}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

/** Empty, or a template. With `likely`, the other templates wait behind a button. */
export function TemplateField<Values extends FieldValues>({
  likely = TEMPLATE_KEYS,
  onPick,
  ...props
}: FieldProps<Values> & { likely?: readonly TemplateKey[]; onPick?(template: TemplateKey): void }): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(likely === TEMPLATE_KEYS);
  return (
    <Field<Values, TemplateKey> {...props}>
      {({ value, onChange, aria }) => (
        <>
          <Column role="radiogroup" {...aria}>
            <Section>
              {[null, ...TEMPLATE_KEYS.filter((key) => showsAll || key === value || likely.includes(key))].map(
                (key) => (
                  <TemplateRow
                    key={key}
                    template={key}
                    isChosen={key === value}
                    onPress={() => {
                      onChange(key);
                      if (key) onPick?.(key);
                    }}
                  />
                ),
              )}
            </Section>
          </Column>
          {!showsAll && (
            <Button
              kind="quiet"
              label={t('belts.template.showAll')}
              onPress={() => setShowsAll(true)}
              style={styles.more}
            />
          )}
        </>
      )}
    </Field>
  );
}

export function TemplateDialog({
  onPick,
  onClose,
}: {
  onPick(template: TemplateKey): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('belts.template.use')}
      onClose={onClose}
      actions={<Button kind="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      <Text tone="muted">{t('belts.template.hint')}</Text>
      <Section>
        {TEMPLATE_KEYS.map((key) => (
          <TemplateRow key={key} template={key} onPress={() => onPick(key)} />
        ))}
      </Section>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  words: { flex: 1 },
  title: { alignItems: 'baseline', rowGap: 0 },
  more: { alignSelf: 'flex-start', marginLeft: -space.md },
});
