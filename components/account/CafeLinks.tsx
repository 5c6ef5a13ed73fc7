import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface CafeLinksProps {
  cafeId: string | null;
  cafeName: string | undefined;
}

export function CafeLinks({ cafeId, cafeName }: CafeLinksProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Section title={t('profile.cafe')}>
      <ListGroup>
        <ListRow
          icon="storefront"
          title={t('cafeProfile.title')}
          subtitle={cafeName}
          onPress={() => navigation.navigate('CafeProfile')}
        />
        <ListRow
          icon="time"
          title={t('cafeHours.title')}
          onPress={() => navigation.navigate('CafeHours')}
        />
        {cafeId !== null && (
          <ListRow
            icon="wallet"
            title={t('profile.cafeStatement')}
            onPress={() => navigation.navigate('CafeStatement', { cafeId })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
