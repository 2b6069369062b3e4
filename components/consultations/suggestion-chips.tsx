import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipGroup } from '~/components/ui/chip';
import { useLocalizer } from '~/lib/localizer-context';
import { applySuggestion, selectSuggestions } from '~/models/suggestions';
import { useAccountQuery } from '~/providers/queries';
import { readUsedItems } from '~/services/queries/used-items';

interface SuggestionChipsProps {
  clientId: string;
  kind: 'treatment' | 'products';
  /** The text field that a chip adds to. Defaults to `kind`. */
  fieldName?: string;
}

/** Offers the treatments or products that she has used before. */
export function SuggestionChips({ clientId, kind, fieldName = kind }: SuggestionChipsProps) {
  const { t } = useLocalizer();
  const { field } = useController<Record<string, string>>({ name: fieldName });
  const usedItems = useAccountQuery(['usedItems', clientId], ({ database }) =>
    readUsedItems(database, clientId),
  ).data;
  const suggestions = selectSuggestions(usedItems?.[kind] ?? [], field.value);
  if (suggestions.length === 0) return null;
  return (
    <View className="-mt-2">
      <ChipGroup label={t(`consultations.suggestions.${kind}`)}>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => field.onChange(applySuggestion(field.value, suggestion))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
