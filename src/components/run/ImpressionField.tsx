import type { ReactElement } from 'react';
import type { ImpressionForm } from '../../hooks/useImpressionForm';
import { NotesCard } from '../common/NotesCard';
import { TextField } from '../common/TextField';

export function ImpressionField({
    form,
    isReadOnly,
}: {
    form: ImpressionForm;
    isReadOnly: boolean;
}): ReactElement {
    // Unsaved text stays in its field if the session closes meanwhile.
    if (isReadOnly && !form.hasEdits) {
        return <NotesCard title="Impression" text={form.text} />;
    }
    return (
        <TextField
            label="Impression"
            placeholder="What did you notice?"
            multiline
            value={form.text}
            onChangeText={form.setText}
            error={form.error}
        />
    );
}
