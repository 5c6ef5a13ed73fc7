import { Router } from 'express';

import { createApiRouter } from './apiRouter';
import { createApprovalRouter } from './approvalRouter';
import { createControls, type PayPalControls } from './controls';
import { createControlRouter } from './remoteControls';
import { createState, type PayPalStandInOptions } from './state';

interface PayPalStandIn extends PayPalControls {
  /** Serves PayPal's REST API, the approval page and the controls. It can be mounted at any path. */
  router: Router;
}

export function createPayPalStandIn(options: PayPalStandInOptions): PayPalStandIn {
  const state = createState(options);
  const controls = createControls(state);
  const router = Router().use(
    createApiRouter(state),
    createApprovalRouter(state),
    createControlRouter(controls),
  );
  return { ...controls, router };
}
