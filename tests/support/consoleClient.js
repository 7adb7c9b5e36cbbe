/** A stack's addresses, with a method for each of its console's test handles. */
export function createConsoleClient(addresses) {
  async function request(path, { query = {}, ...init } = {}) {
    const given = Object.entries(query).filter(([, value]) => value != null);
    const url = `${addresses.consoleUrl}${path}`;
    const response = await fetch(given.length ? `${url}?${new URLSearchParams(given)}` : url, init);
    if (!response.ok) throw new Error(`${path}: ${response.status} ${await response.text()}`);
    return response.headers.get('content-type').includes('json')
      ? response.json()
      : Buffer.from(await response.arrayBuffer());
  }
  const get = (path, query) => request(path, { query });
  const postBytes = (path, query, body) => request(path, { method: 'POST', query, body });
  const post = (path, body = {}) =>
    request(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

  return {
    ...addresses,
    get,
    post,
    createAccount: (options) => post('/accounts', options),
    scriptCarrier: (to, results) => post('/carrier/script', { to, results }),
    calls: (to) => get('/carrier/calls', { to }),
    callDocument: (id) => get(`/carrier/calls/${id}/document`),
    receiveFax: ({ document, ...query }) => postBytes('/carrier/inbound', query, document),
    scriptSummarizer: (script) => post('/summarizer/script', script),
    scriptStore: (script) => post('/store/script', script),
    receiveMail: (raw, { signed = true } = {}) => postBytes('/mail/inbound', { signed }, raw),
    storedFiles: () => get('/media/files'),
    sentMail: () => get('/mail/sent'),
    sentPushes: () => get('/push/sent'),
    setReachable: (port, reachable) => post('/reachable', { port, reachable }),
    advance: (seconds) => post('/clock/advance', { seconds }),
    runJobs: () => post('/jobs/sweep'),
    runDaily: () => post('/jobs/daily'),
  };
}
