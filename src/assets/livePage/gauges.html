<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Glowplug live</title>
    <style>
      :root {
        color-scheme: dark light;
        --background: #000;
        --card: #1c1c1e;
        --border: #1c1c1e;
        --track: #38383a;
        --text: #fff;
        --secondary: #aeaeb2;
        --fill: #007aff;
        --alarm-text: #ff6961;
        --warning-tint: #36260f;
      }
      @media (prefers-color-scheme: light) {
        :root {
          --background: #fff;
          --card: #fff;
          --border: #eee;
          --track: #e5e5ea;
          --text: #333;
          --secondary: #666;
          --alarm-text: #c81e14;
          --warning-tint: #fff2df;
        }
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        max-width: 1200px;
        margin: auto;
        padding: 16px;
        background: var(--background);
        color: var(--text);
        font:
          14px/1.35 system-ui,
          sans-serif;
        font-variant-numeric: tabular-nums;
      }
      header {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 6px;
      }
      #status {
        font-weight: 600;
      }
      #status::before {
        content: '● ';
        color: #34c759;
      }
      .offline #status::before {
        color: #ff9500;
      }
      #message {
        margin-top: 12px;
        padding: 14px;
        border-radius: 16px;
        background: var(--warning-tint);
      }
      #message:empty {
        display: none;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fill, minmax(min(240px, 44%), 1fr));
        gap: 12px;
        margin-top: 12px;
      }
      article {
        display: flex;
        flex-direction: column;
        gap: 6px;
        padding: 12px;
        border: 1.5px solid var(--border);
        border-radius: 16px;
        background: var(--card);
        box-shadow: 0 2px 6px #00000012;
        container-type: inline-size;
      }
      article.alarm {
        --fill: #ff3b30;
        border-color: var(--fill);
        color: var(--alarm-text);
      }
      .label {
        color: var(--secondary);
        font: inherit;
        overflow-wrap: anywhere;
      }
      .body {
        position: relative;
        margin: auto 0;
      }
      .offline .body,
      .stale .body {
        opacity: 0.45;
      }
      .value {
        font-size: min(20cqw, 48px);
        font-weight: 700;
      }
      .unit {
        color: var(--secondary);
      }
      .dial,
      .bar {
        display: none;
      }
      .dial path {
        fill: none;
        stroke: var(--track);
        stroke-width: 7;
        stroke-linecap: round;
      }
      .dial .fill {
        stroke: var(--fill);
        stroke-dasharray: var(--fraction) 2;
        transition: stroke-dasharray 0.2s linear;
      }
      .bar {
        height: 8px;
        margin: 4px 0;
        border-radius: 4px;
        background: var(--track);
      }
      .bar .fill {
        width: calc(var(--fraction) * 100%);
        height: 100%;
        border-radius: inherit;
        background: var(--fill);
        transition: width 0.2s linear;
      }
      [data-style='analog'] .dial,
      [data-style='bar'] .bar {
        display: block;
      }
      [data-style='analog'] .readout {
        position: absolute;
        inset: 16% 0 0;
        display: grid;
        place-content: center;
        line-height: 1.15;
        text-align: center;
      }
      @media (max-width: 540px) {
        [data-style='analog']:first-child {
          grid-column: 1 / -1;
        }
        [data-style='analog']:first-child .body {
          width: 66%;
          margin: auto;
        }
      }
    </style>
  </head>
  <body class="offline">
    <header>
      <h1>Glowplug</h1>
      <span id="status" role="status">Connecting</span>
    </header>
    <p id="message" role="alert"></p>
    <main></main>

    <template>
      <article>
        <header>
          <h2 class="label"></h2>
          <strong class="alarm-side"></strong>
        </header>
        <div class="body">
          <svg class="dial" viewBox="0 0 100 82" aria-hidden="true">
            <path d="M13.1 75.8A45 45 0 1 1 86.9 75.8" />
            <path class="fill" d="M13.1 75.8A45 45 0 1 1 86.9 75.8" pathLength="1" />
          </svg>
          <div class="readout"><span class="value"></span> <span class="unit"></span></div>
          <div class="bar"><div class="fill"></div></div>
        </div>
      </article>
    </template>

    <script type="module">
      const POLL_INTERVAL_MS = 200;
      const RETRY_INTERVAL_MS = 1000;
      const REQUEST_TIMEOUT_MS = 2000;

      const grid = document.querySelector('main');
      const cardTemplate = document.querySelector('template').content.firstElementChild;

      // Labels come from users, so they are only ever written as text.
      function setText(root, selector, text) {
        const element = root.querySelector(selector);
        if (element.textContent !== text) element.textContent = text;
      }

      function showStatus(status, message = '') {
        document.body.classList.toggle('offline', message !== '');
        setText(document, '#status', status);
        setText(document, '#message', message);
      }

      function renderGauge({ label, text, unit, state, alarmSide, gaugeStyle, fraction }, index) {
        const card = grid.children[index] ?? grid.appendChild(cardTemplate.cloneNode(true));
        card.dataset.style = gaugeStyle;
        card.classList.toggle('alarm', Boolean(alarmSide));
        card.classList.toggle('stale', state !== 'live');
        card.style.setProperty('--fraction', fraction);
        setText(card, '.label', label);
        setText(card, '.alarm-side', alarmSide?.toUpperCase() ?? '');
        setText(card, '.value', text);
        setText(card, '.unit', unit);
      }

      function renderGauges(gauges) {
        gauges.forEach(renderGauge);
        while (grid.children.length > gauges.length) grid.lastElementChild.remove();
        if (gauges.some(({ state }) => state === 'live')) showStatus('Live');
        else if (gauges.length === 0)
          showStatus('No gauges', 'The Dashboard on the phone has no gauges yet.');
        else showStatus('No data', 'The phone is not receiving data from the vehicle.');
      }

      async function pollGauges() {
        const startMs = performance.now();
        try {
          const response = await fetch(`/data${location.search}`, {
            signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
          });
          // The code has changed, so return to the entry form.
          if (response.status === 403) return location.replace('/');
          renderGauges((await response.json()).gauges);
          setTimeout(pollGauges, POLL_INTERVAL_MS - (performance.now() - startMs));
        } catch {
          showStatus('Offline', 'The phone is not answering. These values are old.');
          setTimeout(pollGauges, RETRY_INTERVAL_MS);
        }
      }

      pollGauges();
    </script>
  </body>
</html>
