import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { Suspension } from '../models/component';
import {
    createSagFormTexts,
    evaluateSagForm,
    type SagFieldName,
    type SagFormResult,
    type SagFormTexts,
} from '../models/sagForm';
import { showSuccessToast } from './toasts';
import { useActions, useServices } from './useAppContext';
import { usePrefs } from './useCollections';
import { useDiscardGuard } from './useDiscardGuard';
import { useSubmit } from './useSubmit';

export interface SagForm extends SagFormResult {
    texts: SagFormTexts;
    setText: (name: SagFieldName, text: string) => void;
    isEyeToEye: boolean;
    setIsEyeToEye: (isEyeToEye: boolean) => void;
    setupId: string | null;
    setSetupId: (setupId: string | null) => void;
    saveReading: () => void;
}

export function useSagForm(bikeId: string, suspension: Suspension): SagForm {
    const navigation = useNavigation();
    const { addSagReading } = useActions();
    const { haptics } = useServices();
    const { lengthUnit } = usePrefs();
    const [initialTexts] = useState(() => createSagFormTexts(suspension, lengthUnit));
    const [texts, setTexts] = useState(initialTexts);
    const [isEyeToEye, setIsEyeToEye] = useState(false);
    const [setupId, setSetupId] = useState<string | null>(null);

    const result = evaluateSagForm(texts, { suspension, lengthUnit, isEyeToEye });
    const { allowExitAfter } = useDiscardGuard(!shallow(texts, initialTexts));

    const { submitTask: saveReading } = useSubmit(async () => {
        if (!result.measurements) {
            return;
        }
        await allowExitAfter(addSagReading({ ...result.measurements, bikeId, setupId }));
        haptics.playSuccess();
        showSuccessToast('Sag reading saved');
        navigation.goBack();
    });

    return {
        ...result,
        texts,
        setText: (name, text) => setTexts((current) => ({ ...current, [name]: text })),
        isEyeToEye,
        setIsEyeToEye,
        setupId,
        setSetupId,
        saveReading,
    };
}
