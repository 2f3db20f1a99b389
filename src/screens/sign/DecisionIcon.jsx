import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import XCircleIcon from 'react-native-heroicons/solid/XCircleIcon';
import IconCircle from '../../components/IconCircle';

export default function DecisionIcon({authorized}) {
  return authorized ? (
    <IconCircle icon={CheckCircleIcon} tone="success" />
  ) : (
    <IconCircle icon={XCircleIcon} />
  );
}
