import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';
import type { Role } from '@/types/user';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function DeletionEffects({ userRole }: { userRole: Role }): ReactNode {
  const { t } = useLocale();
  return (
    <ListGroup>
      <ListRow
        icon="trash"
        title={t('accountDeletion.removedTitle')}
        subtitle={t(`accountDeletion.removed.${userRole}`)}
      />
      <ListRow
        icon="archive"
        title={t('accountDeletion.keptTitle')}
        subtitle={t(`accountDeletion.kept.${userRole}`)}
      />
    </ListGroup>
  );
}
