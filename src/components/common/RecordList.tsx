import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER, SPACE } from '../../theme';
import { ScrollContent } from './ScrollContent';

interface RecordListProps<Item> extends Pick<
    FlashListProps<Item>,
    'getItemType' | 'keyboardDismissMode'
> {
    items: readonly Item[];
    /** Rows are recycled, so they must not hold state. */
    renderRow: (item: Item, index: number) => ReactNode;
    header?: ReactNode;
    footer?: ReactNode;
    /** Replaces the list, with its header and footer, while `items` is empty. */
    emptyState: ReactNode;
    ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list with the same spacing as ScrollContent. */
export function RecordList<Item extends { id: string | number }>({
    items,
    renderRow,
    header,
    footer,
    emptyState,
    ...listProps
}: RecordListProps<Item>): ReactElement {
    if (items.length === 0) {
        return <ScrollContent>{emptyState}</ScrollContent>;
    }
    return (
        <FlashList
            data={items}
            keyExtractor={(item) => String(item.id)}
            renderItem={({ item, index }) => (
                <View style={styles.block}>{renderRow(item, index)}</View>
            )}
            ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
            ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACE.xs },
    block: { gap: SPACE.md, paddingBottom: SPACE.md },
});
