import { TextField } from '~/components/form/text-field';
import { useRecordFields } from '~/components/records/form-context';
import { RecordForm } from '~/components/records/record-form';
import { PlaceholderScreen } from '~/components/shell/status-screens';
import { useAction } from '~/components/shell/use-action';
import { useRunWhenFocused } from '~/components/shell/use-run-when-focused';
import { Button } from '~/components/ui/button';
import { requestDeleteConfirmation } from '~/components/ui/confirm-dialog';
import { navigateBack } from '~/components/ui/screen';
import { TrashIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { useAccount } from '~/providers/account';
import { deleteTemplate, type Template } from '~/services/consent/templates';

import { useTemplates } from './use-templates';

function DeleteTemplateButton({ template }: { template: Template }) {
  const { t } = useLocalizer();
  const { writer } = useAccount();
  const { runAction } = useAction();
  const runWhenFocused = useRunWhenFocused();

  async function confirmDeletion(): Promise<void> {
    const message = t('templates.deleteMessage', { title: template.title });
    if (!(await requestDeleteConfirmation(t, { title: t('templates.delete'), message }))) return;
    await deleteTemplate(writer, template);
    runWhenFocused(navigateBack);
  }

  return (
    <Button
      variant="dangerLink"
      icon={TrashIcon}
      label={t('templates.delete')}
      onPress={() => runAction(confirmDeletion)}
    />
  );
}

function TemplateFields() {
  const { t } = useLocalizer();
  const { bindField } = useRecordFields('consentTemplate');
  return (
    <>
      <TextField {...bindField('title')} />
      <TextField {...bindField('body')} hint={t('templates.placeholders')} multiline className="min-h-80" />
    </>
  );
}

/** Creates a template when `templateId` is omitted. */
export function TemplateForm({ templateId = null }: { templateId?: string | null }) {
  const { t } = useLocalizer();
  const query = useTemplates();
  const template = query.data?.find(({ id }) => id === templateId);
  if (templateId !== null && !template)
    return <PlaceholderScreen title={t('records.consentTemplate')} query={query} />;
  return (
    <RecordForm
      type="consentTemplate"
      clientId={null}
      recordId={templateId}
      defaults={template && { title: template.title, body: template.body }}
    >
      <TemplateFields />
      {template && <DeleteTemplateButton template={template} />}
    </RecordForm>
  );
}
