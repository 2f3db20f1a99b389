import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import Divider from '../../components/Divider';
import Section from '../../components/Section';
import useBottomPadding from '../../hooks/useBottomPadding';
import {createStyles} from '../../theme';

function isRow(item) {
  return item !== undefined && item.heading === undefined;
}

/**
 * A virtualized ListCard. Every item has an `id`. An item with a `heading`, and
 * optionally an `action` element, starts a new card; the others go to
 * `renderRow`. The list returns to its top when the search `query` changes.
 */
export default function CardList({
  items,
  renderRow,
  query,
  header,
  emptyState,
  ...listProps
}) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop({animated: false});
  }, [query]);

  const renderItem = ({item, index}) => {
    if (!isRow(item)) {
      return (
        <View style={styles.heading}>
          <Section title={item.heading} action={item.action} />
        </View>
      );
    }
    const isFirst = !isRow(items[index - 1]);
    const isLast = !isRow(items[index + 1]);
    return (
      <View style={[styles.cell, isFirst && styles.top, isLast && styles.end]}>
        {renderRow(item)}
        {!isLast && <Divider />}
      </View>
    );
  };

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => (isRow(item) ? (item.type ?? 'row') : 'heading')}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{paddingBottom}}
      {...listProps}
    />
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: spacing.sm,
  },
  heading: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  cell: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
  },
  top: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  end: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
