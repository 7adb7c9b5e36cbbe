import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form of text fields that feeds one mutation. `onDone` gets the mutation's result. */
export function useMutationForm({ schema, mutation, initial, onDone }) {
  const [send, { error, isLoading }] = mutation;
  const blank = Object.fromEntries(Object.keys(schema.shape).map((name) => [name, '']));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { ...blank, ...initial } });

  const submit = form.handleSubmit(async ({ repeat, ...input }) => {
    // Enter still works while the button is busy, and each extra try would count towards a lockout.
    if (isLoading) return;
    const result = await send(input);
    if (!result.error) onDone?.(result.data, input);
  });

  /** Enter moves to the field named `next`, or sends the form from its last field. */
  const fieldProps = (next) => ({
    control: form.control,
    enterKeyHint: next ? 'next' : 'go',
    submitBehavior: next ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: next ? () => form.setFocus(next) : submit,
  });

  return { ...form, fieldProps, submit, error, isBusy: isLoading };
}
