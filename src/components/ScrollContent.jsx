import {
  createContext,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {ScrollView, View} from 'react-native';
import useBottomPadding from '../hooks/useBottomPadding';
import {createStyles, useTheme} from '../theme';

/**
 * A scroll view's `{addField, revealFocusedField}`. `addField` takes `{viewRef,
 * hasError, isFocused}` and returns the function that removes it.
 */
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
  const viewportHeight = useRef(null);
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

  const registry = useMemo(
    () => ({
      addField(field) {
        fields.add(field);
        return () => fields.delete(field);
      },
      async revealFocusedField() {
        const field = [...fields].find(({isFocused}) => isFocused);
        if (!field || viewportHeight.current === null) {
          return;
        }
        const {top, bottom} = await measureField(field, contentRef.current);
        const y = Math.min(bottom + spacing.lg - viewportHeight.current, top);
        if (y > scrollOffset.current) {
          scrollRef.current?.scrollTo({y});
        }
      },
    }),
    [fields, spacing],
  );

  const handleLayout = ({nativeEvent: {layout}}) => {
    viewportHeight.current = layout.height;
    registry.revealFocusedField();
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
        <FieldRegistryContext value={registry}>{children}</FieldRegistryContext>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({spacing}) => ({
  container: {flexGrow: 1},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
}));
