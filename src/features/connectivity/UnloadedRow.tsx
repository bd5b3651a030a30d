import type { UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '../../api/connectivity';
import { GroupedItem, GroupedList, Skeleton, SkeletonRows, TextLink } from '../../ui';

interface UnloadedRowProps {
  query: Pick<UseQueryResult, 'isError'> & { refetch(): unknown };
  /** Completes "Couldn’t load …". */
  subject: string;
}

/** Stands in for a section's rows while its query has no data. */
export function UnloadedRow({ query, subject }: UnloadedRowProps) {
  const isOnline = useIsOnline();
  if (isOnline && !query.isError) {
    return (
      <Skeleton accessibilityLabel={`Loading ${subject}`}>
        <SkeletonRows rowCount={1} />
      </Skeleton>
    );
  }
  return (
    <GroupedList>
      <GroupedItem
        variant="muted"
        title={isOnline ? `Couldn’t load ${subject}` : 'This will load when you reconnect.'}
        control={
          isOnline && (
            <TextLink
              label="Retry"
              accessibilityLabel={`Reload ${subject}`}
              onPress={() => query.refetch()}
            />
          )
        }
      />
    </GroupedList>
  );
}
