import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { changeZoom, MAX_ZOOM, MIN_ZOOM } from '@/lib/discover/camera';
import { useLocale } from '@/locales/useLocale';
import { layout, spacing } from '@/theme/layout';
import { mapColors } from '@/theme/mapColors';
import type { MapSource, Viewport } from '@/types/map';

import { IconButton } from '../ui/IconButton';
import { OnlineContext } from '../ui/OnlineContext';
import type { MapLayerProps } from './mapLayerProps';
import { MAP_NOTICE_HEIGHT, MapNotice } from './MapNotice';
import { PlainGround } from './PlainGround';
import { YandexMap } from './YandexMap';

interface MapViewProps extends MapLayerProps {
  /** The result of `useMapSource`. */
  source: MapSource;
  size: Viewport;
}

/** The Yandex map once it is permitted and loaded; until then, the same pins on a plain ground. */
export function MapView({ source, size, ...layerProps }: MapViewProps): ReactNode {
  const { t } = useLocale();
  const isOnline = use(OnlineContext);
  const { camera, topInset, onCameraChange } = layerProps;
  const { status } = source;
  const isReady = status === 'ready';
  const needsConsent = status === 'needs_consent';

  return (
    <View style={[styles.map, size]}>
      {(status === 'loading' || isReady) && (
        <View aria-hidden={!isReady} style={[StyleSheet.absoluteFill, !isReady && styles.hidden]}>
          <YandexMap
            key={source.attempt}
            {...layerProps}
            scriptUrl={source.scriptUrl}
            baseUrl={source.baseUrl}
            label={t('map.label')}
            isReady={isReady}
            onReady={source.markReady}
            onError={source.markFailed}
            onTerminated={source.reloadMap}
          />
        </View>
      )}
      {!isReady && (
        <PlainGround {...layerProps} size={size} bottomInset={getNoticeInset(source, isOnline)} />
      )}
      <View style={[styles.zoomButtons, { top: topInset + spacing.sm }]}>
        <IconButton
          icon="add"
          label={t('map.zoomIn')}
          disabled={camera.zoom >= MAX_ZOOM}
          onPress={() => onCameraChange(changeZoom(camera, 1))}
        />
        <IconButton
          icon="remove"
          label={t('map.zoomOut')}
          disabled={camera.zoom <= MIN_ZOOM}
          onPress={() => onCameraChange(changeZoom(camera, -1))}
        />
      </View>
      {isOnline && needsConsent && (
        <MapNotice
          message={t('map.consentMessage')}
          action={{ label: t('map.consent'), onPress: source.grantConsent }}
        />
      )}
      {isOnline && status === 'failed' && (
        <MapNotice
          message={t('map.failed')}
          action={{ label: t('common.retry'), onPress: source.reloadMap }}
        />
      )}
    </View>
  );
}

/** Returns the height that a notice covers at the lower edge of the map. */
export function getNoticeInset({ status }: MapSource, isOnline: boolean): number {
  return isOnline && (status === 'needs_consent' || status === 'failed') ? MAP_NOTICE_HEIGHT : 0;
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: mapColors.ground },
  hidden: { opacity: 0 },
  zoomButtons: { position: 'absolute', right: layout.gutter, gap: spacing.xs },
});
