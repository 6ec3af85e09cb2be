import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { PushService } from '../services/push/pushService';
import type { Services } from '../services/types';
import type { RootState } from './rootReducer';

export type { RootState };

/** The third argument of every thunk, and `extra` in every listener. */
export type Extra = Services & { push: PushService };

export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Extra, UnknownAction>;
export type Listen = TypedStartListening<RootState, AppDispatch, Extra>;
