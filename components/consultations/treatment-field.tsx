import { useFormContext, useWatch } from 'react-hook-form';

import { TextField } from '~/components/form/text-field';
import { TreatmentCautions } from '~/components/medical/caution-notice';

import { SuggestionChips } from './suggestion-chips';

/** A field that names a treatment, with the file's cautions for it and her earlier treatments as chips. */
export function TreatmentField({ clientId, name, label }: { clientId: string; name: string; label: string }) {
  const { control } = useFormContext<Record<string, string>>();
  // A consultation can name the treatment only by its product, such as an acid.
  const treatment = useWatch({ control, name: [name, 'products'] }).join(' ');
  return (
    <>
      <TextField control={control} name={name} label={label} multiline />
      <TreatmentCautions clientId={clientId} treatment={treatment} />
      <SuggestionChips clientId={clientId} kind="treatment" fieldName={name} />
    </>
  );
}
