import {
  createContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {ScrollView, View} from 'react-native';
import useBottomPadding from '../hooks/useBottomPadding';
import {createStyles, useTheme} from '../theme';

/** The set of `{viewRef, hasError, isFocused}` for the fields in a scroll view. */
export const FieldRegistryContext = createContext(null);

function measureField({viewRef}, container) {
  return new Promise(resolve =>
    viewRef.current.measureLayout(container, (x, top, width, height) =>
      resolve({top, bottom: top + height}),
    ),
  );
}

/**
 * The padded, scrolling content of a Screen. It keeps the focused Field above
 * the keyboard. Its ref has `scrollToFirstError()` and `scrollToTop()`.
 */
export default function ScrollContent({ref, children, style, ...scrollProps}) {
  const styles = useStyles();
  const {spacing} = useTheme();
  const paddingBottom = useBottomPadding();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const scrollOffset = useRef(0);
  const [fields] = useState(() => new Set());
  const [errorScrollCount, setErrorScrollCount] = useState(0);

  useImperativeHandle(ref, () => ({
    // The state change defers measuring until the errors have rendered.
    scrollToFirstError: () => setErrorScrollCount(count => count + 1),
    scrollToTop: () => scrollRef.current.scrollTo({y: 0, animated: false}),
  }));

  useEffect(() => {
    const invalidFields = [...fields].filter(field => field.hasError);
    if (errorScrollCount === 0 || invalidFields.length === 0) {
      return;
    }
    Promise.all(
      invalidFields.map(field => measureField(field, contentRef.current)),
    ).then(layouts => {
      const top = Math.min(...layouts.map(layout => layout.top));
      scrollRef.current?.scrollTo({y: Math.max(top - spacing.xl, 0)});
    });
  }, [errorScrollCount, fields, spacing]);

  const handleLayout = async ({nativeEvent: {layout}}) => {
    const focusedField = [...fields].find(field => field.isFocused);
    if (!focusedField) {
      return;
    }
    const {top, bottom} = await measureField(focusedField, contentRef.current);
    const y = Math.min(bottom + spacing.lg - layout.height, top);
    if (y > scrollOffset.current) {
      scrollRef.current?.scrollTo({y});
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={100}
      onScroll={({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
      {...scrollProps}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, {paddingBottom}, style]}>
        <FieldRegistryContext value={fields}>{children}</FieldRegistryContext>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({spacing}) => ({
  container: {flexGrow: 1},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
}));
