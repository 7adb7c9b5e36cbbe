import { passwordProblem } from '@faxwren/domain/passwords.js';
import { z } from 'zod';

export const currentPasswordSchema = z.string().min(1, 'auth:invalid.passwordMissing');

export const passwordForm = z.object({ password: currentPasswordSchema });

const complain = (context, field, message) =>
  context.addIssue({ code: 'custom', path: [field], message });

/** A form with a `newPassword`. It may have the `email` to judge it by, and the current `password`. */
export const newPasswordForm = (fields, accountEmail) =>
  z.object({ newPassword: z.string(), ...fields }).superRefine((form, context) => {
    const { email = accountEmail, password, newPassword, repeat = newPassword } = form;
    const problem = passwordProblem(newPassword, email);
    if (problem) complain(context, 'newPassword', problem);
    else if (newPassword === password) complain(context, 'newPassword', 'auth:invalid.unchanged');
    else if (repeat !== newPassword) complain(context, 'repeat', 'auth:invalid.notRepeated');
  });
