import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { InlineAlert, ScrollBody } from '../../ui';
import { AccountCard } from './AccountCard';
import { CreationFooter } from './CreationFooter';
import { useCreateRepository } from './githubQueries';
import { getRepositoryName } from './githubText';
import { RemoveRepositoryRow } from './RemoveRepositoryRow';

interface IncompleteViewProps {
  projectId: string;
  login: string;
  repository: Schemas['RepositoryDetail'];
  previewDigest: string;
}

/** A creation that was interrupted after the repository may have been made. */
export function IncompleteView(props: IncompleteViewProps) {
  const { projectId, login, repository, previewDigest } = props;
  const create = useCreateRepository(projectId);
  const name = getRepositoryName(repository.fullName);
  return (
    <>
      <ScrollBody>
        <AccountCard projectId={projectId} login={login} />
        <InlineAlert
          tone="warning"
          title="The repository isn’t finished"
          message={`GitHub stopped while creating ${repository.fullName}. Retry continues from there.`}
          style={styles.alert}
        />
        <RemoveRepositoryRow projectId={projectId} />
      </ScrollBody>
      <CreationFooter
        isRetry
        isPending={create.isPending}
        error={create.error}
        onSubmit={() => create.mutate({ name, isPrivate: repository.isPrivate, previewDigest })}
      />
    </>
  );
}

const styles = StyleSheet.create({ alert: { marginTop: 16 } });
