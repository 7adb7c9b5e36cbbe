import { z } from 'zod';
import { emailSchema } from './passwords.js';

export const AUDIT_ACTORS = ['app', 'api', 'email', 'system'];

const required = (max, message) =>
  z.string().trim().min(1, message).max(max, `Use at most ${max} characters.`);

export const baaRequestSchema = z.object({
  organization: required(150, "Enter the organization's legal name."),
  address: required(300, "Enter the organization's address."),
  signerName: required(100, "Enter the signer's name."),
  signerTitle: required(100, "Enter the signer's title."),
  signerEmail: emailSchema,
});
