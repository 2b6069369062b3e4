import { calculateAge, type DateString } from '~/models/dates';
import { foldText } from '~/models/text';

const ADULT_AGE = 18;

/** In pad pixels. A tap or a slip of the finger stays below both. */
const MIN_INK_LENGTH = 60;
const MIN_INK_EXTENT = 30;

export interface PlaceholderValues {
  clientName?: string;
  professionalName?: string;
  procedure?: string;
}

const PLACEHOLDERS = new Map<string, keyof PlaceholderValues>([
  ['client', 'clientName'],
  ['cliente', 'clientName'],
  ['professional', 'professionalName'],
  ['profesional', 'professionalName'],
  ['procedure', 'procedure'],
  ['procedimiento', 'procedure'],
]);

/** Replaces {client}, {professional} and {procedure}, in either language. Those without a value stay as they are. */
export function fillPlaceholders(text: string, values: PlaceholderValues): string {
  return text.replace(/\{([^{}]+)\}/g, (placeholder, name: string) => {
    const key = PLACEHOLDERS.get(foldText(name));
    return (key && values[key]) || placeholder;
  });
}

export function requiresGuardian(birthDate: DateString | null, now: Date): boolean {
  return birthDate !== null && calculateAge(birthDate, now) < ADULT_AGE;
}

export function isGuardianMissing(
  form: { guardianName: string },
  client: { birthDate: DateString | null },
  now: Date,
): boolean {
  return form.guardianName === '' && requiresGuardian(client.birthDate, now);
}

export type Stroke = { x: number; y: number }[];

function measureStrokeLength(stroke: Stroke): number {
  return stroke.reduce((length, point, index) => {
    const previous = stroke[index - 1] ?? point;
    return length + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);
}

function measureSpan(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

export function hasEnoughInk(strokes: Stroke[]): boolean {
  const points = strokes.flat();
  const length = strokes.reduce((total, stroke) => total + measureStrokeLength(stroke), 0);
  const extent = Math.hypot(
    measureSpan(points.map((point) => point.x)),
    measureSpan(points.map((point) => point.y)),
  );
  return length >= MIN_INK_LENGTH && extent >= MIN_INK_EXTENT;
}
