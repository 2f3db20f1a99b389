import {useContext, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement';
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
  const [height, setHeight] = useState(null);
  const registry = useContext(FieldRegistryContext);
  const hasError = Boolean(error);
  useAnnouncement(error);

  useEffect(() => {
    const field = {viewRef, hasError, isFocused};
    return registry?.addField(field);
  }, [registry, hasError, isFocused]);

  // iOS scrolls to a focused single-line input, but not to a multiline one.
  useEffect(() => {
    if (isFocused) {
      registry?.revealFocusedField();
    }
  }, [registry, isFocused, height]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={({nativeEvent}) =>
        isFocused && setHeight(nativeEvent.layout.height)
      }
      style={styles.field}>
      {Boolean(label) && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {hasError && (
        <AppText
          role="alert"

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
