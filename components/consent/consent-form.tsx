import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useId, useState } from 'react';
import { View } from 'react-native';

import { TreatmentField } from '~/components/consultations/treatment-field';
import type { EntryFormProps } from '~/components/entries/entry-form-props';
import { NAME_INPUT_PROPS, TextField } from '~/components/form/text-field';
import { useRecordFields } from '~/components/records/form-context';
import { RecordForm } from '~/components/records/record-form';
import { getEntryPath } from '~/components/shell/routes';
import { PlaceholderScreen } from '~/components/shell/status-screens';
import { Button } from '~/components/ui/button';
import { ListRow } from '~/components/ui/list-row';
import { ScrollScreen } from '~/components/ui/screen';
import { Heading, Text } from '~/components/ui/text';
import { FileTextIcon, PencilLineIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { fillPlaceholders, isGuardianMissing, requiresGuardian } from '~/models/consent';
import type { AppRecord, RecordData } from '~/models/records';
import { getFullName } from '~/models/records/client';
import { useAccount } from '~/providers/account';
import { useCurrentTime } from '~/providers/current-time';
import { useProfile } from '~/providers/queries';
import { findDraft } from '~/services/db/drafts';
import { findRecord } from '~/services/db/record-queries';

import { ConsentSteps } from './consent-steps';
import { useTemplates } from './use-templates';

type ConsentText = Partial<Pick<RecordData<'consentForm'>, 'title' | 'body' | 'procedure'>>;

function TemplateChooser({
  client,
  onChoose,
}: {
  client: AppRecord<'client'>;
  onChoose: (text: ConsentText) => void;
}) {
  const { t } = useLocalizer();
  const { data: templates = [] } = useTemplates();
  const names = { clientName: getFullName(client.data), professionalName: useProfile().name };
  return (
    <ScrollScreen
      title={t('records.consentForm')}
      footer={
        <Button
          variant="secondary"
          icon={PencilLineIcon}
          label={t('consent.blankForm')}
          onPress={() => onChoose({})}
        />
      }
    >
      <ConsentSteps step="write" />
      <View>
        <Heading variant="display">{t('consent.chooseTemplate')}</Heading>
        <Text variant="small" className="mb-2 mt-1">
          {names.clientName}
        </Text>
        {templates.map(({ id, title, body }) => (
          <ListRow
            key={id}
            icon={FileTextIcon}
            title={title}
            onPress={() => onChoose({ title, body: fillPlaceholders(body, names) })}
          />
        ))}
      </View>
    </ScrollScreen>
  );
}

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
  const { database } = useAccount();
  const now = useCurrentTime();
  const [chosenText, setChosenText] = useState<ConsentText>();
  const query = useQuery({
    queryKey: ['consentFormStart', useId()],
    async queryFn() {
      const [client, source, draft] = await Promise.all([
        findRecord(database, { type: 'client', id: clientId }),
        findRecord(database, { type: 'consentForm', id: params.sourceId ?? '' }),
        findDraft(database, { type: 'consentForm', clientId, recordId }),
      ]);
      return client && { client, source: source?.data, hasDraft: draft !== null };
    },
  });
  if (!query.data) return <PlaceholderScreen title={t('records.consentForm')} query={query} />;

  const { client, source, hasDraft } = query.data;
  const initialText = source
    ? { title: source.title, body: source.sourceBody || source.body, procedure: source.procedure }
    : chosenText;
  if (recordId === null && !hasDraft && !initialText)
    return <TemplateChooser client={client} onChoose={setChosenText} />;
  return (
    <RecordForm
      type="consentForm"
      clientId={clientId}
      recordId={recordId}
      defaults={initialText}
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
