import {useContext, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {createStyles} from '../theme';
import AppText from './AppText';
import {FieldRegistryContext} from './ScrollContent';

/** Puts a label above any control, and its hint or error text beneath. */
export default function Field({
  label,
  hint,
  error,
  isFocused = false,
  children,
}) {
  const styles = useStyles();
  const viewRef = useRef(null);
  const fields = useContext(FieldRegistryContext);
  const hasError = Boolean(error);

  useEffect(() => {
    const field = {viewRef, hasError, isFocused};
    fields?.add(field);
    return () => fields?.delete(field);
  }, [fields, hasError, isFocused]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {Boolean(label) && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {hasError && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="danger">
          {error}
        </AppText>
      )}
      {!hasError && Boolean(hint) && (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  field: {gap: 6},
}));
