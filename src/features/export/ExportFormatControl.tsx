import Paperclip from 'lucide-react-native/icons/paperclip';

import { GroupedList, SegmentedControl, SwitchItem } from '../../ui';
import type { ExportFormat } from './exportQueries';

const PROJECT_FORMATS: { value: ExportFormat; label: string }[] = [
  { value: 'json', label: 'JSON' },
  { value: 'csv', label: 'CSV' },
];

interface ExportFormatControlProps {
  isProject: boolean;
  format: ExportFormat;
  onChange(format: ExportFormat): void;
}

export function ExportFormatControl({ isProject, format, onChange }: ExportFormatControlProps) {
  if (isProject) {
    return (
      <SegmentedControl
        accessibilityLabel="Format"
        options={PROJECT_FORMATS}
        value={format}
        onChange={onChange}
      />
    );
  }
  return (
    <GroupedList>
      <SwitchItem
        icon={Paperclip}
        title="Include files"
        subtitle="Briefs and uploads, in a zip"
        checked={format === 'zip'}
        onChange={(includesFiles) => onChange(includesFiles ? 'zip' : 'json')}
      />
    </GroupedList>
  );
}
