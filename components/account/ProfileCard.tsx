import type { ReactNode } from 'react';

import { formatDate } from '@/lib/dateFormat';
import { useLocale } from '@/locales/useLocale';
import type { User } from '@/types/user';

import { Monogram } from '../illustrations/Monogram';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ProfileCardProps {
  user: User;
  onEditName: () => void;
}

export function ProfileCard({ user, onEditName }: ProfileCardProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <Card gradient="hero" gap="lg">
      <Row gap="md">
        <Monogram name={user.displayName} size={60} />
        <Column grow>
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="support" numberOfLines={2}>
            {user.email}
          </Text>
        </Column>
      </Row>
      <Row justify="space-between" wrap>
        <Text variant="support">
          {t('profile.memberSince', { month: formatDate(user.createdAt, 'monthYear', language) })}
        </Text>
        <Button
          label={t('profile.changeName')}
          variant="shaded"
          size="small"
          onPress={onEditName}
        />
      </Row>
    </Card>
  );
}
