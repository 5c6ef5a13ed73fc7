import type { Ref } from 'react';

import type { MapCommand } from '@/types/map';

export interface MapFrameHandle {
  sendCommand: (command: MapCommand) => void;
}

export interface MapFrameProps {
  ref: Ref<MapFrameHandle>;
  html: string;
  /** The referer that the Yandex key is restricted to. A frame sends the app's own. */
  baseUrl: string;
  label: string;
  onMessage: (data: string) => void;
  /** The system ended the page's process; the frame must be mounted again. */
  onTerminated: () => void;
}
