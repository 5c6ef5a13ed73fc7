import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AuditTrail } from '@/components/admin/AuditTrail';
import { CafeRequiredState } from '@/components/cafe/CafeRequiredState';
import { EditorColumns } from '@/components/editor/EditorColumns';
import { EditorFallback } from '@/components/editor/EditorFallback';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { setFieldError } from '@/components/editor/fieldErrors';
import { PromotionPreview } from '@/components/promotions/PromotionPreview';
import {
  CodeSection,
  DiscountSection,
  LimitsSection,
  PeriodSection,
} from '@/components/promotions/PromotionSections';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useGoBack } from '@/components/ui/useGoBack';
import { useUser } from '@/contexts/UserContext';
import { useAuditTrail } from '@/hooks/admin/useAuditTrail';
import { usePromotion } from '@/hooks/promotions/usePromotion';
import { usePromotionActions } from '@/hooks/promotions/usePromotionActions';
import type { PromotionScope } from '@/lib/api/promotions';
import { getBerlinDate } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import {
  createPromotionValues,
  promotionFormSchema,
  toPromotionValues,
} from '@/lib/promotionEditor/promotionForm';
import { useLocale } from '@/locales/useLocale';
import { getNow } from '@/store/clockStore';
import type { Promotion } from '@/types/promotion';
import type { ScreenProps } from '@/types/routes';

function PromotionAuditTrail({ promotionId }: { promotionId: string }): ReactNode {
  return <AuditTrail query={useAuditTrail(`${collectionPaths.promotions}/${promotionId}`)} />;
}

/** Without `promotion` it creates one. */
function PromotionForm({
  scope,
  promotion,
}: {
  scope: PromotionScope;
  promotion?: Promotion;
}): ReactNode {
  const { t, language } = useLocale();
  const { save, remove } = usePromotionActions();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [defaultValues] = useState(() =>
    promotion
      ? toPromotionValues(promotion, language)
      : createPromotionValues(scope, randomUUID(), getBerlinDate(getNow())),
  );
  const form = useForm({ resolver: zodResolver(promotionFormSchema), defaultValues });
  const { promotionId } = defaultValues;

  return (
    <EditorScreen
      title={t(promotion ? 'promotionEditor.editTitle' : `promotionEditor.createTitle.${scope}`)}
      form={form}
      saveLabel={t('promotionEditor.save')}
      onSave={(request) =>
        save.mutate(request, {
          onSuccess: () => showToast({ title: t('promotionEditor.saved') }),
          onError: (error) => setFieldError(form.setError, error),
        })
      }
      isSaving={save.isPending}
      error={save.error}
      isFinished={save.isSuccess || remove.isSuccess}
    >
      <PromotionPreview />
      <EditorColumns>
        <>
          <DiscountSection />
          <CodeSection />
        </>
        <>
          <PeriodSection />
          {scope === 'app' && <LimitsSection />}
          {scope === 'app' && promotion && <PromotionAuditTrail promotionId={promotionId} />}
          {promotion?.useCount === 0 && (
            <Button
              size="small"
              variant="danger"
              icon="trash-outline"
              label={t('promotionEditor.delete')}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
        </>
      </EditorColumns>
      {isConfirmingDelete && !remove.isSuccess && (
        <Dialog
          destructive
          title={t('promotionEditor.deleteTitle')}
          message={t('promotionEditor.deleteMessage')}
          confirmLabel={t('common.delete')}
          loading={remove.isPending}
          error={remove.error}
          onConfirm={() =>
            remove.mutate(
              { scope, promotionId },
              { onSuccess: () => showToast({ title: t('promotionEditor.deleted') }) },
            )
          }
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </EditorScreen>
  );
}

function SavedPromotionForm({
  scope,
  promotionId,
}: {
  scope: PromotionScope;
  promotionId: string;
}): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  const { cafeId } = useUser();
  const query = usePromotion(scope === 'app' ? null : cafeId, promotionId);
  const title = t('promotionEditor.editTitle');

  if (query.data === undefined) return <EditorFallback title={title} query={query} />;
  if (query.data !== null) return <PromotionForm scope={scope} promotion={query.data} />;
  return (
    <Screen title={title}>
      <EmptyState
        icon="pricetag"
        title={t('promotionEditor.notFound')}
        message={t('errors.promotion_not_found')}
        action={{ label: t('promotionEditor.showAll'), onPress: goBack }}
      />
    </Screen>
  );
}

export function PromotionEditorScreen({ route }: ScreenProps<'PromotionEditor'>): ReactNode {
  const { t } = useLocale();
  const { role, cafeId } = useUser();
  const { scope, promotionId } = route.params;

  if (scope === 'cafe' && role === 'operator' && cafeId === null) {
    return (
      <Screen title={t('promotionList.title')}>
        <CafeRequiredState />
      </Screen>
    );
  }
  if (promotionId === undefined) return <PromotionForm key={scope} scope={scope} />;
  return <SavedPromotionForm key={promotionId} scope={scope} promotionId={promotionId} />;
}
