import type { UseQueryResult } from '@tanstack/react-query';

import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { navigateBack, ScrollScreen } from '~/components/ui/screen';
import { Skeleton } from '~/components/ui/skeleton';
import { CircleAlertIcon, FileQuestionMarkIcon } from '~/lib/icons';
import { useLocalizer } from '~/lib/localizer-context';

import { Wordmark } from './brand';

type QueryState = Pick<UseQueryResult, 'isError' | 'isPending'> & { refetch: () => unknown };

/** Stands in for the content of a query that is loading or has failed. */
export function QueryPlaceholder({ query }: { query: QueryState }) {
  const { t } = useLocalizer();
  if (!query.isError) return <Skeleton />;
  return (
    <EmptyState
      icon={CircleAlertIcon}
      title={t('failures.storage.title')}
      message={t('failures.storage.message')}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

export function NotFoundScreen({ kind }: { kind: 'missingRecord' | 'unknownRoute' }) {
  const { t } = useLocalizer();
  return (
    <ScrollScreen title={<Wordmark />} footer={<Button label={t('common.goBack')} onPress={navigateBack} />}>
      <EmptyState
        icon={FileQuestionMarkIcon}
        title={t(`failures.${kind}.title`)}
        message={t(`failures.${kind}.message`)}
      />
    </ScrollScreen>
  );
}

/** Stands in for a whole screen whose record is loading, could not be read or does not exist. */
export function PlaceholderScreen({ title, query }: { title: string; query: QueryState }) {
  if (!query.isPending && !query.isError) return <NotFoundScreen kind="missingRecord" />;
  return (
    <ScrollScreen title={title}>
      <QueryPlaceholder query={query} />
    </ScrollScreen>
  );
}

export function FailureScreen({
  kind,
  onRetry,
}: {
  kind: 'crash' | 'storage' | 'noServer';
  onRetry?: () => unknown;
}) {
  const { t } = useLocalizer();
  return (
    <ScrollScreen
      title={<Wordmark />}
      leftAction={null}
      footer={
        onRetry && <Button label={t(kind === 'crash' ? 'common.goHome' : 'common.retry')} onPress={onRetry} />
      }
    >
      <EmptyState
        icon={CircleAlertIcon}
        title={t(`failures.${kind}.title`)}
        message={t(`failures.${kind}.message`)}
      />
    </ScrollScreen>
  );
}
