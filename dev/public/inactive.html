<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Forereel</title>
  <body
    style="
      padding: 30vh 24px 0;
      background: #000;
      color: #fff;
      font-family: system-ui;
      text-align: center;
    "
  >
    <p>Forereel is open in another tab.</p>
    <a href="/" style="color: #ff4d55">Use it here instead</a>
  </body>
</html>
