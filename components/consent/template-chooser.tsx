import { View } from 'react-native';

import { confirmDraftDiscard } from '~/components/records/draft-line';
import { useAction } from '~/components/shell/use-action';
import { Button } from '~/components/ui/button';
import { ListRow } from '~/components/ui/list-row';
import { ScrollScreen } from '~/components/ui/screen';
import { Heading, Text } from '~/components/ui/text';
import { FileTextIcon, PencilLineIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { fillPlaceholders } from '~/models/consent';
import type { AppRecord, RecordData } from '~/models/records';
import { getFullName } from '~/models/records/client';
import { useAccount } from '~/providers/account';
import { useProfile } from '~/providers/queries';
import { deleteDraft, type Draft } from '~/services/db/drafts';

import { ConsentSteps } from './consent-steps';
import { useTemplates } from './use-templates';

export type ConsentText = Partial<Pick<RecordData<'consentForm'>, 'title' | 'body' | 'procedure'>>;

interface TemplateChooserProps {
  client: AppRecord<'client'>;
  /** An unsaved new form. Starting another one discards it, after a question. */
  draft: Draft | null;
  /** The form to copy. It is offered instead of the templates. */
  sourceText?: ConsentText;
  onChoose: (text: ConsentText) => void;
}

export function TemplateChooser({ client, draft, sourceText, onChoose }: TemplateChooserProps) {
  const { t } = useLocalizer();
  const { database } = useAccount();
  const { runAction } = useAction();
  const { data: templates = [] } = useTemplates();
  const names = { clientName: getFullName(client.data), professionalName: useProfile().name };
  const texts = sourceText
    ? [sourceText]
    : templates.map(({ title, body }) => ({ title, body: fillPlaceholders(body, names) }));

  async function startForm(text: ConsentText): Promise<void> {
    if (draft) {
      if (!(await confirmDraftDiscard(t))) return;
      await deleteDraft(database, draft);
    }
    onChoose(text);
  }

  return (
    <ScrollScreen
      title={t('records.consentForm')}
      footer={
        <Button
          variant="secondary"
          icon={PencilLineIcon}
          label={t('consent.blankForm')}
          onPress={() => runAction(() => startForm({}))}
        />
      }
    >
      <ConsentSteps step="write" />
      <View>
        <Heading variant="display">{t('consent.chooseTemplate')}</Heading>
        <Text variant="small" className="mb-2 mt-1">
          {names.clientName}
        </Text>
        {draft && (
          <ListRow
            icon={PencilLineIcon}
            title={t('drafts.resume')}
            summary={String(draft.changes.title)}
            onPress={() => onChoose({})}
          />
        )}
        {texts.map((text, index) => (
          <ListRow
            key={index}
            icon={FileTextIcon}
            title={text.title ?? ''}
            onPress={() => runAction(() => startForm(text))}
          />
        ))}
      </View>
    </ScrollScreen>
  );
}
