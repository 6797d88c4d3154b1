import { sortNewestFirst } from '../../utils/arrays';
import { formatPressure } from '../../utils/pressure';
import { formatQuantity } from '../../utils/quantity';
import { joinParts } from '../../utils/text';
import type { Collections } from '../collections';
import type { Condition } from '../condition';
import { findRecord, getRecord } from '../records';
import { formatRunTitle } from '../run';
import type { Session } from '../session';
import type { Setup } from '../setup';
import { SPRING_RATE_UNIT } from '../setupFields';
import { getBikeConditions } from './bikeQueries';
import { findRunBySetupId, getBikeRuns } from './sessionQueries';

const CURRENT_RUN_COUNT = 10;

export function findBaseline({ setups }: Collections, condition: Condition): Setup | null {
    return findRecord(setups, condition.baselineSetupId);
}

export function findConditionUsingSetup(
    { conditions }: Collections,
    setupId: string,
): Condition | null {
    return conditions.find(({ baselineSetupId }) => baselineSetupId === setupId) ?? null;
}

/** The setups that are likely to be on the bike: its baselines, then its newest runs. */
export function getCurrentSetups(collections: Collections, bikeId: string): Setup[] {
    const setupIds = [
        ...getBikeConditions(collections, bikeId).map(({ baselineSetupId }) => baselineSetupId),
        ...getBikeRuns(collections, bikeId, CURRENT_RUN_COUNT).map(({ setupId }) => setupId),
    ];
    return setupIds.flatMap((setupId) => findRecord(collections.setups, setupId) ?? []);
}

/** The bike's current and former baselines, newest first. */
export function getSavedSetups({ setups }: Collections, bikeId: string): Setup[] {
    const savedSetups = setups.filter(
        (setup) => setup.baselineConditionId !== null && setup.bikeId === bikeId,
    );
    return sortNewestFirst(savedSetups, ({ createdAt }) => createdAt);
}

/** For example `Dry rocky baseline` or `Run 3 · Dry rocky`. */
export function formatSetupTitle(collections: Collections, setup: Setup): string {
    const { conditions, sessions } = collections;
    if (setup.baselineConditionId !== null) {
        const { name, baselineSetupId } = getRecord(conditions, setup.baselineConditionId);
        return baselineSetupId === setup.id ? `${name} baseline` : `Former ${name} baseline`;
    }
    const run = findRunBySetupId(collections, setup.id);
    if (!run) {
        return 'Start of a session';
    }
    const { conditionId } = getRecord(sessions, run.sessionId);
    return `${formatRunTitle(run)} · ${getRecord(conditions, conditionId).name}`;
}

/** For example `87 psi front, 450 lb/in rear`; empty if the setup has neither value. */
export function describeSprings(collections: Collections, setup: Setup): string {
    const { pressureUnit } = collections.prefs;
    const describeEnd = (
        position: string,
        pressurePsi: number | null,
        springRate: number | null,
    ): (string | false)[] => [
        pressurePsi !== null && `${formatPressure(pressurePsi, pressureUnit)} ${position}`,
        springRate !== null && `${formatQuantity(springRate, SPRING_RATE_UNIT)} ${position}`,
    ];
    return joinParts(
        [
            ...describeEnd('front', setup.pressureFront, setup.springRateFront),
            ...describeEnd('rear', setup.pressureRear, setup.springRateRear),
        ],
        ', ',
    );
}

/** Returns the setup that a session which continues `closedSession` starts from. */
export function getRestartSetup(collections: Collections, closedSession: Session): Setup {
    const condition = getRecord(collections.conditions, closedSession.conditionId);
    return (
        findBaseline(collections, condition) ??
        getRecord(collections.setups, closedSession.initialSetupId)
    );
}
