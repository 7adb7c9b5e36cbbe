import express from 'express';
import { toolPage } from './pages.js';
import { createStandIn } from './standIn.js';
import airtable from './vendors/airtable.js';
import asana from './vendors/asana.js';
import clio from './vendors/clio.js';
import googleChat from './vendors/googleChat.js';
import hubspot from './vendors/hubspot.js';
import notion from './vendors/notion.js';
import sheets from './vendors/sheets.js';
import slack from './vendors/slack.js';
import teams from './vendors/teams.js';

const VENDORS = { hubspot, clio, asana, notion, airtable, sheets, slack, teams, googleChat };

/**
 * The nine tools behind one router. Under `/<tool>` each speaks its vendor's protocol, and has
 * `/site` (what it received), `/records` (the same as JSON) and `POST /controls/<name>`.
 */
export function createToolStandIns({ clock }) {
  const tools = Object.entries(VENDORS).map(([id, vendor]) =>
    createStandIn({ id, ...vendor }, { clock }),
  );
  const router = express.Router();
  router.get('/', ({ baseUrl }, response) => response.redirect(`${baseUrl}/${tools[0].id}/site`));

  for (const tool of tools) {
    router.get(`/${tool.id}/site{/*record}`, ({ baseUrl }, response) =>
      response.send(toolPage({ tool, tools, baseUrl })),
    );
    router.get(`/${tool.id}/records`, (_, response) => response.json(tool.records));
    for (const [name, control] of Object.entries(tool.controls)) {
      router.post(`/${tool.id}/controls/${name}`, ({ query, baseUrl }, response) => {
        control(query);
        response.redirect(303, `${baseUrl}/${tool.id}/site`);
      });
    }
    router.use(`/${tool.id}`, tool.router);
  }
  return {
    router,
    tools: Object.fromEntries(
      tools.map(({ id, records, controls }) => [id, { records, ...controls }]),
    ),
  };
}
