<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Aidbell demo school</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="demo.css" />
    <script type="module" src="demo.js"></script>
  </head>
  <body>
    <header>
      <div>
        <p class="eyebrow">Development server</p>
        <h1>Aidbell</h1>
        <p>A demo school, to try an emergency from every side.</p>
      </div>
    </header>
    <main>
      <ol class="steps">
        <li class="card">
          <strong>Open two people</strong> Put Anna Conti, a teacher, beside
          Bruno Galli, a first aider. In Bruno's window, allow notifications and
          sound.
        </li>
        <li class="card">
          <strong>Raise an SOS as Anna</strong> Tap Conscious, then hold the
          button for two seconds. Bruno's window rings.
        </li>
        <li class="card">
          <strong>Take charge as Bruno</strong> Accept, add steps and close the
          report. Elena Ferri, the head teacher, sees it all.
        </li>
      </ol>
      <p id="stopped" class="card" role="alert" hidden>
        The server has stopped. Start it again with <code>npm run dev</code>.
      </p>
      <div id="sites"></div>
      <aside>
        <h2>Start from nothing</h2>
        <div class="card">
          <p>
            Sign in with any address and read the code below. Then create a
            school, or join this one with <code id="invite"></code>.
          </p>
          <a id="newcomer" class="button" target="_blank">Open signed out</a>
        </div>
        <h2>Mailbox</h2>
        <div class="card">
          <ul id="mails" aria-live="polite"></ul>
          <p class="empty">
            No mail yet. Sign-in codes arrive here, and nothing leaves this
            computer.
          </p>
        </div>
      </aside>
    </main>

    <template id="site">
      <section>
        <h2>
          <span data-text="site"></span> <small data-text="school"></small>
        </h2>
        <div class="people"></div>
      </section>
    </template>
    <template id="person">
      <a class="card person" target="_blank">
        <span class="avatar" data-text="initials" aria-hidden="true"></span>
        <span
          ><strong data-text="name"></strong><small data-text="duties"></small
        ></span>
        <span class="open">Open</span>
      </a>
    </template>
    <template id="mail">
      <li>
        <span
          ><code data-text="code"></code><small data-text="to"></small
        ></span>
        <a class="open" target="_blank">Open</a>
      </li>
    </template>
  </body>
</html>
