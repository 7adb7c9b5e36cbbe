import express from 'express';

export function createToolStandIns() {
  return { router: express.Router() };
}
