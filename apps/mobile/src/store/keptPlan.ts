import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface KeptPlan {
  imageId: string | null;
  dataUrl: string | null;
}

/** The floor plan of the show that the person is at. An image cache would not do: it may drop the plan at any time. */
export const keptPlanSlice = createSlice({
  name: 'keptPlan',
  initialState: { imageId: null, dataUrl: null } as KeptPlan,
  reducers: { planDownloaded: (_state, { payload }: PayloadAction<KeptPlan>) => payload },
});

export const { planDownloaded } = keptPlanSlice.actions;

export const selectKeptPlan = ({ keptPlan }: { keptPlan: KeptPlan }, imageId: string | undefined): string | null =>
  keptPlan.imageId === imageId ? keptPlan.dataUrl : null;
