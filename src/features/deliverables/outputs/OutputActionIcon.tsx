import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Download from 'lucide-react-native/icons/download';

import { Icon, Spinner } from '../../../ui';
import type { Output } from './outputQueries';

export function OutputActionIcon({
  output,
  isDownloading,
}: {
  output: Output;
  isDownloading: boolean;
}) {
  if (isDownloading) return <Spinner accessibilityLabel="Downloading" />;
  return <Icon icon={output.url ? ArrowUpRight : Download} size={16} color="foregroundLow" />;
}
