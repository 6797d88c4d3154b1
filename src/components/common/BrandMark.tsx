import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { createBrandMarkSvg } from '../../data/brandMark';

export function BrandMark({ size }: { size: number }): ReactElement {
    return (
        <View aria-hidden>
            <SvgXml xml={createBrandMarkSvg()} width={size} height={size} />
        </View>
    );
}
