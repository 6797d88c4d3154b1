import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { RuleViolationError } from '../models/ruleViolationError';
import { hideToast, showErrorToast } from './toasts';

interface SubmitOptions {
    failureMessage?: string;
    /** Turns off the double-tap guard, for a task whose repetition is harmless. */
    isIdempotent?: boolean;
}

interface Submission<Args extends unknown[] = []> {
    submitTask: (...args: Args) => void;
    isSubmitting: boolean;
}

/**
 * Runs every write and export of the UI: ignores a double tap, and reports a failure in a toast.
 * Retry runs the newest `task`, so it includes edits that were made after the failure.
 */
export function useSubmit<Args extends unknown[] = []>(
    task: (...args: Args) => Promise<void>,
    {
        failureMessage = 'Could not save. Nothing was lost.',
        isIdempotent = false,
    }: SubmitOptions = {},
): Submission<Args> {
    const navigation = useContext(NavigationContext);
    const [isSubmitting, setIsSubmitting] = useState(false);
    const taskRef = useRef(task);
    const isRunningRef = useRef(false);
    const hasRetryToastRef = useRef(false);

    function hideRetryToast(): void {
        if (hasRetryToastRef.current) {
            hasRetryToastRef.current = false;
            hideToast();
        }
    }

    useLayoutEffect(() => {
        taskRef.current = task;
    });
    useEffect(() => hideRetryToast, []);
    // A task that is retried under another screen would navigate back from the wrong one.
    useEffect(() => navigation?.addListener('blur', hideRetryToast), [navigation]);

    async function runTask(args: Args): Promise<void> {
        if (isRunningRef.current && !isIdempotent) {
            return;
        }
        isRunningRef.current = true;
        setIsSubmitting(true);
        hideRetryToast();
        try {
            await taskRef.current(...args);
        } catch (error) {
            if (error instanceof RuleViolationError) {
                showErrorToast(error.userMessage);
            } else {
                hasRetryToastRef.current = true;
                showErrorToast(failureMessage, { onRetry: () => void runTask(args) });
            }
        } finally {
            isRunningRef.current = false;
            setIsSubmitting(false);
        }
    }

    function submitTask(...args: Args): void {
        // The second tap of a double tap can arrive after the task, during the exit transition.
        if (navigation?.isFocused() ?? true) {
            void runTask(args);
        }
    }

    return { submitTask, isSubmitting };
}
