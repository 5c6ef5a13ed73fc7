import { Asset } from 'expo-asset';
import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';

import { fontAssets, fonts } from '@/theme/typography';

import type { MapFrameProps } from './mapFrameProps';

/** A frame does not inherit its parent's fonts. */
function createFontStyle(): string {
  const { uri } = Asset.fromModule(fontAssets[fonts.extraBold]);
  return `<style>@font-face { font-family: ${fonts.extraBold}; font-weight: 800; src: url("${uri}"); }</style>`;
}

export function MapFrame({ ref, html, label, onMessage }: MapFrameProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    sendCommand: (command) => frameRef.current?.contentWindow?.postMessage(command),
  }));

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === frameRef.current?.contentWindow) onMessage(data);
  });
  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  // Not sandboxed: an opaque origin sends no referer, and Yandex refuses its key without one.
  return (
    <iframe ref={frameRef} title={label} srcDoc={html + createFontStyle()} style={frameStyle} />
  );
}

const frameStyle: CSSProperties = { width: '100%', height: '100%', border: 0 };
