<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>IG stand-in</title>
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <h1>IG stand-in</h1>
      <label
        >Environment
        <select id="environment">
          <option>live</option>
          <option>demo</option>
        </select></label
      >
      <label
        >Account
        <select id="account"></select
      ></label>
      <output id="status"></output>
    </header>
    <main>
      <div>
        <section>
          <h2>Sign-in details</h2>
          <div id="credentials"></div>
        </section>
        <section>
          <h2>Balance</h2>
          <div id="balance"></div>
        </section>
        <section>
          <h2>Positions</h2>
          <div id="positions"></div>
        </section>
        <section>
          <h2>Orders</h2>
          <div id="orders"></div>
        </section>
        <section>
          <h2>Connection</h2>
          <div id="connection"></div>
        </section>
        <section>
          <h2>Recent requests</h2>
          <div id="requests"></div>
        </section>
      </div>
      <div id="forms"></div>
    </main>
  </body>
</html>
