export interface ChoiceOption<Value> {
    value: Value;
    label: string;
}

export interface SingleChoiceProps<Value> {
    /** Names the group for screen readers. */
    label: string;
    options: readonly ChoiceOption<Value>[];
    value: NoInfer<Value>;
    onChange: (value: NoInfer<Value>) => void;
}
