import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { corners } from '../../theme';
import {
  AppText,
  BrandMark,
  createStyles,
  GroupedItem,
  GroupedList,
  Icon,
  IconSquare,
  ScrollBody,
} from '../../ui';
import { ConnectFooter } from './ConnectFooter';
import { GitHubLogo } from './GitHubLogo';
import type { GitHubViewProps } from './githubQueries';

const BENEFITS = [
  {
    icon: FolderTree,
    title: 'A ready folder structure',
    subtitle: 'Generated from your plan. You see it first.',
  },
  {
    icon: GitBranch,
    title: 'An issue for any task',
    subtitle: 'Finish one and the other follows.',
  },
  { icon: Lock, title: 'Private by default', subtitle: 'You choose the name and who can see it.' },
];

export function ConnectView(props: GitHubViewProps) {
  const styles = useStyles();
  return (
    <>
      <ScrollBody>
        <View style={styles.marks}>
          <View style={styles.mark}>
            <BrandMark size={40} />
          </View>
          <Icon icon={ArrowLeftRight} color="foregroundLow" />
          <View style={styles.mark}>
            <Icon icon={GitHubLogo} size={42} color="foregroundHigh" />
          </View>
        </View>
        <AppText role="heading" variant="headlineSmall" align="center">
          Keep the code next to the plan
        </AppText>
        <AppText color="foregroundMedium" align="center" style={styles.message}>
          Connect your GitHub account to create a repository for this project.
        </AppText>
        <GroupedList>
          {BENEFITS.map(({ icon, ...text }) => (
            <GroupedItem
              key={text.title}
              leading={<IconSquare icon={icon} size="small" />}
              {...text}
            />
          ))}
        </GroupedList>
      </ScrollBody>
      <ConnectFooter {...props} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marks: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    marginTop: 48,
    marginBottom: 24,
  },
  mark: {
    ...corners.extraLarge,
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.layer2,
  },
  message: { alignSelf: 'center', maxWidth: 290, marginTop: 8, marginBottom: 24 },
}));
