/** A refusal that retrying cannot resolve. `userMessage` explains it to the rider. */
export class RuleViolationError extends Error {
    override readonly name = 'RuleViolationError';
    readonly userMessage: string;

    constructor(message: string, userMessage: string) {
        super(message);
        this.userMessage = userMessage;
    }
}
