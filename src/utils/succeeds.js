import { toast } from '../components/Toaster';

/** Waits for a mutation and shows its refusal, if any. Resolves to true when it worked. */
export async function succeeds(request) {
  const { error } = await request;
  if (error) toast.error(error.message);
  return !error;
}
