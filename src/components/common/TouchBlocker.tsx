import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** An invisible view that covers its parent and receives its touches. */
export function TouchBlocker(): ReactElement {
    return <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />;
}
