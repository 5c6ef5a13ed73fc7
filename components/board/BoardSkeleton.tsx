import type { ReactNode } from 'react';

import { BOARD_COLUMNS } from '@/lib/board/columns';

import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { useIsWide } from '../ui/useIsWide';

export function BoardSkeleton(): ReactNode {
  const columnNames = useIsWide() ? BOARD_COLUMNS : BOARD_COLUMNS.slice(0, 1);
  return (
    <Skeleton>
      <Row gap="md">
        {columnNames.map((name) => (
          <Column key={name} grow gap="md">
            <SkeletonBlock height={16} width="45%" />
            <SkeletonBlock height={168} />
            <SkeletonBlock height={148} />
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}
