import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { MAX_USES_PER_CUSTOMER } from '@/lib/api/promotions';
import { countDays } from '@/lib/dateRange';
import type { PromotionValues } from '@/lib/promotionEditor/promotionForm';
import { useLocale } from '@/locales/useLocale';
import { discountSchema } from '@/types/promotion';

import { FormSegmentedControl, FormStepperRow, FormSwitchRow } from '../editor/FormControls';
import { FormDateRange } from '../editor/FormDateRange';
import { UnitLabel } from '../editor/UnitLabel';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/form/FormTextField';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function DiscountSection(): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<PromotionValues>();
  const kind = useWatch({ control, name: 'kind' });
  return (
    <Section title={t('promotionEditor.discount')}>
      <Card>
        <FormSegmentedControl
          name="kind"
          label={t('promotionEditor.discount')}
          options={discountSchema.shape.kind.options.map((value) => ({
            value,
            label: t(`promotionEditor.kind.${value}`),
          }))}
        />
        <FormTextField
          control={control}
          name="value"
          label={t(`promotionEditor.valueLabel.${kind}`)}
          inputMode={kind === 'percent' ? 'numeric' : 'decimal'}
          trailing={<UnitLabel unit={kind === 'percent' ? '%' : '€'} />}
        />
      </Card>
    </Section>
  );
}

export function CodeSection(): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<PromotionValues>();
  const hasCode = useWatch({ control, name: 'hasCode' });
  return (
    <Section title={t('promotionEditor.redemption')}>
      <Card>
        <FormSegmentedControl
          name="hasCode"
          label={t('promotionEditor.redemption')}
          options={[
            { value: false, label: t('promotionEditor.automatic') },
            { value: true, label: t('promotionEditor.withCode') },
          ]}
        />
        {hasCode ? (
          <FormTextField
            control={control}
            name="code"
            label={t('promotionEditor.code')}
            hint={t('promotionEditor.codeHint')}
            icon="pricetag-outline"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        ) : (
          <Text variant="support" color="muted">
            {t('promotionEditor.automaticHint')}
          </Text>
        )}
      </Card>
    </Section>
  );
}

export function PeriodSection(): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<PromotionValues>();
  const [startsAt, endsAt] = useWatch({ control, name: ['startsAt', 'endsAt'] });
  const dayCount = countDays({ startsAt, endsAt });
  const duration = dayCount > 0 && (
    <Text variant="badge" color="accent">
      {t('editor.dayCount', { count: dayCount })}
    </Text>
  );
  return (
    <Section title={t('promotionEditor.period')} trailing={duration}>
      <Card>
        <FormDateRange />
      </Card>
      <ListGroup>
        <FormSwitchRow
          name="active"
          title={t('promotionEditor.active')}
          subtitle={t('promotionEditor.activeHint')}
        />
      </ListGroup>
    </Section>
  );
}

export function LimitsSection(): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<PromotionValues>();
  return (
    <Section title={t('promotionEditor.limits')}>
      <Card gap="xs">
        <FormTextField
          control={control}
          name="budgetCents"
          label={t('promotionEditor.budget')}
          hint={t('promotionEditor.budgetHint')}
          inputMode="decimal"
          trailing={<UnitLabel unit="€" />}
        />
        <FormStepperRow
          name="maxUsesPerCustomer"
          title={t('promotionEditor.maxUses')}
          min={1}
          max={MAX_USES_PER_CUSTOMER}
        />
      </Card>
    </Section>
  );
}
