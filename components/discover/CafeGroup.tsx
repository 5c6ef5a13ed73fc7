import type { ReactNode } from 'react';

import type { CardContext } from '@/lib/discover/cafeFilters';
import type { ListedCafe } from '@/lib/discover/cafeList';

import { ListGroup } from '../ui/ListGroup';
import { CafeRow } from './CafeRow';

export interface CafeGroupProps {
  cafes: ListedCafe[];
  context: CardContext;
  onOpenCafe: (cafeId: string) => void;
}

export function CafeGroup({ cafes, context, onOpenCafe }: CafeGroupProps): ReactNode {
  return (
    <ListGroup>
      {cafes.map((cafe) => (
        <CafeRow key={cafe.card.id} {...cafe} context={context} onOpen={onOpenCafe} />
      ))}
    </ListGroup>
  );
}
