import { toast } from '../components';

/** Wraps a mutation's `[trigger, state]` so that a toast reports how it went. */
export function useToastedMutation([trigger, state], successMessage) {
  async function run(input) {
    const result = await trigger(input);
    if (result.error?.code === 'canceled') return result;
    if (result.error) toast.error(result.error.message);
    else if (successMessage) toast.success(successMessage);
    return result;
  }
  return [run, state];
}
