import { router } from 'expo-router';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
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
import { Heading } from '~/components/ui/text';
import { FileTextIcon, PencilLineIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { fillPlaceholders, isGuardianMissing, requiresGuardian } from '~/models/consent';
import type { AppRecord } from '~/models/records';
import { getFullName } from '~/models/records/client';
import { useCurrentTime } from '~/providers/current-time';
import { useProfile, useRecord } from '~/providers/queries';
import type { Template } from '~/services/consent/templates';

import { ConsentSteps } from './consent-steps';
import { useTemplates } from './use-templates';

function TemplateChooser({ onChoose }: { onChoose: (template: Template | null) => void }) {
  const { t } = useLocalizer();
  const { data: templates = [] } = useTemplates();
  return (
    <View>
      <Heading variant="display" className="mb-2">
        {t('consent.chooseTemplate')}
      </Heading>
      {templates.map((template) => (
        <ListRow
          key={template.id}
          icon={FileTextIcon}
          title={template.title}
          onPress={() => onChoose(template)}
        />
      ))}
      <ListRow icon={PencilLineIcon} title={t('consent.blankForm')} onPress={() => onChoose(null)} />
    </View>
  );
}

function ConsentFields({ client }: { client: AppRecord<'client'> }) {
  const { t } = useLocalizer();
  const profile = useProfile();
  const { form, bindField } = useRecordFields('consentForm');
  const [title, body, guardianName] = useWatch({
    control: form.control,
    name: ['title', 'body', 'guardianName'],
  });
  const { isSubmitted } = useFormState({ control: form.control });
  const isBlank = title === '' && body === '';
  const [isChoosing, setIsChoosing] = useState(isBlank);
  const isMinor = requiresGuardian(client.data.birthDate, useCurrentTime());

  function applyTemplate(template: Template | null): void {
    form.setValue('title', template?.title ?? '');
    form.setValue(
      'body',
      fillPlaceholders(template?.body ?? '', {
        clientName: getFullName(client.data),
        professionalName: profile.name,
      }),
    );
    setIsChoosing(false);
  }

  if (isChoosing && !isSubmitted) return <TemplateChooser onChoose={applyTemplate} />;
  return (
    <>
      {isBlank && !isSubmitted && (
        <Button
          variant="secondary"
          icon={FileTextIcon}
          label={t('consent.chooseTemplate')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <TextField {...bindField('title')} />
      <TreatmentField {...bindField('procedure')} clientId={client.id} />
      {(isMinor || client.data.birthDate === null || guardianName !== '') && (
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

export function ConsentForm({ clientId, recordId = null, params }: EntryFormProps) {
  const { t } = useLocalizer();
  const now = useCurrentTime();
  const clientQuery = useRecord('client', clientId);
  const sourceQuery = useRecord('consentForm', params?.sourceId ?? '');
  const client = clientQuery.data;
  if (!client || !sourceQuery.isSuccess)
    return <PlaceholderScreen title={t('records.consentForm')} query={client ? sourceQuery : clientQuery} />;

  const source = sourceQuery.data?.data;
  return (
    <RecordForm
      type="consentForm"
      clientId={clientId}
      recordId={recordId}
      defaults={
        source && { title: source.title, body: source.sourceBody || source.body, procedure: source.procedure }
      }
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
