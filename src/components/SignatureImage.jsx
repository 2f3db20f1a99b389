import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {createStyles} from '../theme';
import AppText from './AppText';

/**
 * A signature above its line and the signer's name, dark on white in both
 * themes. `children` replace the drawing while `uri` is absent.
 */
export default function SignatureImage({uri, signerName, children}) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.paper}>
      <View style={styles.drawingArea}>
        {uri ? (
          <Image
            accessible
            role="img"
            aria-label={t('signatureOf', {name: signerName})}
            source={{uri}}
            resizeMode="contain"
            style={styles.drawing}
          />
        ) : (
          children
        )}
      </View>
      <View style={styles.line} />
      <AppText variant="secondary" color="inkSecondary" align="center">
        {signerName}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  paper: {
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.button,
    backgroundColor: colors.paper,
  },
  drawingArea: {minHeight: 96, alignItems: 'center', justifyContent: 'center'},
  drawing: {width: '100%', height: 96},
  line: {height: 1, backgroundColor: colors.inputBorder},
}));
