import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';

import { useLocale } from '@/locales/useLocale';

import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';
import { useGoBack } from '../ui/useGoBack';
import { getErrorField } from './fieldErrors';
import { useColumnLayout } from './useColumnLayout';

interface EditorScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  onSave: (output: Output) => void;
  isSaving: boolean;
  /** Shown above the save button, unless it names a field. */
  error: unknown;
  /** True after a successful save or deletion; the screen then closes without asking. */
  isFinished: boolean;
  /** Replaces going back once `isFinished`. */
  onFinish?: () => void;
  children: ReactNode;
}

/** The frame of an operator's form: a pinned save button and a guard for unsaved changes. */
export function EditorScreen<Values extends FieldValues, Output>({
  title,
  form,
  saveLabel,
  onSave,
  isSaving,
  error,
  isFinished,
  onFinish,
  children,
}: EditorScreenProps<Values, Output>): ReactNode {
  const { t } = useLocale();
  const { maxWidth } = useColumnLayout();
  const goBack = useGoBack();
  const { control, subscribe, trigger } = form;
  const { isDirty, errors } = useFormState({ control });
  const hasFieldErrors = Object.keys(errors).length > 0;

  // By default only the edited field is revalidated, but rules such as overlaps span several.
  useEffect(() => {
    if (!hasFieldErrors) return undefined;
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [hasFieldErrors, subscribe, trigger]);

  // An effect runs after the render that releases the guard.
  const closeScreen = useEffectEvent(onFinish ?? goBack);
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  const footer = (
    <>
      {hasFieldErrors && <Banner tone="danger" message={t('editor.invalidFields')} />}
      {getErrorField(error) === undefined && <ErrorBanner error={error} />}
      <Button
        label={saveLabel}
        loading={isSaving}
        onPress={() => void form.handleSubmit((output) => onSave(output))()}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen title={title} maxWidth={maxWidth} footer={footer}>
        {children}
      </Screen>
      <UnsavedChangesGuard isDirty={isDirty && !isFinished} />
    </FormProvider>
  );
}
