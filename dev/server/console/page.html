<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Forereel dev page</title>
    <style>
      :root {
        color-scheme: dark;
        font: 14px/1.45 system-ui;
      }
      body {
        max-width: 1000px;
        margin: auto;
        padding: 24px;
        background: #000;
        color: #fff;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr));
        gap: 12px;
      }
      section {
        padding: 16px;
        border-radius: 12px;
        background: #1a1a1a;
      }
      h1,
      h2 {
        margin: 0;
      }
      p {
        margin: 4px 0 12px;
        color: #a3a3a3;
        white-space: pre-line;
      }
      a {
        color: #ff4d55;
      }
      .controls {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
      }
      .controls a,
      button,
      select {
        padding: 10px 14px;
        border: 0;
        border-radius: 99px;
        background: #333;
        color: #fff;
        font: inherit;
        text-decoration: none;
        cursor: pointer;
      }
      label {
        display: grid;
        gap: 4px;
      }
      article {
        padding-top: 10px;
        border-top: 1px solid #333;
      }
      iframe {
        width: 100%;
        height: 560px;
        border: 0;
      }
      #status {
        min-height: 1.5em;
        color: #ffd700;
      }
    </style>
  </head>
  <body>
    <h1>Forereel dev page</h1>
    <p><a id="app" target="forereel">Open the app</a></p>
    <p id="status" role="status"></p>
    <main>
      <section>
        <h2>Test logins</h2>
        <p>Each opens the app signed in.</p>
        <div id="logins" class="controls"></div>
      </section>
      <section>
        <h2>Fake services</h2>
        <p>How the browser answers in place of a phone.</p>
        <div id="switches" class="controls"></div>
      </section>
      <section>
        <h2>Catalogue</h2>
        <p>Imports a film by the person you followed last.</p>
        <div id="catalogue" class="controls"></div>
      </section>
      <section>
        <h2>Clock</h2>
        <p id="now"></p>
        <div id="clock" class="controls"></div>
      </section>
      <section>
        <h2>Mail</h2>
        <p>Caught by the local SMTP server.</p>
        <div id="mails"></div>
      </section>
      <section>
        <h2>Pushes</h2>
        <p>Handed to the push sender.</p>
        <div id="pushes"></div>
      </section>
    </main>
    <script type="module" src="/dev/page.js"></script>
  </body>
</html>
