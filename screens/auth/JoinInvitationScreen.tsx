import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function JoinInvitationScreen(): ReactNode {
  return <Screen title="JoinInvitation">{null}</Screen>;
}
