import { act } from '@testing-library/react-native';

import {
  advanceTime,
  buildForecast,
  buildProjectChange,
  device,
  PROJECT_ID,
  renderScreen,
  server,
} from '../../../tests/render';
import type { Schemas } from '../../api/types';
import { useCriticalTaskIds } from './useForecast';

const recordRender = jest.fn();

function CriticalPathReader() {
  recordRender(useCriticalTaskIds(PROJECT_ID));
  return null;
}

async function changeForecast(forecast: Partial<Schemas['ProjectForecast']>) {
  server.arrange('get', '/projects/{project_id}/forecast', buildForecast(forecast));
  act(() => device.emitProjectChange(buildProjectChange()));
  await advanceTime();
}

beforeEach(async () => {
  const forecast = buildForecast({ criticalTaskIds: ['api'] });
  server.arrange('get', '/projects/{project_id}/forecast', forecast);
  await renderScreen(<CriticalPathReader />);
  recordRender.mockClear();
});

test('a forecast with the same critical path causes no render', async () => {
  await changeForecast({ progress: 50, criticalTaskIds: ['api'] });

  expect(recordRender).not.toHaveBeenCalled();
});

test('a change to the project updates the critical path', async () => {
  await changeForecast({ criticalTaskIds: ['unlock'] });

  expect(recordRender).toHaveBeenLastCalledWith(new Set(['unlock']));
});
