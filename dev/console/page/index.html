<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Faxwren stand-ins</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="/tokens.css" />
    <link rel="stylesheet" href="/console.css" />
    <script type="module" src="/console.js"></script>
  </head>
  <body>
    <header>
      <img src="/mark.svg" alt="" width="32" height="32" />
      <h1>Faxwren <span>stand-ins</span></h1>
      <nav>
        <a href="/tools/">Users' tools</a>
        <a class="primary" href="/app">Open the app</a>
      </nav>
    </header>

    <main>
      <div class="column">
        <section>
          <h2>Calls</h2>
          <p class="hint">The pages as they were dialled, newest first.</p>
          <ul id="calls" data-empty="No calls yet. Send a fax from the app."></ul>
        </section>
        <section>
          <h2>Mail sent</h2>
          <ul id="mail" data-empty="No mail has gone out."></ul>
        </section>
        <section>
          <h2>Sign-in mail</h2>
          <p class="hint">The links that Firebase Authentication would have sent.</p>
          <ul id="authMail" data-empty="No verification or reset link is waiting."></ul>
        </section>
        <section>
          <h2>Pushes sent</h2>
          <ul id="pushes" data-empty="No push has gone out."></ul>
        </section>
        <section>
          <h2>Demo accounts</h2>
          <ul id="accounts" data-empty="This stack has no demo accounts."></ul>
        </section>
      </div>

      <div class="column">
        <form id="receiveFax">
          <h2>Receive a fax</h2>
          <div class="pair">
            <label>To <input name="to" type="tel" list="numbers" required /></label>
            <label>
              Its summary
              <select name="mode">
                <option value="ok">Works</option>
                <option value="slow">Takes 10 seconds</option>
                <option value="fail">Fails</option>
              </select>
            </label>
          </div>
          <datalist id="numbers"></datalist>
          <label>
            A PDF or TIFF, or none for a sample
            <input name="file" type="file" accept=".pdf,.tif,.tiff" />
          </label>
          <button class="primary">Receive fax</button>
        </form>

        <form id="scriptCall">
          <h2>Next call</h2>
          <div class="pair">
            <label>Number dialled <input name="to" type="tel" required /></label>
            <label
              >Ends as
              <select name="code" id="codes"></select
            ></label>
          </div>
          <button>Set the result</button>
          <ul id="troubled"></ul>
        </form>

        <form id="scriptPurchase">
          <h2>Next purchase</h2>
          <div class="choices">
            <button name="outcome" value="succeed">Succeeds</button>
            <button name="outcome" value="fail">Fails</button>
            <button name="outcome" value="cancel">Is cancelled</button>
          </div>
        </form>

        <form id="advanceClock">
          <h2>Clock</h2>
          <p id="clock" class="hint"></p>
          <div class="choices">
            <button name="seconds" value="120">+2 minutes</button>
            <button name="seconds" value="3600">+1 hour</button>
            <button name="seconds" value="86400">+1 day</button>
            <button name="seconds" value="2678400">+31 days</button>
          </div>
        </form>

        <form id="receiveMail">
          <h2>Email a fax</h2>
          <div class="pair">
            <label>From <input name="from" type="email" required /></label>
            <label>Subject (fax number) <input name="subject" required /></label>
          </div>
          <label>Attachment <input name="file" type="file" accept=".pdf" required /></label>
          <label class="check"
            ><input name="signed" type="checkbox" checked /> Signed with DKIM</label
          >
          <button>Send the email</button>
        </form>

        <section>
          <h2>Reachable</h2>
          <p class="hint">Clear a box to take that system off the air.</p>
          <div id="reachable" class="choices"></div>
        </section>
      </div>
      <output id="toast"></output>
    </main>
  </body>
</html>
