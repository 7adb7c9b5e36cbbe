import { createContext, useContext, useEffect, useId } from 'react';

export const ConfirmContext = createContext(null);
export const ConfirmOutletContext = createContext({});

/** `await confirm({ title, message, confirmLabel, cancelLabel, icon, destructive })` is a boolean. */
export const useConfirm = () => useContext(ConfirmContext);

/** iOS shows a second modal only from inside the first, so the newest outlet asks the question. */
export function ConfirmOutlet() {
  const id = useId();
  const { addOutlet, newestOutlet, dialog } = useContext(ConfirmOutletContext);
  useEffect(() => addOutlet?.(id), [addOutlet, id]);
  return newestOutlet === id ? dialog : null;
}
