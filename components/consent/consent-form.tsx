import { router } from 'expo-router';
import { useState } from 'react';

import { TreatmentField } from '~/components/consultations/treatment-field';
import type { EntryFormProps } from '~/components/entries/entry-form-props';
import { NAME_INPUT_PROPS, TextField } from '~/components/form/text-field';
import { useRecordFields } from '~/components/records/form-context';
import { RecordForm } from '~/components/records/record-form';
import { getEntryPath } from '~/components/shell/routes';
import { PlaceholderScreen } from '~/components/shell/status-screens';
import { useLocalizer } from '~/lib/localizer-context';
import { isGuardianMissing, requiresGuardian } from '~/models/consent';
import type { AppRecord } from '~/models/records';
import { useCurrentTime } from '~/providers/current-time';
import { useAccountQuery } from '~/providers/queries';
import { findDraft } from '~/services/db/drafts';
import { findRecord } from '~/services/db/record-queries';

import { ConsentSteps } from './consent-steps';
import { type ConsentText, TemplateChooser } from './template-chooser';

function ConsentFields({ client }: { client: AppRecord<'client'> }) {
  const { t } = useLocalizer();
  const { form, bindField } = useRecordFields('consentForm');
  const [hadGuardian] = useState(() => form.getValues('guardianName') !== '');
  const isMinor = requiresGuardian(client.data.birthDate, useCurrentTime());
  return (
    <>
      <TextField {...bindField('title')} />
      <TreatmentField {...bindField('procedure')} clientId={client.id} />
      {(isMinor || client.data.birthDate === null || hadGuardian) && (
        <TextField
          {...bindField('guardianName')}
          {...NAME_INPUT_PROPS}
          hint={t(isMinor ? 'consent.guardianRequired' : 'consent.guardianOptional')}
        />
      )}
      <TextField {...bindField('body')} hint={t('consent.bodyHint')} multiline className="min-h-72" />
    </>
  );
}

export function ConsentForm({ clientId, recordId = null, params = {} }: EntryFormProps) {
  const { t } = useLocalizer();
  const now = useCurrentTime();
  const [chosenText, setChosenText] = useState<ConsentText>();
  const query = useAccountQuery(['consentFormStart', clientId, params.sourceId], async ({ database }) => {
    const [client, source, draft] = await Promise.all([
      findRecord(database, { type: 'client', id: clientId }),
      findRecord(database, { type: 'consentForm', id: params.sourceId ?? '' }),
      findDraft(database, { type: 'consentForm', clientId, recordId: null }),
    ]);
    const sourceText = source
      ? {
          title: source.data.title,
          body: source.data.sourceBody || source.data.body,
          procedure: source.data.procedure,
        }
      : undefined;
    return client && { client, sourceText, draft };
  });
  if (!query.data) return <PlaceholderScreen title={t('records.consentForm')} query={query} />;

  const { client, sourceText, draft } = query.data;
  // With a form to copy and no draft to lose, there is nothing to choose.
  if (!chosenText && sourceText && !draft) setChosenText(sourceText);
  if (recordId === null && !chosenText) return <TemplateChooser {...query.data} onChoose={setChosenText} />;
  return (
    <RecordForm
      type="consentForm"
      clientId={clientId}
      recordId={recordId}
      defaults={chosenText}
      onBack={recordId === null && !sourceText ? () => setChosenText(undefined) : undefined}
      findIssues={(form) =>
        isGuardianMissing(form, client.data, now)
          ? [{ code: 'custom', path: ['guardianName'], message: 'required' }]
          : []
      }
      header={<ConsentSteps step="write" />}
      submitLabel={t('consent.saveAndReview')}
      onSaved={
        recordId === null
          ? (id) => router.replace(getEntryPath({ clientId, type: 'consentForm', id }))
          : undefined
      }
    >
      <ConsentFields client={client} />
    </RecordForm>
  );
}
