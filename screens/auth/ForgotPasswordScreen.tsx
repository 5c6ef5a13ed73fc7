import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ForgotPasswordScreen(): ReactNode {
  return <Screen title="ForgotPassword">{null}</Screen>;
}
