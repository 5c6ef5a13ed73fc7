import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { getBerlinDate, getBerlinInstant } from '@/lib/berlinTime';
import { formatDate } from '@/lib/dateFormat';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/sheet/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DATE_BOX_STYLE, type DateInputProps } from './dateInputProps';

const NOON_MINUTES = 12 * 60;
const MONDAY = 1;

/** Opens the platform's calendar: a dialog on Android, a sheet on iOS. */
export function DateInput({
  label,
  value,
  minDate,
  isInvalid,
  onChange,
}: DateInputProps): ReactNode {
  const { t, language } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dateText = formatDate(value, 'numeric', language);

  const pickerProps = {
    mode: 'date',
    timeZoneName: 'Europe/Berlin',
    value: new Date(getBerlinInstant(value, NOON_MINUTES)),
    minimumDate: minDate ? new Date(getBerlinInstant(minDate)) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(getBerlinDate(date.getTime())),
  } as const;

  const openPicker = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setIsSheetOpen(true);
    else DateTimePickerAndroid.open({ ...pickerProps, firstDayOfWeek: MONDAY });
  };
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Touchable
        label={`${label}: ${dateText}`}
        onPress={openPicker}
        style={[styles.box, isInvalid && styles.invalid]}
      >
        <Text variant="strong" numeric grow>
          {dateText}
        </Text>
        <Icon name="calendar-outline" color="accent" />
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={label}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <DateTimePicker
            {...pickerProps}
            display="inline"
            locale={language}
            themeVariant="dark"
            accentColor={colors.accent}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...DATE_BOX_STYLE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  invalid: { borderColor: colors.danger },
  calendar: { alignSelf: 'center' },
});
