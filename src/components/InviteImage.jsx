import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import ArrowsPointingOutIcon from 'react-native-heroicons/outline/ArrowsPointingOutIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import {createStyles} from '../theme';
import Icon from './Icon';
import ImageViewer from './ImageViewer';
import Touchable from './Touchable';

const PLACEHOLDER_ASPECT_RATIO = 2;

/**
 * An invitation, cropped to `minAspectRatio` when taller, that opens in the
 * viewer. It is a placeholder while `uri` is null or the image is unavailable.
 */
export default function InviteImage({uri, minAspectRatio = 1.6, style}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [loadedImage, setLoadedImage] = useState(null);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setLoadedImage({uri, aspectRatio: width / height}),
        () => setLoadedImage(null),
      );
    }
  }, [uri]);

  if (!uri || loadedImage?.uri !== uri) {
    return (
      <View
        style={[styles.frame, {aspectRatio: PLACEHOLDER_ASPECT_RATIO}, style]}>
        <Icon icon={PhotoIcon} color="textSecondary" size={36} />
      </View>
    );
  }
  const aspectRatio = Math.max(loadedImage.aspectRatio, minAspectRatio);
  return (
    <>
      <Touchable
        aria-label={t('viewInvitation')}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, {aspectRatio}, style]}>
        <Image
          source={{uri}}
          style={[styles.image, {aspectRatio: loadedImage.aspectRatio}]}
        />
        <View style={styles.zoomHint}>
          <Icon icon={ArrowsPointingOutIcon} color="onHeader" size={16} />
        </View>
      </Touchable>
      <ImageViewer
        {...loadedImage}
        isOpen={isViewerOpen}
        label={t('invitation')}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  image: {position: 'absolute', top: 0, width: '100%'},
  zoomHint: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
