import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

/** Android's picker is a system dialog, so the component draws nothing. */
export default function DateTimePicker({
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}) {
  const handleConfirm = useEffectEvent(date => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onDismiss());

  const openDialog = useEffectEvent(dialogMode =>
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value,
      maximumDate,
      is24Hour: true,
      onValueChange: (event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
      onError(error) {
        handleDismiss();
        // The library discards the error otherwise; this reaches the crash reporter.
        throw error;
      },
    }),
  );

  useEffect(() => {
    openDialog(mode);
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
