import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScrollContent from './ScrollContent';
import TabHeader from './TabHeader';

function CrashScreen({onRestart}) {
  const {t} = useTranslation();
  return (
    <Screen header={<TabHeader title={t('appName')} />}>
      <ScrollContent>
        <EmptyState
          icon={ExclamationTriangleIcon}
          tone="danger"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{
            label: t('crash.restart'),
            icon: ArrowPathIcon,
            onPress: onRestart,
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

/** Reports a render failure to `onError` and offers to remount `children`. */
export default class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasFailed ? (
      <CrashScreen onRestart={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}
