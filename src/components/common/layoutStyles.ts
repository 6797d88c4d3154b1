import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme';

export const layoutStyles = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
    /** Two items at opposite edges; the second moves to its own line if both do not fit. */
    spreadRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACE.md,
    },
    /** Equal columns, for children with the `fill` style. */
    columns: { flexDirection: 'row', gap: SPACE.md },
});
