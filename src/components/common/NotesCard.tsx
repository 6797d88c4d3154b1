import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { CardHeader } from './CardHeader';

/** Renders nothing for empty text. */
export function NotesCard({ title, text }: { title: string; text: string }): ReactElement | null {
    if (text === '') {
        return null;
    }
    return (
        <Card>
            <CardHeader title={title} />
            <AppText selectable>{text}</AppText>
        </Card>
    );
}
