import type { MapPin } from '@/types/map';

/** The page's style sheet draws each kind. Names are set as text, never as markup. */
export function createPinElement(pin: MapPin, onPress: () => void): HTMLElement {
  const isPressable = pin.kind === 'cafe' || pin.kind === 'cluster';
  const element = document.createElement(isPressable ? 'button' : 'div');
  element.className = `pin ${pin.kind}`;
  element.setAttribute('aria-label', pin.label);
  if (isPressable) element.addEventListener('click', onPress);
  else element.setAttribute('role', 'img');

  const face = document.createElement('span');
  face.textContent = String(pin.count ?? '');
  element.append(face);
  return element;
}
