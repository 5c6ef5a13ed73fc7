import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { mapColors } from '@/theme/mapColors';

import type { MapFrameProps } from './mapFrameProps';

/** Yandex's logo and terms are links, which open in the browser. */
function openExternalUrl(url: string): void {
  if (url.startsWith('https://')) void Linking.openURL(url);
}

function isMapPageUrl(url: string, baseUrl: string): boolean {
  return [baseUrl, `${baseUrl}/`, 'about:blank'].includes(url);
}

export function MapFrame({
  ref,
  html,
  baseUrl,
  label,
  onMessage,
  onTerminated,
}: MapFrameProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    sendCommand: (command) =>
      webViewRef.current?.injectJavaScript(
        `window.postMessage(${JSON.stringify(command)}, '*'); true;`,
      ),
  }));

  return (
    <WebView
      ref={webViewRef}
      aria-label={label}
      source={{ html, baseUrl }}
      originWhitelist={['*']}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.webView}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onOpenWindow={({ nativeEvent }) => openExternalUrl(nativeEvent.targetUrl)}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        // Android leaves `isTopFrame` undefined.
        if (isTopFrame === false || isMapPageUrl(url, baseUrl)) return true;
        openExternalUrl(url);
        return false;
      }}
      onContentProcessDidTerminate={onTerminated}
      onRenderProcessGone={onTerminated}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: mapColors.ground },
});
