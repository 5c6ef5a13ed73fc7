import type { ReactNode } from 'react';

import { formatInvitationCode } from '@/lib/referrals/invitationCode';
import { useLocale } from '@/locales/useLocale';

import { Illustration } from '../illustrations/Illustration';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const BENEFITS = [
  { key: 'prepaid', icon: 'bag-check' },
  { key: 'commission', icon: 'wallet' },
  { key: 'hardware', icon: 'phone-portrait' },
] as const satisfies { key: string; icon: IconName }[];

/** Explains an invitation to the café that received it. `code` is null if it is malformed. */
export function InvitationPitch({ code }: { code: string | null }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Card gradient="hero" gap="sm">
        <Row justify="center" align="flex-end" gap="xs">
          <Illustration name="croissant" size={64} />
          <Illustration name="flatWhite" size={112} />
          <Illustration name="cookie" size={52} />
        </Row>
        <Text role="heading" aria-level={2} variant="subtitle" align="center">
          {t('joinInvitation.title')}
        </Text>
        <Text color="cream" align="center">
          {t('joinInvitation.message')}
        </Text>
      </Card>
      {code === null ? (
        <Banner tone="pending" icon="alert-circle" message={t('joinInvitation.invalidCode')} />
      ) : (
        <Banner
          icon="gift"
          message={t('joinInvitation.code', { code: formatInvitationCode(code) })}
        />
      )}
      <ListGroup>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`joinInvitation.benefits.${key}.title`)}
            subtitle={t(`joinInvitation.benefits.${key}.detail`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
