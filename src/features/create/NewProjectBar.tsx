import { AppBar } from '../../ui';
import { goBack } from '../shell/navigation';

export const CREATION_STEP_COUNT = 4;

export function NewProjectBar() {
  const step = { current: 1, total: CREATION_STEP_COUNT };
  return <AppBar title="New project" onClose={goBack} step={step} />;
}
