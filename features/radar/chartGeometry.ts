import { LIMITS } from '@/lib/api/generated/limits';

const FULL_TURN_RADIANS = 2 * Math.PI;
const LABEL_HEIGHT = 48;
const MAX_LABEL_WIDTH = 88;
const MAX_LABEL_WIDTH_FRACTION = 0.235;
const MAX_RADIUS = 130;

/** In points, relative to the chart's center. */
interface Point {
  x: number;
  y: number;
}

interface ChartLayout {
  width: number;
  height: number;
  radius: number;
  labelWidth: number;
}

export function computeChartLayout(width: number): ChartLayout {
  const labelWidth = Math.min(width * MAX_LABEL_WIDTH_FRACTION, MAX_LABEL_WIDTH);
  // A fractional height would leave a blank row of pixels in the shared image.
  const radius = Math.min(Math.floor(width / 2 - labelWidth), MAX_RADIUS);
  return { width, height: 2 * (radius + LABEL_HEIGHT), radius, labelWidth };
}

/** Returns a unit vector. Axis 0 points up and the others follow clockwise. */
function getAxisDirection(axisIndex: number, axisCount: number): Point {
  'worklet';
  const angle = (FULL_TURN_RADIANS * axisIndex) / axisCount;
  return { x: Math.sin(angle), y: -Math.cos(angle) };
}

/** Returns one point per axis. The center is 0 stars and `radius` is the maximum score. */
export function getVertices(scores: number[], radius: number): Point[] {
  'worklet';
  return scores.map((score, axisIndex) => {
    const direction = getAxisDirection(axisIndex, scores.length);
    const distance = (radius * score) / LIMITS.score.max;
    return { x: direction.x * distance, y: direction.y * distance };
  });
}

export function createPolygonPath(vertices: Point[]): string {
  'worklet';
  return `M${vertices.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

/** Returns very short segments, which round line caps draw as dots. */
export function createDotsPath(vertices: Point[]): string {
  'worklet';
  return vertices.map(({ x, y }) => `M${x} ${y}h0.01`).join('');
}

/** Returns one ring per star and one line per axis. */
export function createGridPath(axisCount: number, radius: number): string {
  const getRingVertices = (score: number) =>
    getVertices(
      Array.from({ length: axisCount }, () => score),
      radius,
    );
  const rings = Array.from({ length: LIMITS.score.max }, (_, index) =>
    createPolygonPath(getRingVertices(index + 1)),
  );
  const axisLines = getRingVertices(LIMITS.score.max).map(({ x, y }) => `M0 0L${x} ${y}`);
  return [...rings, ...axisLines].join('');
}

/** Returns the rectangle whose edge touches the outer end of an axis. */
export function getLabelFrame(axisIndex: number, axisCount: number, layout: ChartLayout) {
  const { x, y } = getAxisDirection(axisIndex, axisCount);
  const edgeScale = 1 / Math.max(Math.abs(x), Math.abs(y));
  const centerX = x * (layout.radius + (edgeScale * layout.labelWidth) / 2);
  const centerY = y * (layout.radius + (edgeScale * LABEL_HEIGHT) / 2);
  return {
    left: centerX + (layout.width - layout.labelWidth) / 2,
    top: centerY + (layout.height - LABEL_HEIGHT) / 2,
    width: layout.labelWidth,
    minHeight: LABEL_HEIGHT,
  };
}
