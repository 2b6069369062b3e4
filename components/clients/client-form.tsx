import { useWatch } from 'react-hook-form';

import { BirthDateField } from '~/components/form/birth-date-field';
import { ChoiceField } from '~/components/form/choice-fields';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS, TextField } from '~/components/form/text-field';
import { useFormSubject, useRecordFields } from '~/components/records/form-context';
import { RecordForm } from '~/components/records/record-form';
import { getClientPath, navigateTo } from '~/components/shell/routes';
import { Button } from '~/components/ui/button';
import { Notice } from '~/components/ui/notice';
import { UsersIcon } from '~/lib/icons';
import { joinParts } from '~/lib/localizer';
import { useLocalizer } from '~/lib/localizer-context';
import { getFullName, SEXES } from '~/models/records/client';
import { useAccountQuery } from '~/providers/queries';
import { listChoices } from '~/services/describe/options';
import { findSimilarClients } from '~/services/queries/clients';

function DuplicateWarning() {
  const { t } = useLocalizer();
  const { control } = useRecordFields('client').form;
  const [firstName, lastName, phone] = useWatch({ control, name: ['firstName', 'lastName', 'phone'] });
  const candidate = { id: useFormSubject().id, firstName, lastName, phone };
  const { data: similarClients = [] } = useAccountQuery(
    ['similarClients', candidate],
    ({ database }) => findSimilarClients(database, candidate),
    { keepsPreviousData: true },
  );
  if (similarClients.length === 0) return null;
  return (
    <Notice
      tone="caution"
      icon={UsersIcon}
      title={t('clients.duplicateTitle')}
      message={t('clients.duplicateMessage')}
      actions={similarClients.map(({ id, data }) => (
        <Button
          key={id}
          variant="link"
          label={joinParts(getFullName(data), data.phone)}
          onPress={() => navigateTo(getClientPath(id))}
        />
      ))}
    />
  );
}

function ClientFields() {
  const localizer = useLocalizer();
  const { bindField } = useRecordFields('client');
  return (
    <>
      <TextField {...bindField('firstName')} {...NAME_INPUT_PROPS} />
      <TextField {...bindField('lastName')} {...NAME_INPUT_PROPS} />
      <TextField {...bindField('phone')} inputMode="tel" />
      <DuplicateWarning />
      <BirthDateField {...bindField('birthDate')} />
      <ChoiceField {...bindField('sex')} choices={listChoices(localizer, 'sex', SEXES)} />
      <TextField {...bindField('email')} {...EMAIL_INPUT_PROPS} />
      <TextField {...bindField('occupation')} />
      <TextField {...bindField('referral')} />
      <TextField {...bindField('notes')} multiline className="min-h-28" />
    </>
  );
}

interface ClientFormProps {
  /** Null creates a client. */
  clientId: string | null;
  onSaved?: (clientId: string) => void;
}

export function ClientForm({ clientId, onSaved }: ClientFormProps) {
  const { t } = useLocalizer();
  return (
    <RecordForm
      type="client"
      clientId={clientId}
      recordId={clientId}
      title={t(clientId ? 'clients.edit' : 'clients.new')}
      onSaved={onSaved}
    >
      <ClientFields />
    </RecordForm>
  );
}
