import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { StopOrdersDialog } from '@/components/board/StopOrdersDialog';
import { AddressSection } from '@/components/cafe/AddressSection';
import { CafeIdentityCard } from '@/components/cafe/CafeIdentityCard';
import { OrderSettingsSection } from '@/components/cafe/OrderSettingsSection';
import { PaidOrdersDialog } from '@/components/cafe/PaidOrdersDialog';
import { PinPicker, type PinPickerProps } from '@/components/cafe/PinPicker';
import { PinSection } from '@/components/cafe/PinSection';
import { SetupProgress } from '@/components/cafe/SetupProgress';
import { EditorColumns } from '@/components/editor/EditorColumns';
import { EditorFallback } from '@/components/editor/EditorFallback';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { getErrorField, setFieldError } from '@/components/editor/fieldErrors';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Switch } from '@/components/ui/Switch';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { useGoBack } from '@/components/ui/useGoBack';
import { useAcceptingOrders } from '@/hooks/board/useAcceptingOrders';
import { useAddressLookup } from '@/hooks/cafe/useAddressLookup';
import { useLocateDevice } from '@/hooks/cafe/useLocateDevice';
import { useSaveCafeProfile } from '@/hooks/cafe/useSaveCafeProfile';
import { useMapSource } from '@/hooks/discover/useMapSource';
import { useOwnCafe } from '@/hooks/useOwnCafe';
import { cafeProfileSchema } from '@/lib/api/cafes';
import { resolvePin } from '@/lib/cafe/pin';
import { createProfileValues } from '@/lib/cafe/profileForm';
import { useLocale } from '@/locales/useLocale';
import { useInvitationStore } from '@/store/invitationStore';
import type { Cafe } from '@/types/cafe';
import type { Coordinates } from '@/types/geo';

/** These rows take effect at once, without the form's save button. */
function CafeStatusRows({ cafe }: { cafe: Cafe }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { value, onChange, confirmation } = useAcceptingOrders(cafe, showErrorToast);
  const openDayCount = new Set(cafe.openingHours.map(({ weekday }) => weekday)).size;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="bag-check"
          tone={value ? 'success' : 'muted'}
          title={t('cafeProfile.acceptingOrders')}
          trailing={
            <Switch label={t('cafeProfile.acceptingOrders')} value={value} onChange={onChange} />
          }
        />
        <ListRow
          icon="time"
          title={t('cafeHours.title')}
          subtitle={t('cafeHours.openDays', { count: openDayCount })}
          onPress={() => navigation.navigate('CafeHours')}
        />
      </ListGroup>
      {confirmation && <StopOrdersDialog {...confirmation} />}
    </>
  );
}

/** `useMapSource` holds the load state of one map, so it is mounted with the picker. */
function PinPickerWithSource(props: Omit<PinPickerProps, 'mapSource'>): ReactNode {
  return <PinPicker {...props} mapSource={useMapSource()} />;
}

function CafeProfileForm({ cafe }: { cafe: Cafe | null }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const invitationCode = useInvitationStore((state) => state.code);
  const isFirstRun = cafe === null;
  const [isMovingPin, setIsMovingPin] = useState(false);
  const form = useForm({
    resolver: zodResolver(cafeProfileSchema),
    defaultValues: createProfileValues(cafe, invitationCode),
  });
  const { control } = form;
  const [postcode, city, formPin] = useWatch({ control, name: ['postcode', 'city', 'pin'] });
  const address = useAddressLookup(postcode, city);
  const locateDevice = useLocateDevice();
  const pin = resolvePin(cafe, { postcode, city, pin: formPin });
  const position = pin ?? address.location;

  const save = useSaveCafeProfile((error) => {
    const field = getErrorField(error);
    if (field === 'postcode' || field === 'city') {
      // The lookup reports the same refusal, together with the parameters of its text.
      address.refetch();
      form.setFocus(field);
    } else {
      setFieldError(form.setError, error);
    }
  });

  const setPin = (nextPin: Coordinates | null): void => {
    form.setValue('pin', nextPin, { shouldDirty: true });
    setIsMovingPin(false);
  };

  const leaveScreen = (): void => {
    if (isFirstRun) {
      navigation.dispatch(StackActions.replace('CafeHours'));
    } else {
      showToast({ title: t('cafeProfile.saved') });
      goBack();
    }
  };

  return (
    <EditorScreen
      title={t('cafeProfile.title')}
      form={form}
      saveLabel={t(isFirstRun ? 'cafeSetup.saveAndContinue' : 'common.save')}
      onSave={(profile) => save.submit({ ...profile, pin })}
      isSaving={save.isPending}
      error={save.error}
      isFinished={save.isSuccess}
      onFinish={leaveScreen}
    >
      {isFirstRun && <SetupProgress currentStep="address" />}
      <EditorColumns>
        <>
          <CafeIdentityCard />
          {cafe && <CafeStatusRows cafe={cafe} />}
          <AddressSection
            geocodingError={address.error}
            suggestedCities={address.suggestedCities}
          />
        </>
        <>
          <PinSection
            pin={pin}
            geocodedPosition={address.location}
            isLocating={locateDevice.isPending}
            hasLocatingFailed={locateDevice.isError}
            onMove={() => setIsMovingPin(true)}
            onLocate={() => locateDevice.mutate(undefined, { onSuccess: setPin })}
            onReset={() => setPin(null)}
          />
          <OrderSettingsSection />
          {isFirstRun && (
            <Section title={t('cafeProfile.invitation')}>
              <Card>
                <FormTextField
                  control={control}
                  name="invitationCode"
                  label={t('cafeProfile.invitationCode')}
                  hint={t('cafeProfile.invitationHint')}
                  icon="gift-outline"
                  autoCapitalize="characters"
                  autoCorrect={false}
                />
              </Card>
            </Section>
          )}
        </>
      </EditorColumns>
      {isMovingPin && position && (
        <PinPickerWithSource
          initialPosition={position}
          onConfirm={setPin}
          onClose={() => setIsMovingPin(false)}
        />
      )}
      {save.confirmation && <PaidOrdersDialog {...save.confirmation} />}
    </EditorScreen>
  );
}

export function CafeProfileScreen(): ReactNode {
  const { t } = useLocale();
  const query = useOwnCafe();
  // The user document can name the new café before it has loaded; the form must stay mounted.
  const [isFirstRun] = useState(query.data === null);
  const cafe = isFirstRun ? null : query.data;
  if (cafe === undefined) return <EditorFallback title={t('cafeProfile.title')} query={query} />;
  return <CafeProfileForm cafe={cafe} />;
}
