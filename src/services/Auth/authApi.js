import { api } from '../api';
import { portCall } from '../endpoints';

export const { useSignInMutation, useSignUpMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation(portCall(({ auth }, credentials) => auth.signIn(credentials))),
    signUp: build.mutation(portCall(({ auth }, credentials) => auth.signUp(credentials))),
  }),
});
