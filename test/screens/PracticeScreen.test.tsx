import { screen } from '@testing-library/react-native';

import { PRESS_GUARD_MS } from '../../src/hooks/useIsPressGuarded';
import { advanceTime, pressControl, renderApp } from '../harness/renderApp';
import { pressStepButton, queryInstruction } from '../harness/rideActions';
import { buildSampleTrip } from '../harness/sampleTown';

const ADVANCE_LABEL = /^(Next|Done|I am (at the stop|on the bus|off the bus))$/;

async function startPractice() {
  const app = await renderApp({ trips: [buildSampleTrip()] });
  await pressControl('Practice Library');
  return app;
}

async function advanceToInstruction(title: string) {
  while (!queryInstruction(title)) await pressStepButton(ADVANCE_LABEL);
}

it('is marked as practice on every step', async () => {
  await startPractice();
  while (!queryInstruction('Good job!')) {
    expect(screen.getByText('Practice')).toBeOnTheScreen();
    await pressStepButton(ADVANCE_LABEL);
  }
});

it('goes back a step', async () => {
  await startPractice();
  await advanceToInstruction('Wait for bus 14');
  await pressControl('Back');
  expect(queryInstruction('Go to stop')).toBeOnTheScreen();
});

it('advances one step on a double tap', async () => {
  await startPractice();
  await advanceToInstruction('Ring the bell now');
  await pressStepButton('Next');
  await pressControl('Next');
  expect(queryInstruction('Get off now')).toBeOnTheScreen();
});

it('rehearses a missed stop without texting anyone', async () => {
  const { services } = await startPractice();
  await advanceToInstruction('Get off now');
  await pressStepButton('Practice missing the stop');
  await pressStepButton('Text Maria');
  expect(screen.getByText('This is only practice')).toBeOnTheScreen();
  expect(services.appLauncher.composedTexts).toEqual([]);
});

it('starts again from the end', async () => {
  await startPractice();
  await advanceToInstruction('Good job!');
  await pressStepButton('Practice again');
  expect(queryInstruction('Go to stop')).toBeOnTheScreen();
});

it('closes the practice on leaving, so that real calls work again', async () => {
  const { container } = await startPractice();
  await advanceToInstruction('Good job!');
  await pressStepButton('Done');
  await advanceTime(PRESS_GUARD_MS);
  expect(container.practice.store.getState().practice).toBeNull();
});
