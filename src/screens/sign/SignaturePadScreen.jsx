import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import useAnnouncement from '../../hooks/useAnnouncement';
import usePlatform from '../../hooks/usePlatform';
import {selectDraft, signatureChanged} from '../../store/guardianSlice';
import {createStyles} from '../../theme';
import {MIN_SIGNATURE_POINT_COUNT} from '../../utils/signature';

function isComplete(signature) {
  return signature?.pointCount >= MIN_SIGNATURE_POINT_COUNT;
}

/** The pad. Each stroke is saved to the draft, so Back loses nothing. */
export default function SignaturePadScreen({navigation, route}) {
  const {draftId} = route.params;
  const styles = useStyles();
  const {t} = useTranslation('sign');
  const dispatch = useDispatch();
  const {SignaturePad} = usePlatform();
  const padRef = useRef(null);
  const draft = useSelector(state => selectDraft(state, draftId));
  const [drawing, setDrawing] = useState(null);
  const [isTooShort, setIsTooShort] = useState(false);
  const [isReplacing] = useState(isComplete(draft?.signature));
  const error = isTooShort && t('formErrors.signature_too_short');
  useAnnouncement(error);

  const handleChange = signature => {
    setDrawing(signature);
    setIsTooShort(false);
    // Neither the pad's initial null nor a stray tap replaces a signature.
    if (isComplete(signature) || (signature && !isComplete(draft?.signature))) {
      dispatch(signatureChanged({draftId, signature}));
    }
  };

  const handleClear = () => {
    padRef.current.clear();
    dispatch(signatureChanged({draftId, signature: null}));
  };

  const handleDone = () => {
    if (drawing && !isComplete(drawing)) {
      setIsTooShort(true);
    } else {
      navigation.goBack();
    }
  };

  const footer = (
    <Columns>
      <Button
        variant="secondary"
        label={t('clear')}
        disabled={drawing === null}
        onPress={handleClear}
      />
      <Button label={t('pad.done')} onPress={handleDone} />
    </Columns>
  );

  return (
    <Screen header={<TopBar title={t('signature.label')} />} footer={footer}>
      <View style={styles.content}>
        <View style={styles.paper}>
          <SignaturePad ref={padRef} onChange={handleChange} />
          <View style={styles.guide}>
            <AppText
              variant="secondary"
              color="inkSecondary"
              align="center"
              numberOfLines={1}>
              {draft?.values.guardianName}
            </AppText>
          </View>
        </View>
        <AppText
          role={isTooShort ? 'alert' : undefined}

          variant="secondary"
          color={isTooShort ? 'danger' : 'textSecondary'}
          align="center"
          style={styles.instruction}>
          {error || t(isReplacing ? 'pad.replace' : 'pad.instruction')}
        </AppText>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({colors, spacing, radii, typography}) => ({
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  paper: {
    flex: 1,
    maxHeight: 360,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
  guide: {
    position: 'absolute',
    top: '70%',
    right: spacing.xl,
    left: spacing.xl,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.inputBorder,
    pointerEvents: 'none',
  },
  // Room for the longest message, so that the pad does not move under a finger.
  instruction: {minHeight: typography.secondary.lineHeight * 2},
}));
