import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ArrowLeftIcon from 'react-native-heroicons/outline/ArrowLeftIcon';
import {createStyles} from '../theme';
import AppText from './AppText';
import Header from './Header';
import IconButton from './IconButton';

/** The header of a stack screen. `children` go beneath the title row. */
export default function TopBar({title, onBack, action, children}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Header>
      <View style={styles.row}>
        <IconButton
          variant="header"
          icon={ArrowLeftIcon}
          label={t('back')}
          onPress={onBack ?? navigation.goBack}
        />
        <AppText
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </Header>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
}));
