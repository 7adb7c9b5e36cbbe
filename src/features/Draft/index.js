import { draftSlice } from './draftSlice';

export const draftReducer = draftSlice.reducer;

export { coverWording, printCover } from './coverThunks';
export { addDraftListeners } from './draftListeners';
export {
  coverEdited,
  coverToggled,
  draftReissued,
  pageMoved,
  pageRotated,
  recipientTyped,
  refusalsSeen,
} from './draftSlice';
export { isDraftKey } from './draftStorage';
export { discardDraft, startDraftFrom } from './lifecycleThunks';
export * from './selectors';
export { planOf, requestRendering, sendDraft } from './sendThunks';
export {
  addFiles,
  addScan,
  checkWaitingSources,
  removePage,
  removeSource,
  setPageCorners,
} from './sourceThunks';
export { uploadSource } from './uploads';
