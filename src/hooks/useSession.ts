import type { Bike } from '../models/bike';
import type { Collections } from '../models/collections';
import type { Condition } from '../models/condition';
import { getSetupFields } from '../models/queries/bikeQueries';
import { getSessionRuns } from '../models/queries/sessionQueries';
import { findBaseline } from '../models/queries/setupQueries';
import { getRecord } from '../models/records';
import type { Run } from '../models/run';
import type { Session } from '../models/session';
import type { Setup } from '../models/setup';
import type { SetupField } from '../models/setupFields';
import { useCollectionsWith } from './useCollections';

export interface SessionView {
    collections: Collections;
    session: Session;
    bike: Bike;
    condition: Condition;
    /** The condition's current baseline, which may differ from the session's initial setup. */
    baseline: Setup | null;
    fields: SetupField[];
    /** In ascending order of `index`. */
    runs: Run[];
}

export function useSession(sessionId: string): SessionView {
    const collections = useCollectionsWith('sessions', sessionId);
    const session = getRecord(collections.sessions, sessionId);
    const condition = getRecord(collections.conditions, session.conditionId);
    return {
        collections,
        session,
        bike: getRecord(collections.bikes, session.bikeId),
        condition,
        baseline: findBaseline(collections, condition),
        fields: getSetupFields(collections, session.bikeId),
        runs: getSessionRuns(collections, sessionId),
    };
}
