import { toast } from '../components/Toaster';

// Signing out or locking the vault aborts whatever is running.
const wasCalledOff = ({ name, code }) =>
  name === 'AbortError' || code === 'aborted' || code === 'canceled';

/** Wraps a mutation's `[trigger, state]` so that a toast reports how it went. */
export function useToastedMutation([trigger, state], successMessage) {
  async function run(input) {
    const result = await trigger(input);
    if (result.error && !wasCalledOff(result.error)) toast.error(result.error.message);
    if (!result.error && successMessage) toast.success(successMessage);
    return result;
  }
  return [run, state];
}
