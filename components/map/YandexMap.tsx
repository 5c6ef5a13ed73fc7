import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef } from 'react';

import { type Camera, type MapEvent, mapEventSchema } from '@/types/map';

import { isMotionReduced } from '../ui/motion';
import { createMapPage } from './createMapPage';
import { MapFrame } from './MapFrame';
import type { MapFrameHandle } from './mapFrameProps';
import type { MapLayerProps } from './mapLayerProps';

const LOAD_TIMEOUT_MS = 20_000;

interface YandexMapProps extends MapLayerProps {
  scriptUrl: string;
  baseUrl: string;
  label: string;
  /** Commands are held back until the page has called `onReady`. */
  isReady: boolean;
  onReady: () => void;
  onError: () => void;
  onTerminated: () => void;
}

/** Yandex's script shares the page and may post messages of its own. */
function parseMapEvent(data: string): MapEvent | null {
  try {
    return mapEventSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}

export function YandexMap(props: YandexMapProps): ReactNode {
  const { scriptUrl, isReady, pins, topInset } = props;
  const { lat, lng, zoom } = props.camera;
  const html = useMemo(() => createMapPage(scriptUrl), [scriptUrl]);
  const frameRef = useRef<MapFrameHandle>(null);
  const reportedCameraRef = useRef<Camera>(null);

  const handleTimeout = useEffectEvent(() => props.onError());
  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(handleTimeout, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  useEffect(() => {
    const reported = reportedCameraRef.current;
    reportedCameraRef.current = null;
    // Echoing the page's own camera would interrupt the user's next gesture.
    if (!isReady || (reported?.lat === lat && reported.lng === lng && reported.zoom === zoom))
      return;
    const camera = { lat, lng, zoom };
    frameRef.current?.sendCommand({
      type: 'setCamera',
      camera,
      topInset,
      isAnimated: !isMotionReduced(),
    });
  }, [isReady, lat, lng, zoom, topInset]);

  useEffect(() => {
    if (isReady) frameRef.current?.sendCommand({ type: 'setPins', pins });
  }, [isReady, pins]);

  const handleMessage = (data: string): void => {
    const event = parseMapEvent(data);
    switch (event?.type) {
      case 'ready':
        return props.onReady();
      case 'error':
        return props.onError();
      case 'pinPressed':
        return props.onPinPress?.(event.pinId);
      case 'cameraMoved':
        reportedCameraRef.current = event.camera;
        return props.onCameraChange(event.camera);
    }
  };

  return (
    <MapFrame
      ref={frameRef}
      html={html}
      baseUrl={props.baseUrl}
      label={props.label}
      onMessage={handleMessage}
      onTerminated={props.onTerminated}
    />
  );
}
