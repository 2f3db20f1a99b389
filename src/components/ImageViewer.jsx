import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import MagnifyingGlassMinusIcon from 'react-native-heroicons/outline/MagnifyingGlassMinusIcon';
import MagnifyingGlassPlusIcon from 'react-native-heroicons/outline/MagnifyingGlassPlusIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../theme';
import IconButton from './IconButton';
import Overlay from './Overlay';

const MAX_ZOOM = 4;

/**
 * A full-screen image with zoom buttons. iOS also zooms by pinch, through its
 * scroll view.
 */
export default function ImageViewer({
  isOpen,
  uri,
  aspectRatio,
  label,
  onClose,
}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [zoom, setZoom] = useState(1);
  const width = Math.min(window.width, window.height * aspectRatio) * zoom;
  return (
    <Overlay
      isOpen={isOpen}
      label={label}
      onClose={onClose}
      onClosed={() => setZoom(1)}>
      <ScrollView
        maximumZoomScale={MAX_ZOOM}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        contentContainerStyle={styles.centered}>
        <ScrollView
          horizontal
          style={styles.row}
          contentContainerStyle={styles.centered}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{uri}}
            style={{width, height: width / aspectRatio}}
          />
        </ScrollView>
      </ScrollView>
      <View style={[styles.controls, {top: insets.top + 12}]}>
        <IconButton
          variant="header"
          icon={MagnifyingGlassMinusIcon}
          label={t('zoomOut')}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          variant="header"
          icon={MagnifyingGlassPlusIcon}
          label={t('zoomIn')}
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
        <IconButton
          variant="header"
          icon={XMarkIcon}
          label={t('close')}
          onPress={onClose}
        />
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  backdrop: {backgroundColor: colors.backdrop},
  centered: {flexGrow: 1, justifyContent: 'center'},
  row: {flexGrow: 0},
  controls: {
    position: 'absolute',
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
  },
}));
