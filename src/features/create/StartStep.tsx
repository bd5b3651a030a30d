import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SquarePen from 'lucide-react-native/icons/square-pen';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { useAccount } from '../../api/queries';
import { formatFileSize } from '../../lib/format';
import { corners, spacing } from '../../theme';
import {
  AppText,
  ContentCard,
  createStyles,
  Divider,
  Icon,
  type IconComponent,
  IconSquare,
  InlineAlert,
  PressableButton,
  RadioIndicator,
  Screen,
  ScrollBody,
  StickyFooter,
} from '../../ui';
import { MAX_DOCUMENT_BYTES, MAX_PAGE_COUNT } from './documentLimits';
import { NewProjectBar } from './NewProjectBar';
import { QuotaUsage } from './QuotaUsage';
import { findExhaustedQuota, type StartMode } from './quotas';
import { OFFLINE_CREATION_MESSAGE } from './useStartProject';

const PDF_BENEFITS = [
  { icon: ListChecks, text: 'Scope, goals, deliverables and risks' },
  { icon: TextQuote, text: 'A page reference for every item' },
  { icon: Users, text: 'Tasks matched to your team’s skills' },
];

export interface StartActions {
  onChooseFile(): void;
  onStartBlank(): void;
}

export function StartStep({ onChooseFile, onStartBlank }: StartActions) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { data: account } = useAccount();
  const [chosenMode, setChosenMode] = useState<StartMode>();
  const lacksSummaries = findExhaustedQuota(account, 'pdf') === 'summaries';
  const mode = chosenMode ?? (lacksSummaries ? 'blank' : 'pdf');

  return (
    <Screen>
      <NewProjectBar />
      <ScrollBody>
        {!isOnline && (
          <InlineAlert tone="warning" icon={WifiOff} message={OFFLINE_CREATION_MESSAGE} />
        )}
        <AppText role="heading" variant="headlineLarge" style={styles.heading}>
          How do you want to start?
        </AppText>
        <View role="radiogroup" style={styles.options}>
          <ModeCard
            icon={FileText}
            title="From PDF"
            description={
              lacksSummaries
                ? 'You’ve used all your free PDF summaries.'
                : 'We read your brief and draft the plan.'
            }
            checked={mode === 'pdf'}
            onPress={() => setChosenMode('pdf')}
          >
            <Divider style={styles.divider} />
            {PDF_BENEFITS.map(({ icon, text }) => (
              <View key={text} style={styles.benefit}>
                <Icon icon={icon} size={16} />
                <AppText variant="labelLarge" color="foregroundMedium" style={styles.grow}>
                  {text}
                </AppText>
              </View>
            ))}
            <View style={styles.limits}>
              <AppText variant="labelMedium" color="foregroundLow">
                {`PDF only · up to ${formatFileSize(MAX_DOCUMENT_BYTES)} and ${MAX_PAGE_COUNT} pages`}
              </AppText>
            </View>
          </ModeCard>
          <ModeCard
            icon={SquarePen}
            title="Blank"
            description="Write the summary yourself."
            checked={mode === 'blank'}
            onPress={() => setChosenMode('blank')}
          />
        </View>
        {account?.plan === 'free' && <QuotaUsage account={account} />}
      </ScrollBody>
      <StickyFooter hasDivider={false}>
        {mode === 'pdf' ? (
          <PressableButton label="Choose PDF" icon={Upload} onPress={onChooseFile} />
        ) : (
          <PressableButton label="Continue" onPress={onStartBlank} />
        )}
      </StickyFooter>
    </Screen>
  );
}

interface ModeCardProps {
  icon: IconComponent;
  title: string;
  description: string;
  checked: boolean;
  onPress(): void;
  children?: ReactNode;
}

function ModeCard({ icon, title, description, checked, onPress, children }: ModeCardProps) {
  const styles = useStyles();
  return (
    <ContentCard role="radio" checked={checked} onPress={onPress} style={styles.card}>
      <View style={styles.cardHeader}>
        <IconSquare icon={icon} size="medium" />
        <View style={styles.grow}>
          <AppText variant="bodyLarge" weight="600">
            {title}
          </AppText>
          <AppText variant="labelLarge" color="foregroundMedium">
            {description}
          </AppText>
        </View>
        <RadioIndicator checked={checked} />
      </View>
      {children}
    </ContentCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { paddingHorizontal: 4, paddingTop: 10, paddingBottom: 18 },
  options: { gap: spacing.cardGap },
  card: { gap: 10 },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  grow: { flex: 1 },
  divider: { marginVertical: 4 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  limits: {
    ...corners.extraSmall,
    marginTop: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    backgroundColor: colors.layer2,
  },
}));
