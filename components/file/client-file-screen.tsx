import { useState } from 'react';

import { ProgressTab } from '~/components/progress/progress-tab';
import { getFormPath, navigateTo } from '~/components/shell/routes';
import { NotFoundScreen, QueryPlaceholder } from '~/components/shell/status-screens';
import { EditButton, EditIconButton } from '~/components/subscription/edit-buttons';
import { PillSwitch } from '~/components/ui/pill-switch';
import { ScrollScreen } from '~/components/ui/screen';
import { PlusIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import { useClientFile } from '~/providers/screen-queries';
import type { ClientFile } from '~/services/queries/client-file';

import { FileHeader } from './file-header';
import { FileTab } from './file-tab';
import { TimelineTab } from './timeline-tab';

const TABS = ['file', 'timeline', 'progress'] as const;

function FileTabs({ file }: { file: ClientFile }) {
  const { t } = useLocalizer();
  const [tab, setTab] = useState<(typeof TABS)[number]>('file');
  return (
    <>
      <PillSwitch
        isTabList
        label={t('file.title')}
        choices={TABS.map((value) => ({ value, label: t(`file.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'file' && <FileTab file={file} />}
      {tab === 'timeline' && <TimelineTab clientId={file.client.id} />}
      {tab === 'progress' && <ProgressTab file={file} />}
    </>
  );
}

export function ClientFileScreen({ clientId }: { clientId: string }) {
  const { t } = useLocalizer();
  const query = useClientFile(clientId);
  const file = query.data;
  if (file === null) return <NotFoundScreen kind="missingRecord" />;

  return (
    <ScrollScreen
      title={t('file.title')}
      rightAction={
        <EditIconButton
          label={t('clients.edit')}
          onPress={() => navigateTo(getFormPath(clientId, 'client'))}
        />
      }
      footer={
        <EditButton
          icon={PlusIcon}
          label={t('entries.consultation.add')}
          onPress={() => navigateTo(getFormPath(clientId, 'consultation'))}
        />
      }
    >
      {file ? (
        <>
          <FileHeader file={file} />
          <FileTabs file={file} />
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScrollScreen>
  );
}
