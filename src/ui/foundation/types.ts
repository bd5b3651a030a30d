import type { IconComponent } from './Icon';

/** A labelled action that a component renders as a button or a link. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** Replaces `label` for screen readers where the label alone is ambiguous, such as "Add". */
  accessibilityLabel?: string;
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}
