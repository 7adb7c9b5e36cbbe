import express from 'express';
import { addOAuthServer } from './oauthServer.js';

const BODY_LIMIT = '30mb';
// Tiny, so that every list has several pages.
const PAGE_SIZE = 2;
const LATE_FAULTS = ['crashed', 'lostReply'];

const answer = (response, [status, body, headers = {}]) =>
  response.status(status).set(headers).send(body);

/** A page of `items` and the next page's cursor. */
function page(items, cursor) {
  const start = Number(cursor ?? 0);
  const end = start + PAGE_SIZE;
  return [items.slice(start, end), end < items.length ? String(end) : undefined];
}

const readMultipart = ({ body, headers }) =>
  new Response(body, { headers: { 'content-type': headers['content-type'] } }).formData();

/**
 * What all the tools' stand-ins share. A vendor adds its routes, whose handlers give
 * `[status, body, headers]`, and its own shapes of error.
 */
export function createStandIn(vendor, { clock }) {
  const { errors } = vendor;
  const router = express.Router();
  router.use(
    express.json({ limit: BODY_LIMIT }),
    express.urlencoded(),
    express.raw({ type: () => true, limit: BODY_LIMIT }),
  );

  const records = [];
  const hidden = new Set();
  let faults = [];
  let lastId = 9000;

  /**
   * A handler that `fail` can upset. `throttled`, `unavailable` and `rejected` refuse the request;
   * `lostRequest` hangs up. `crashed`, `lostReply` and any that is `late` do the work first.
   */
  const step = (name, handle) => async (request, response) => {
    const scripted = faults.find((each) => each.step === name);
    faults = faults.filter((each) => each !== scripted);
    const fault = scripted?.fault;
    const reply = !fault || scripted.late ? await handle(request) : null;
    if (fault?.startsWith('lost')) request.socket.destroy();
    else answer(response, errors[fault] ?? reply);
  };

  const oauth = vendor.oauth && addOAuthServer(router, vendor, { clock, step });
  const bearerOf = ({ headers }) => headers.authorization?.replace('Bearer ', '');

  vendor.addRoutes(router, {
    clock,
    step,
    page,
    readMultipart,
    records,
    bearerOf,
    revoke: oauth?.revoke,
    signedIn: (request, response, next) =>
      oauth.isLive(bearerOf(request)) ? next() : answer(response, errors.unauthorized),
    reply: (handle) => step('read', handle),
    exists: ({ name }) => !hidden.has(name),
    recordById: (id) => records.find((record) => record.id === id),
    /** `shown` is what a person would see in the tool, and `body` what it was sent. */
    addRecord({ place, shown, body }) {
      lastId += 1;
      records.push({ id: String(lastId), at: clock.now(), place, shown, body, files: [] });
      return records.at(-1);
    },
  });

  const controls = {
    ...oauth?.controls,
    fail({ fault, step: name = 'write', times = 1, late = LATE_FAULTS.includes(fault) }) {
      faults.push(...Array.from({ length: times }, () => ({ fault, step: name, late })));
    },
    /** Deletes the column, channel, project or webhook with this name. */
    remove: ({ name }) => void hidden.add(name),
    mend() {
      faults = [];
      hidden.clear();
    },
  };
  return { ...vendor, router, records, controls };
}
