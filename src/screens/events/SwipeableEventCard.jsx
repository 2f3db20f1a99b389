import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RectButton, Swipeable} from 'react-native-gesture-handler';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {createStyles} from '../../theme';
import EventCard from './EventCard';

/** An event card that a swipe, a long press or a screen reader can delete. */
function SwipeableEventCard({event, onOpen, onDelete}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const swipeableRef = useRef(null);
  const isSwiped = useRef(false);

  const handleDelete = () => {
    swipeableRef.current.close();
    onDelete(event);
  };

  // A Pressable measures its position without the swipe's native transform.
  const renderDeleteAction = () => (
    <View aria-hidden style={styles.action}>
      <RectButton onPress={handleDelete} style={styles.button}>
        <View style={styles.label}>
          <Icon icon={TrashIcon} color="onPrimary" size={24} />
          <AppText
            variant="label"
            color="onPrimary"
            maxFontSizeMultiplier={1.3}>
            {t('delete')}
          </AppText>
        </View>
      </RectButton>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      childrenContainerStyle={styles.row}>
      <EventCard
        event={event}
        onPress={() => isSwiped.current || onOpen(event)}
        onLongPress={() => isSwiped.current || handleDelete()}
        accessibilityActions={[{name: 'delete', label: t('delete')}]}
        onAccessibilityAction={handleDelete}
      />
    </Swipeable>
  );
}

export default memo(SwipeableEventCard);

const useStyles = createStyles(({colors, spacing, radii}) => ({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.background,
  },
  action: {
    width: 92,
    overflow: 'hidden',
    marginVertical: 6,
    marginRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
  button: {flex: 1, justifyContent: 'center'},
  label: {alignItems: 'center', gap: spacing.xs},
}));
