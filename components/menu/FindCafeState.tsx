import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { EmptyState } from '../ui/EmptyState';

type FindCafeStateProps = Omit<ComponentProps<typeof EmptyState>, 'action'>;

/** An empty state that leads to Discover. */
export function FindCafeState(props: FindCafeStateProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openDiscover = (): void =>
    navigation.navigate('CustomerTabs', { screen: 'Discover' }, { pop: true });
  return (
    <EmptyState {...props} action={{ label: t('cafeDetail.findCafe'), onPress: openDiscover }} />
  );
}
