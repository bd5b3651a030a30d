import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet } from 'react-native';

import { refreshQueries } from '../../api/queryClient';
import {
  PlaceholderView,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  useContentPadding,
} from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { myWorkQueryOptions, useMyWork } from './useMyWork';
import type { WorkGroup } from './workGroups';
import { WorkList } from './WorkList';

function refreshWork(): Promise<void> {
  return refreshQueries(myWorkQueryOptions.queryKey);
}

function MyWorkSkeleton() {
  const contentPadding = useContentPadding();
  return (
    <Skeleton style={[styles.skeleton, contentPadding]}>
      <SkeletonBlock width="55%" height={20} />
      <SkeletonBlock width="40%" style={styles.subtitle} />
      <SkeletonRows rowCount={6} />
    </Skeleton>
  );
}

export function MyWorkTab({ initialGroup }: { initialGroup?: WorkGroup }) {
  const query = useMyWork();
  return (
    <QueryContent query={query} subject="your tasks" skeleton={<MyWorkSkeleton />}>
      {(work) =>
        Object.values(work.groups).some((tasks) => tasks.length > 0) ? (
          <WorkList work={work} initialGroup={initialGroup} onRefresh={refreshWork} />
        ) : (
          <ScrollBody onRefresh={refreshWork}>
            <PlaceholderView
              icon={ListChecks}
              title="Nothing on your list"
              message="Tasks assigned to you appear here."
            />
          </ScrollBody>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: 10 }, subtitle: { marginBottom: 20 } });
