/** Angles are in degrees, clockwise from the top of the dial. */
export const START_ANGLE = -125;
export const SWEEP_ANGLE = 250;
/** The height of a dial as a share of its diameter. The bottom of the circle is open. */
export const DIAL_HEIGHT_RATIO = 0.84;

export function getDialGeometry(size) {
  const strokeWidth = Math.round(size * 0.064);
  const radius = (size - strokeWidth) / 2;
  const trackLength = (radius * SWEEP_ANGLE * Math.PI) / 180;
  return { size, center: size / 2, strokeWidth, radius, trackLength };
}

export function getAngle(fraction) {
  return START_ANGLE + fraction * SWEEP_ANGLE;
}

export function getPolarPoint(center, radius, angle) {
  const radians = (angle * Math.PI) / 180;
  return { x: center + radius * Math.sin(radians), y: center - radius * Math.cos(radians) };
}

export function buildArcPath({ center, radius }, startAngle, endAngle) {
  const start = getPolarPoint(center, radius, startAngle);
  const end = getPolarPoint(center, radius, endAngle);
  const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/** Returns one path of radial marks that run inward from `outerRadius`. */
export function buildTickPath(center, outerRadius, length, angles) {
  return angles
    .map((angle) => {
      const outer = getPolarPoint(center, outerRadius, angle);
      const inner = getPolarPoint(center, outerRadius - length, angle);
      return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
    })
    .join('');
}
