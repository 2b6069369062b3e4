import type { Localizer } from '~/lib/localizer';

type OptionGroup = keyof Localizer['messages']['options'];

/** Reads an own property only, because `key` can be her text, such as "constructor". */
export function findLabel(labels: object, key: string): string | undefined {
  return Object.hasOwn(labels, key) ? (labels as Record<string, string>)[key] : undefined;
}

/** Returns the label of a choice. Free text that is not a choice is returned as it is. */
export function formatOption({ messages }: Localizer, group: string, value: unknown): string {
  return findLabel(messages.options[group as OptionGroup] ?? {}, String(value)) ?? String(value);
}

export function listChoices<Value>(localizer: Localizer, group: OptionGroup, values: readonly Value[]) {
  return values.map((value) => ({ value, label: formatOption(localizer, group, value) }));
}

export function formatOptionList(localizer: Localizer, group: string, values: readonly unknown[]): string {
  return values.map((value) => formatOption(localizer, group, value)).join(', ');
}

/** Appends the unit of a field, if it has one, to a formatted number. */
export function appendUnit({ messages }: Localizer, field: string, number: string): string {
  const unit = findLabel(messages.units, field);
  return unit ? `${number} ${unit}` : number;
}
