import { markup } from '~/lib/markup';
import { colors } from '~/lib/theme';
import type { SeriesPoint } from '~/models/progress';

export const CHART_HEIGHT = 140;

const PLOT = { top: 28, bottom: 98, axis: 114, sideMargin: 24 };
const AVERAGE_GLYPH_WIDTH_EM = 0.56;
const LABEL_GAP = 8;
const MAX_MARKED_POINTS = 16;

interface ChartOptions {
  width: number;
  fontFamily: string;
  fontSize: number;
  formatValue: (value: number) => string;
  formatDate: (date: string) => string;
}

interface Label {
  x: number;
  y: number;
  text: string;
}

/** Maps the extent of `values` onto a range. Equal values all map to its middle. */
function createScale(values: number[], start: number, end: number): (value: number) => number {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value) => start + (span === 0 ? 0.5 : (value - min) / span) * (end - start);
}

/** Positions points on a true time axis: the distance between two is proportional to the days between them. */
export function layOutPoints(points: SeriesPoint[], width: number) {
  const scaleTime = createScale(
    points.map((point) => Date.parse(point.date)),
    PLOT.sideMargin,
    width - PLOT.sideMargin,
  );
  const scaleValue = createScale(
    points.map((point) => point.value),
    PLOT.bottom,
    PLOT.top,
  );
  return points.map((point) => ({
    ...point,
    x: scaleTime(Date.parse(point.date)),
    y: scaleValue(point.value),
  }));
}

/** Draws the last label, the first, and those between that overlap no label already drawn. */
function drawLabels(labels: Label[], { width, fontFamily, fontSize }: ChartOptions) {
  const placedLabels: (Label & { halfWidth: number })[] = [];
  for (const label of [...labels.slice(-1), ...labels.slice(0, -1)]) {
    const halfWidth = (label.text.length * fontSize * AVERAGE_GLYPH_WIDTH_EM) / 2;
    const x = Math.min(Math.max(label.x, halfWidth), width - halfWidth);
    const isClear = placedLabels.every(
      (other) => Math.abs(other.x - x) > other.halfWidth + halfWidth + LABEL_GAP,
    );
    if (isClear) placedLabels.push({ ...label, x, halfWidth });
  }
  return placedLabels.map(
    ({
      x,
      y,
      text,
    }) => markup`<text x="${x}" y="${y}" text-anchor="middle" font-family="${fontFamily}" font-size="${fontSize}"
      fill="${colors['muted-foreground']}">${text}</text>`,
  );
}

/** Draws a measurement's chart for both the screen and the PDF. */
export function drawLineChart(series: SeriesPoint[], options: ChartOptions) {
  const { width, formatValue, formatDate } = options;
  const points = layOutPoints(series, width);
  const line = points.map(({ x, y }) => `${x} ${y}`).join('L');
  // A long series keeps its whole line, but only every nth point and the last get a dot and labels.
  const stride = Math.ceil(points.length / MAX_MARKED_POINTS);
  const markedPoints = points.filter((_, index) => index % stride === 0 || index === points.length - 1);

  return markup`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${CHART_HEIGHT}">
    <path d="M${line}V${PLOT.axis}H${points[0]?.x}Z" fill="${colors.tile}"/>
    <path d="M0 ${PLOT.axis}H${width}" stroke="${colors.border}"/>
    <path d="M${line}" fill="none" stroke="${colors.primary}" stroke-width="2.5" stroke-linejoin="round"/>
    ${markedPoints.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="4.5" fill="${colors.primary}"/>`)}
    ${drawLabels(
      markedPoints.map(({ x, y, value }) => ({ x, y: y - 11, text: formatValue(value) })),
      options,
    )}
    ${drawLabels(
      markedPoints.map(({ x, date }) => ({ x, y: PLOT.axis + 20, text: formatDate(date) })),
      options,
    )}
  </svg>`;
}
