import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, RADIUS, SPACE } from '../../theme';
import { AppTextInput } from '../common/AppTextInput';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';

interface PlateSearchFieldProps {
    query: string;
    onChange: (query: string) => void;
    onFocus: () => void;
}

export function PlateSearchField({
    query,
    onChange,
    onFocus,
}: PlateSearchFieldProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[layoutStyles.row, styles.field]}>
            <Icon name="search" color="textMuted" />
            <AppTextInput
                aria-label="Search plates"
                placeholder="Word or plate number"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                value={query}
                onChangeText={onChange}
                onFocus={onFocus}
                style={styles.input}
            />
            {query !== '' && (
                <IconButton
                    icon="close"
                    label="Clear search"
                    color="textMuted"
                    onPress={() => onChange('')}
                />
            )}
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    field: {
        paddingLeft: SPACE.md,
        paddingRight: SPACE.xs,
        borderWidth: 1,
        borderColor: palette.border,
        borderRadius: RADIUS.card,
        backgroundColor: palette.surface,
    },
    input: { flex: 1, minHeight: 50 },
}));
