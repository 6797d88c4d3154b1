import type { ReactElement } from 'react';
import { Banner } from '../common/Banner';

export function ClosedSessionBanner(): ReactElement {
    return <Banner icon="lock-outline" message="Session closed. Only ratings can change." />;
}
