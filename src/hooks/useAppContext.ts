import { createContext, useContext } from 'react';
import type { AppServices } from '../services/types';
import type { NotebookActions, NotebookStore } from '../stores/notebookStore';

interface AppContextValue {
    services: AppServices;
    store: NotebookStore;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
    const context = useContext(AppContext);
    if (!context) {
        throw new Error('useAppContext was called outside an AppContext provider');
    }
    return context;
}

export function useServices(): AppServices {
    return useAppContext().services;
}

export function useActions(): NotebookActions {
    return useAppContext().store.actions;
}
