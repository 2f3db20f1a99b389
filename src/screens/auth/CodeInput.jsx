import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import {createStyles} from '../../theme';

export const CODE_LENGTH = 6;

/** Takes the code from typed digits or from a pasted sentence that contains it. */
function extractCode(text) {
  const codeInSentence = /(?:^|\D)(\d{6})(?!\d)/.exec(text)?.[1];
  return codeInSentence ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** One transparent input over six cells, so that paste and autofill work. */
export default function CodeInput({label, hint, error, value, onChange}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <Field label={label} hint={hint} error={error} isFocused={isFocused}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === activeIndex && styles.activeCell,
                Boolean(error) && styles.invalidCell,
              ]}>
              <AppText variant="display" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus

          inputMode="numeric"
          autoComplete="one-time-code"
          // Not `caretHidden`, which also removes the Paste menu.
          selectionColor="transparent"
          value={value}
          onChangeText={text => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  cells: {flexDirection: 'row', gap: spacing.sm},
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  activeCell: {borderWidth: 2, borderColor: colors.primary},
  invalidCell: {borderColor: colors.danger},
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {opacity: 0.02, color: 'transparent'},
}));
