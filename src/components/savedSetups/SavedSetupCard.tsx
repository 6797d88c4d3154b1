import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Collections } from '../../models/collections';
import { findConditionUsingSetup, formatSetupTitle } from '../../models/queries/setupQueries';
import type { Setup } from '../../models/setup';
import { SPACE } from '../../theme';
import { formatFullDate } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { TextButton } from '../common/TextButton';
import { ExportSetupButton } from '../export/ExportSetupButton';
import { SetupGrid } from '../setup/SetupGrid';

interface SavedSetupCardProps {
    collections: Collections;
    setup: Setup;
    onUse: () => void;
    onClear: (conditionId: string) => void;
    onDelete: () => void;
}

export function SavedSetupCard({
    collections,
    setup,
    onUse,
    onClear,
    onDelete,
}: SavedSetupCardProps): ReactElement {
    const condition = findConditionUsingSetup(collections, setup.id);
    const title = formatSetupTitle(collections, setup);
    return (
        <Card isHighlighted={condition !== null} style={styles.card}>
            <CardHeader
                title={condition ? 'In use' : 'Not in use'}
                color={condition ? 'accentText' : 'textMuted'}
                detail={formatFullDate(setup.createdAt)}
            />
            <AppText variant="subheading">{title}</AppText>
            <SetupGrid collections={collections} setup={setup} />
            <Divider />
            <View style={[layoutStyles.spreadRow, styles.actions]}>
                {condition ? (
                    <TextButton
                        label="Clear baseline"
                        accessibilityLabel={`Clear baseline: ${title}`}
                        color="textMuted"
                        onPress={() => onClear(condition.id)}
                    />
                ) : (
                    <TextButton
                        label="Use as baseline"
                        accessibilityLabel={`Use as baseline: ${title}`}
                        onPress={onUse}
                    />
                )}
                <View style={layoutStyles.row}>
                    <ExportSetupButton
                        setupId={setup.id}
                        label={`Export ${title}`}
                        color="textMuted"
                    />
                    {condition && (
                        <IconButton
                            icon="content-copy"
                            label={`Use for another condition: ${title}`}
                            color="textMuted"
                            onPress={onUse}
                        />
                    )}
                    <IconButton
                        icon="delete-outline"
                        label={`Delete ${title}`}
                        color="textMuted"
                        onPress={onDelete}
                    />
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: SPACE.xs },
    actions: { marginTop: -SPACE.xs, marginRight: -SPACE.sm },
});
