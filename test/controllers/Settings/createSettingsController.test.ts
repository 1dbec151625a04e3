import { START_MS } from '../../builders/startTime';
import { startDataControllers } from '../../harness/dataControllers';

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

it('persists two concurrent changes', async () => {
  const { services, settings } = await startDataControllers();
  await Promise.all([settings.updateSettings({ voice: false }), settings.updateSettings({ warnStops: 3 })]);
  const restarted = await startDataControllers(services);
  expect(restarted.settings.store.getState()).toMatchObject({ voice: false, warnStops: 3 });
});

it('keeps its state when the write fails', async () => {
  const { services, settings } = await startDataControllers();
  services.storage.shouldFailWrites = true;
  await expect(settings.updateSettings({ voice: false })).rejects.toThrow('write failed');
  expect(settings.store.getState().voice).toBe(true);
});

it('trims the driver note', async () => {
  const { settings } = await startDataControllers();
  await settings.updateSettings({ driverCardNote: ' Please speak slowly. ' });
  expect(settings.store.getState().driverCardNote).toBe('Please speak slowly.');
});

it('rejects a driver note over the limit', async () => {
  const { settings } = await startDataControllers();
  await expect(settings.updateSettings({ driverCardNote: 'n'.repeat(101) })).rejects.toThrow(
    '100 characters',
  );
});

describe('consent', () => {
  it('records when it was first given', async () => {
    const { settings } = await startDataControllers();
    await settings.setConsent(true);
    jest.advanceTimersByTime(1000);
    await settings.setConsent(true);
    expect(settings.store.getState().consentAt).toBe('2026-10-05T17:00:00.000Z');
  });

  it('creates a study code that starts with letters', async () => {
    const { settings } = await startDataControllers();
    await settings.setConsent(true);
    expect(settings.store.getState().studyCode).toMatch(/^NB-\w{4}-\w{4}$/);
  });

  it('creates no study code when declined', async () => {
    const { settings } = await startDataControllers();
    await settings.setConsent(false);
    expect(settings.store.getState()).toMatchObject({ consentAt: null, studyCode: null });
  });

  it('keeps the study code when withdrawn and given again', async () => {
    const { settings } = await startDataControllers();
    await settings.setConsent(true);
    const { studyCode } = settings.store.getState();
    await settings.setConsent(false);
    await settings.setConsent(true);
    expect(settings.store.getState().studyCode).toBe(studyCode);
  });
});
