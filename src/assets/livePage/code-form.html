<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Glowplug</title>
    <style>
      :root {
        color-scheme: dark light;
        --background: #000;
        --card: #1c1c1e;
        --border: #1c1c1e;
        --control: #2c2c2e;
        --text: #fff;
        --secondary: #aeaeb2;
        --error: #ff6961;
      }
      @media (prefers-color-scheme: light) {
        :root {
          --background: #fff;
          --card: #fff;
          --border: #eee;
          --control: #f0f0f3;
          --text: #333;
          --secondary: #666;
          --error: #c81e14;
        }
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        padding: 16px;
        background: var(--background);
        color: var(--text);
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      form {
        display: grid;
        gap: 14px;
        width: 100%;
        max-width: 360px;
        padding: 28px 24px;
        border: 1px solid var(--border);
        border-radius: 20px;
        background: var(--card);
        box-shadow: 0 2px 6px #00000012;
        text-align: center;
      }
      label {
        color: var(--secondary);
      }
      input,
      button {
        width: 100%;
        padding: 13px;
        border: 0;
        border-radius: 12px;
        font: inherit;
        font-weight: 700;
      }
      input {
        background: var(--control);
        color: inherit;
        font-size: 28px;
        letter-spacing: 0.25em;
        text-align: center;
      }
      button {
        background: #0a6fe8;
        color: #fff;
        cursor: pointer;
      }
      p {
        color: var(--error);
      }
      p:empty {
        display: none;
      }
    </style>
  </head>
  <body>
    <form action="/">
      <h1>Glowplug</h1>
      <label for="code">Enter the 6-digit access code from the Web View screen on the phone.</label>
      <input
        id="code"
        name="code"
        inputmode="numeric"
        autocomplete="off"
        maxlength="8"
        required
        autofocus
      />
      <p role="alert"><!-- message --></p>
      <button>Show the gauges</button>
    </form>
  </body>
</html>
