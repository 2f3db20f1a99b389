import Clipboard from '@react-native-clipboard/clipboard';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Square2StackIcon from 'react-native-heroicons/outline/Square2StackIcon';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import QrCode from '../../components/QrCode';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import {createStyles, useTheme} from '../../theme';
import {showToast} from '../../utils/toast';

function LinkQrCode({url, size}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.qrCode, {padding: size / 14}]}>
      <QrCode value={url} size={size} color={colors.ink} />
    </View>
  );
}

/** The event's code, its link with a copy button, and its QR code. */
export default function CodeCard({event}) {
  const styles = useStyles();
  const {t} = useTranslation('events');
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);

  const handleCopy = () => {
    Clipboard.setString(event.publicUrl);
    showToast(t('detail.linkCopied'));
  };

  return (
    <Card style={styles.card}>
      <View style={styles.codeColumn}>
        <AppText variant="secondary" color="textSecondary">
          {t('detail.code')}
        </AppText>
        <AppText selectable variant="code" maxFontSizeMultiplier={1.2}>
          {event.code}
        </AppText>
        <Touchable
          aria-label={t('detail.copyLink')}
          onPress={handleCopy}
          style={styles.link}>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.url}>
            {event.publicUrl.replace(/^https?:\/\//, '')}
          </AppText>
          <Icon icon={Square2StackIcon} size={18} />
        </Touchable>
      </View>
      <Touchable
        aria-label={t('detail.showQrCode')}
        onPress={() => setIsQrCodeOpen(true)}>
        <LinkQrCode url={event.publicUrl} size={76} />
      </Touchable>
      <Sheet
        isOpen={isQrCodeOpen}
        title={event.title}
        onClose={() => setIsQrCodeOpen(false)}>
        <View style={styles.sheetContent}>
          <LinkQrCode url={event.publicUrl} size={230} />
          <AppText variant="code">{event.code}</AppText>
          <AppText color="textSecondary" align="center">
            {t('detail.qrCodeHint')}
          </AppText>
        </View>
      </Sheet>
    </Card>
  );
}

const useStyles = createStyles(({colors, spacing, touchTarget}) => ({
  card: {flexDirection: 'row', alignItems: 'center'},
  codeColumn: {flex: 1},
  link: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -spacing.sm,
  },
  url: {flexShrink: 1, minWidth: 0},
  qrCode: {borderRadius: spacing.sm, backgroundColor: colors.paper},
  sheetContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
}));
