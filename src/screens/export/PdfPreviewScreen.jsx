import {usePreventRemove} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import ArrowUpOnSquareIcon from 'react-native-heroicons/outline/ArrowUpOnSquareIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import {useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TopBar from '../../components/TopBar';
import usePlatform from '../../hooks/usePlatform';
import {selectSavedExports} from '../../store/exportsSlice';
import {createStyles, useTheme} from '../../theme';
import {showToast} from '../../utils/toast';
import {describeSavedExport} from './SavedExports';

/** Defers Back: Android's viewer can crash when it closes while it loads. */
function useDeferredBack(navigation, isLoading) {
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(isLoading, ({data}) => setPendingAction(data.action));
  useEffect(() => {
    if (pendingAction && !isLoading) {
      navigation.dispatch(pendingAction);
    }
  }, [navigation, pendingAction, isLoading]);
}

export default function PdfPreviewScreen({navigation, route}) {
  const {eventId, type} = route.params;
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation('export');
  const {pdf, share} = usePlatform();
  const savedExport = useSelector(
    state => selectSavedExports(state, eventId)[type],
  );
  const [viewerStatus, setViewerStatus] = useState('loading');
  const status = savedExport ? viewerStatus : 'failed';
  const title = t(`documents:names.${type}`);
  const shareFile = useMutation({
    mutationFn: ({path}) =>
      share.shareFile({path, mimeType: 'application/pdf', title}),
    onError: () => showToast(t('share.failed'), 'error'),
  });
  useDeferredBack(navigation, status === 'loading');

  if (status === 'failed') {
    return (
      <Screen header={<TopBar title={title} />}>
        <ScrollContent>
          <EmptyState
            icon={ExclamationTriangleIcon}
            tone="danger"
            title={t('preview.failedTitle')}
            message={t('preview.failedMessage')}
            action={{label: t('preview.goBack'), onPress: navigation.goBack}}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const footer = (
    <>
      <AppText
        variant="secondary"
        color="textSecondary"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}>
        {describeSavedExport(savedExport, t)}
      </AppText>
      <Button
        icon={ArrowUpOnSquareIcon}
        label={t('preview.share')}
        isBusy={shareFile.isPending}
        onPress={() => shareFile.mutate(savedExport)}
      />
    </>
  );

  return (
    <Screen header={<TopBar title={title} />} footer={footer}>
      <pdf.PdfViewer
        path={savedExport.path}
        style={styles.viewer}
        onLoad={() => setViewerStatus('loaded')}
        onError={() => setViewerStatus('failed')}
      />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('loading')}
          size="large"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  viewer: {
    flex: 1,
    marginTop: spacing.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
