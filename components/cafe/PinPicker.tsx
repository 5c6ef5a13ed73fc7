import { type ReactNode, use, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { layout, radii, spacing } from '@/theme/layout';
import type { Coordinates } from '@/types/geo';
import type { Camera, MapPin, MapSource, Viewport } from '@/types/map';

import { getNoticeInset, MapView } from '../map/MapView';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { OnlineContext } from '../ui/OnlineContext';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const STREET_ZOOM = 16;
const PIN_SIZE = 48;

export interface PinPickerProps {
  mapSource: MapSource;
  initialPosition: Coordinates;
  onConfirm: (position: Coordinates) => void;
  onClose: () => void;
}

/** A full-screen map that is dragged beneath a fixed pin. It is open while mounted. */
export function PinPicker({
  mapSource,
  initialPosition: { lat, lng },
  onConfirm,
  onClose,
}: PinPickerProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const noticeInset = getNoticeInset(mapSource, use(OnlineContext));
  const [camera, setCamera] = useState<Camera>({ lat, lng, zoom: STREET_ZOOM });
  const [size, setSize] = useState<Viewport | null>(null);
  const pins: MapPin[] = [{ id: 'start', kind: 'place', label: t('cafeProfile.pin'), lat, lng }];

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('cafeProfile.movePin')}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.page,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Column grow gap="md" style={styles.content}>
          <Row align="flex-start">
            <Column grow>
              <Text role="heading" variant="heading">
                {t('cafeProfile.movePin')}
              </Text>
              <Text variant="support" color="muted">
                {t('cafeProfile.movePinHint')}
              </Text>
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <View
            style={styles.map}
            onLayout={({ nativeEvent: { layout: frame } }) =>
              setSize({ width: frame.width, height: frame.height })
            }
          >
            {size && (
              <MapView
                source={mapSource}
                size={size}
                camera={camera}
                pins={pins}
                topInset={0}
                onCameraChange={setCamera}
              />
            )}
            {/* The bottom padding lifts the icon until its tip is at the camera's centre. */}
            <View style={[styles.pin, { paddingBottom: noticeInset + PIN_SIZE }]}>
              <Icon name="location" size={PIN_SIZE} color="accent" />
            </View>
          </View>
          <Button
            label={t('cafeProfile.confirmPin')}
            onPress={() => onConfirm({ lat: camera.lat, lng: camera.lng })}
          />
        </Column>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { paddingHorizontal: layout.gutter, paddingVertical: spacing.lg },
  map: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  pin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
