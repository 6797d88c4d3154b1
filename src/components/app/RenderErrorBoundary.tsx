import { Component, type ReactNode } from 'react';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { TextButton } from '../common/TextButton';

interface RenderErrorBoundaryProps {
    children: ReactNode;
    onBack?: () => void;
}

interface RenderErrorBoundaryState {
    hasError: boolean;
}

export class RenderErrorBoundary extends Component<
    RenderErrorBoundaryProps,
    RenderErrorBoundaryState
> {
    override state: RenderErrorBoundaryState = { hasError: false };

    static getDerivedStateFromError(): RenderErrorBoundaryState {
        return { hasError: true };
    }

    override render(): ReactNode {
        const { children, onBack } = this.props;
        if (!this.state.hasError) {
            return children;
        }
        return (
            <ScreenLayout
                footer={
                    <>
                        <Button
                            label="Try again"
                            onPress={() => this.setState({ hasError: false })}
                        />
                        {onBack && (
                            <TextButton label="Go back" color="textMuted" onPress={onBack} />
                        )}
                    </>
                }
            >
                <ScrollContent>
                    <EmptyState
                        icon="build"
                        title="This screen hit a problem"
                        message="Everything you saved is still on this phone."
                    />
                </ScrollContent>
            </ScreenLayout>
        );
    }
}
