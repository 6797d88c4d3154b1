import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme';

export function Divider(): ReactElement {
    return <View style={useStyles().divider} />;
}

const useStyles = defineStyles((palette) => ({
    divider: { height: 1, backgroundColor: palette.surfaceRaised },
}));
