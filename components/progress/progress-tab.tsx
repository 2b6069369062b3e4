import { View } from 'react-native';

import { getClientPath, getFormPath, navigateTo } from '~/components/shell/routes';
import { QueryPlaceholder } from '~/components/shell/status-screens';
import { EditButton } from '~/components/subscription/edit-buttons';
import { BelowFold } from '~/components/ui/below-fold';
import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { Heading } from '~/components/ui/text';
import { ChartLineIcon, PlusIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';
import type { ClientFile } from '~/services/queries/client-file';

import { FacialProgress } from './facial-progress';
import { MeasurementProgress } from './measurement-progress';
import { SideBySideView } from './photo-pair-views';
import { useAssessments } from './use-assessments';

export function ProgressTab({ file: { client, measurements } }: { file: ClientFile }) {
  const { t } = useLocalizer();
  const query = useAssessments(client.id);
  if (!query.data) return <QueryPlaceholder query={query} />;

  const { facials, defaultPair } = query.data;
  const [latestFacial, ...earlierFacials] = facials;
  const firstFacial = earlierFacials.at(-1);
  if (measurements.length === 0 && !firstFacial && !defaultPair) {
    return (
      <EmptyState icon={ChartLineIcon} title={t('progress.emptyTitle')} message={t('progress.emptyMessage')}>
        {(['facialAssessment', 'bodyAssessment'] as const).map((type) => (
          <EditButton
            key={type}
            variant="link"
            icon={PlusIcon}
            label={t(`records.${type}`)}
            onPress={() => navigateTo(getFormPath(client.id, type))}
          />
        ))}
      </EmptyState>
    );
  }

  return (
    <>
      <MeasurementProgress measurements={measurements} />
      {defaultPair && (
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Heading>{t('progress.beforeAndAfter')}</Heading>
            <Button
              variant="link"
              label={t('progress.compare')}
              onPress={() => navigateTo(`${getClientPath(client.id)}/compare`)}
            />
          </View>
          <SideBySideView pair={defaultPair} size="thumbnail" />
        </View>
      )}
      {firstFacial && latestFacial && (
        <BelowFold>
          <FacialProgress first={firstFacial.data} latest={latestFacial.data} />
        </BelowFold>
      )}
    </>
  );
}
