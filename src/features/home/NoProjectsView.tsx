import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { corners } from '../../theme';
import { AppText, createStyles, Divider, PlaceholderView, PlanIllustration } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { MAX_PAGE_COUNT } from '../create/documentLimits';
import { JoinSheet } from '../invites/JoinSheet';

const STEPS = [
  { title: 'Upload your brief', detail: `Any text PDF, up to ${MAX_PAGE_COUNT} pages.` },
  { title: 'Check the summary', detail: 'Every item points to the page it came from.' },
  { title: 'Accept the plan', detail: 'Tasks arrive with owners, dates and an order.' },
];

export function NoProjectsView({ onCreate }: { onCreate: () => void }) {
  const styles = useStyles();
  const [isJoining, setIsJoining] = useState(false);
  return (
    <>
      <PlaceholderView
        illustration={<PlanIllustration />}
        title="No projects yet"
        message="Upload a brief and get a scheduled, assigned plan. Or start blank."
        action={{ label: 'Create project', icon: Plus, onPress: onCreate }}
        secondaryAction={{
          label: 'Join with a code',
          onPress: requireOnline(() => setIsJoining(true)),
        }}
      />
      {isJoining && <JoinSheet onClose={() => setIsJoining(false)} />}
      <View style={styles.steps}>
        {STEPS.map(({ title, detail }, index) => (
          <Fragment key={title}>
            {index > 0 && <Divider />}
            <View accessible style={styles.step}>
              <View style={styles.number}>
                <AppText variant="labelLarge" weight="600" color="foregroundMedium">
                  {index + 1}
                </AppText>
              </View>
              <View style={styles.text}>
                <AppText weight="600">{title}</AppText>
                <AppText variant="labelMedium" color="foregroundLow">
                  {detail}
                </AppText>
              </View>
            </View>
          </Fragment>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  steps: { paddingHorizontal: 8 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 12 },
  number: {
    ...corners.extraSmall,
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.layer2,
  },
  text: { flex: 1, gap: 1 },
}));
