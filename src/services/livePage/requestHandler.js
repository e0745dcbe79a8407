import { formatReading } from '../../utils/itemDisplay';
import { computeFraction } from '../../utils/scales';
import { convertFromBase } from '../../utils/units';
import { createAccessControl } from './accessControl';

/** All viewers within this time share one serialization of the gauges. */
const CACHE_DURATION_MS = 100;
const CODE_PARAMETER = /[?&]code=([^&]*)/;
const ENCODED_SPACES = /\+|%20/g;
const REFUSAL_MESSAGES = {
  missing: '',
  wrong: 'Access refused: that code is not right.',
  locked: 'Too many wrong codes. Try again in a minute.',
};

function describeGauges({ configuration, catalog, bus, alarms }) {
  const displays = configuration.getState().pageItemIds.map(catalog.getDisplay).filter(Boolean);
  return displays.map((display) => {
    const { item, unit, axis, config } = display;
    const reading = bus.getReading(item.id);
    const hasValue = reading.value !== undefined;
    return {
      label: item.isEstimate ? `${item.label}, est.` : item.label,
      text: formatReading(reading, display),
      unit: hasValue ? unit.label : '',
      state: reading.state,
      alarmSide: alarms.state.getState().activeSides[item.id],
      gaugeStyle: config.gaugeStyle,
      fraction: hasValue
        ? Number(computeFraction(convertFromBase(reading.value, unit), axis).toFixed(3))
        : 0,
    };
  });
}

/** Creates the handler of the live page's two routes. `onViewerRequest(client)` reports each data poll. */
export function createRequestHandler({ services, html, accessCode, onViewerRequest }) {
  const { clock } = services.platform;
  const checkAccess = createAccessControl(accessCode, clock);
  let cache = { expiryMs: -Infinity };

  function getGaugeJson() {
    const nowMs = clock.getMonotonicMs();
    if (nowMs >= cache.expiryMs) {
      cache = {
        expiryMs: nowMs + CACHE_DURATION_MS,
        json: JSON.stringify({ gauges: describeGauges(services) }),
      };
    }
    return cache.json;
  }

  return function handleRequest({ method, url, client }) {
    const [path] = url.split('?');
    const submittedCode = CODE_PARAMETER.exec(url)?.[1].replace(ENCODED_SPACES, '') ?? '';
    const access = checkAccess(client, submittedCode);
    if (access !== 'granted') {
      return {
        status: 403,
        contentType: 'text/html',
        body: html.codeForm.replace('<!-- message -->', REFUSAL_MESSAGES[access]),
      };
    }
    if (method !== 'GET') return { status: 405 };
    if (path === '/') return { status: 200, contentType: 'text/html', body: html.gauges };
    if (path !== '/data') return { status: 404 };
    onViewerRequest(client);
    return { status: 200, contentType: 'application/json', body: getGaugeJson() };
  };
}
