import { json, Router } from 'express';

import type { PayPalControls } from './controls';

/** Serves each control as `POST /control/<name>`, with its arguments as a JSON array. */
export function createControlRouter(controls: PayPalControls): Router {
  const router = Router();
  for (const [name, control] of Object.entries(controls)) {
    router.post(`/control/${name}`, json(), (request, response) => {
      response.json({ result: control(...request.body) });
    });
  }
  return router;
}

/** Calls a control of a stand-in that runs in another process, mounted at `baseUrl`. */
export async function callPayPalControl<Name extends keyof PayPalControls>(
  baseUrl: string,
  name: Name,
  ...parameters: Parameters<PayPalControls[Name]>
): Promise<ReturnType<PayPalControls[Name]>> {
  const response = await fetch(`${baseUrl}/control/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(parameters),
  });
  if (!response.ok) throw new Error(`PayPal control ${name} failed: ${await response.text()}`);
  return (await response.json()).result;
}
