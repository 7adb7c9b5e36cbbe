import { getApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createBackend } from './src/backend.js';
import { createPorts, firebaseParts } from './src/ports.js';
import { readSettings, SETTINGS } from './src/settings.js';

// Declared to Firebase as well, so that a deploy stops and asks for any that has no value.
const secrets = [];
for (const [name, { description, isSecret, isOptional }] of Object.entries(SETTINGS)) {
  if (isSecret) secrets.push(defineSecret(name));
  else if (!isOptional) defineString(name, { description });
}

export const { call, files, api, hooks, runJob, sweep, daily, beforeCreate, beforeSignIn } =
  createBackend(() => createPorts(readSettings(process.env), firebaseParts(getApp())), { secrets });
