import { escapeHtml } from '../../functions/src/integrations/connectors/shared.js';
import { WEBHOOK_URLS } from './settings.js';

const SHOWN_RECORDS = 50;
const FAX_LINK = /http:\/\/(localhost|127\.0\.0\.1):\d+\/(inbox|outbox)[\w/-]*/;

const STYLE = `
  body { margin: 0; background: #f2f4f3; color: #181e25; font: 15px/1.5 system-ui, sans-serif }
  header { background: #181e25; color: #fff; padding: 16px max(16px, 50vw - 400px) }
  header a { color: #7ddd7d; margin-right: 14px; white-space: nowrap }
  main { max-width: 800px; margin: 0 auto; padding: 16px }
  h1, h2 { margin: 0 0 8px } h2 { font-size: 17px }
  article, section { background: #fff; border-radius: 16px; padding: 16px; margin-bottom: 12px }
  dl { display: grid; grid-template-columns: auto 1fr; gap: 4px 16px; margin: 8px 0 }
  dt, small { color: #525c66 } dd, pre, code { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere }
  main a { color: #1a6b2e } form { display: inline }
  button, main .button { display: inline-block; margin: 4px 4px 4px 0; padding: 10px 16px; font: inherit;
    border: 1px solid #737d87; border-radius: 99px; background: #fff; color: inherit; text-decoration: none; cursor: pointer }
  main .primary { background: #7ddd7d; border-color: #7ddd7d; font-weight: 700 }`;

class Markup extends String {}

/** Escapes every value but those that came from this tag. */
function html(parts, ...values) {
  const render = (value) => (value instanceof Markup ? value : escapeHtml(String(value || '')));
  return new Markup(
    String.raw(parts, ...values.map((value) => [value].flat().map(render).join(''))),
  );
}

const layout = ({ title, nav, body }) =>
  html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>${title}</title>
      <style>
        ${new Markup(STYLE)}
      </style>
      <header>
        <h1>${title}</h1>
        ${nav}
      </header>
      <main>${body}</main>
    </html>`.toString();

export const consentPage = ({ name, scopes, allowUrl, denyUrl }) =>
  layout({
    title: `${name} stand-in`,
    body: html`<section>
      <h2>Faxwren wants to use your ${name} account</h2>
      <ul>
        ${scopes.map((scope) => html`<li><code>${scope}</code></li>`)}
      </ul>
      <a class="button primary" href="${allowUrl}">Allow</a>
      <a class="button" href="${denyUrl}">Deny</a>
    </section>`,
  });

function recordCard({ place, at, shown, body, files }) {
  const sent = JSON.stringify(body, null, 2);
  const rows = [
    ...Object.entries(shown),
    ...files.map(({ name, size }) => ['File', `${name}, ${size} bytes`]),
  ];
  const [link] = sent.match(FAX_LINK) ?? [];
  return html`<article>
    <h2>${place}</h2>
    <small>${at.toLocaleString('en-US')}</small>
    <dl>
      ${rows.map(
        ([label, value]) =>
          value &&
          html`<dt>${label}</dt>
            <dd>${value}</dd>`,
      )}
    </dl>
    ${link && html`<a href="${link}">Open in Faxwren</a>`}
    <details>
      <summary>As received</summary>
      <pre>${sent}</pre>
    </details>
  </article>`;
}

function controlsCard({ id, oauth, removable }, baseUrl) {
  const button = (label, control, options) =>
    html`<form
      method="post"
      action="${baseUrl}/${id}/controls/${control}?${new URLSearchParams(options)}"
    >
      <button>${label}</button>
    </form>`;
  return html`<section>
    ${WEBHOOK_URLS[id] && html`<p>Paste this URL into Faxwren: <code>${WEBHOOK_URLS[id]}</code></p>`}
    ${button('Throttle the next push', 'fail', { fault: 'throttled' })}
    ${button('Reject the next push', 'fail', { fault: 'rejected' })}
    ${button('Lose the next reply', 'fail', { fault: 'lostReply' })}
    ${oauth && [button('Expire tokens', 'expireTokens'), button('Revoke access', 'revokeGrants')]}
    ${removable && button(`Delete "${removable}"`, 'remove', { name: removable })}
    ${button('Mend everything', 'mend')}
  </section>`;
}

export const toolPage = ({ tool, tools, baseUrl }) =>
  layout({
    title: `${tool.name} stand-in`,
    nav: html`<nav>
      ${tools.map(({ id, name }) => html`<a href="${baseUrl}/${id}/site">${name}</a> `)}
    </nav>`,
    body: [
      controlsCard(tool, baseUrl),
      ...tool.records.slice(-SHOWN_RECORDS).reverse().map(recordCard),
      tool.records.length === 0 &&
        html`<p>Nothing yet. Connect ${tool.name} under Integrations, and send a test.</p>`,
    ],
  });
