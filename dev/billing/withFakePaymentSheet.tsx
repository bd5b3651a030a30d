import type { ComponentType } from 'react';

import { FakePaymentSheet } from './FakePaymentSheet';

export function withFakePaymentSheet(App: ComponentType) {
  return function AppWithFakePaymentSheet() {
    return (
      <>
        <App />
        <FakePaymentSheet />
      </>
    );
  };
}
