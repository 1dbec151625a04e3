import { createStore } from 'zustand/vanilla';

import { FIX_INTERVAL_S } from '../../constants/rideTiming';
import { type ActiveRide, createActiveRideRepository } from '../../repositories/activeRideRepository';
import type { DataControllers } from '../../types/dataControllers';
import type { SavedTrip } from '../../types/records';
import type { RideController, RideView } from '../../types/rideControllers';
import type { AppServices } from '../../types/services';
import { createSerialQueue, runIgnoringErrors } from '../../utils/async';
import { callService, queryService } from './callService';
import type { AlertPlayer } from './createAlertPlayer';
import { releaseDevice } from './createDeviceMonitor';
import { createRideSession, type RideSession } from './createRideSession';
import { createTripPlan } from './createTripPlan';
import { createRideLog, createRideProgress, isRideAbandoned, markRideClosed } from './rideProgress';

/** Starts, restores and closes rides, one operation at a time. A `RideSession` runs the ride itself. */
export function createRideController(
  services: AppServices,
  { data, settings, pin, rideLogs }: DataControllers,
  alertPlayer: AlertPlayer,
): RideController {
  const { clock } = services;
  const store = createStore<{ view: RideView | null }>(() => ({ view: null }));
  const repository = createActiveRideRepository(services.storage);
  const enqueueOperation = createSerialQueue();
  let session: RideSession | null = null;
  /** False until a read succeeds, because a failed read does not mean that there is no ride. */
  let isStorageRead = false;
  let unloggedRide: ActiveRide | null = null;

  function setView(view: RideView | null): void {
    if (view !== store.getState().view) store.setState({ view });
  }

  function openSession(ride: ActiveRide): void {
    session = createRideSession(ride, {
      services,
      repository,
      alertPlayer,
      isVoiceOn: () =>
        (data.store.getState().status === 'ready' ? settings.store.getState() : ride.setup).voice,
      onViewChange: setView,
      onAbandoned: () => void enqueueOperation(updateSession),
    });
  }

  async function stopSession(): Promise<void> {
    const stopping = session?.stopSession();
    session = null;
    setView(null);
    await stopping;
  }

  /** If the log cannot be saved, the closed ride is kept, and the next launch or ride retries. */
  async function logRide(ride: ActiveRide): Promise<void> {
    const closedRide = markRideClosed(ride, clock.getNowMs());
    const isStored = await callService(() => repository.saveRide(closedRide));
    const isLogged = await callService(() =>
      rideLogs.saveRideLog(createRideLog(closedRide, services.appVersion)),
    );
    unloggedRide = isLogged ? null : closedRide;
    if (isLogged || !isStored) await callService(repository.removeRide);
  }

  async function closeSession(): Promise<void> {
    if (session) await Promise.all([logRide(session.getRide()), stopSession()]);
  }

  async function loadSession(): Promise<void> {
    const result = await queryService(async () => ({ ride: await repository.loadRide() }));
    isStorageRead = result !== null;
    const ride = result?.ride;
    if (!ride) return;
    // A headless start has no view to load the settings. Guidance does not wait for them.
    if (data.store.getState().status !== 'ready') void data.loadData();
    if (ride.progress.isClosed) await logRide(ride);
    else openSession(ride);
  }

  /** Restores the stored ride once, and closes the ride if it has been abandoned. */
  async function updateSession(): Promise<void> {
    if (!isStorageRead) await loadSession();
    if (session && isRideAbandoned(session.getRide(), clock.getNowMs())) await closeSession();
  }

  /** `operation` starts in queue order, but the queue does not wait for its writes and notifications. */
  async function runOnSession(
    operation: (current: RideSession | null) => Promise<void> | void,
  ): Promise<void> {
    const { effects } = await enqueueOperation(async () => {
      await updateSession();
      return { effects: operation(session) };
    });
    await effects;
  }

  async function stopStrayTracking(): Promise<void> {
    if (isStorageRead) await releaseDevice(services);
  }

  function createRide(trip: SavedTrip): ActiveRide {
    const { warnStops, voice, batterySaver, consentAt } = settings.store.getState();
    const intervalS = batterySaver ? FIX_INTERVAL_S.batterySaver : FIX_INTERVAL_S.standard;
    const plan = createTripPlan(services.schedule, trip, warnStops, intervalS);
    const startedAtMs = clock.getNowMs();
    const id = services.crypto.createUuid();
    return {
      setup: { id, trip, plan, startedAtMs, intervalS, warnStops, voice, hasConsent: consentAt !== null },
      progress: createRideProgress(plan, startedAtMs),
    };
  }

  const resumeRide = () => runOnSession((current) => current?.resumeSession() ?? stopStrayTracking());

  async function startRide(trip: SavedTrip): Promise<void> {
    await enqueueOperation(async () => {
      await updateSession();
      if (session && !session.hasEnded()) return;
      const ride = createRide(trip);
      if (unloggedRide) await logRide(unloggedRide);
      await closeSession();
      pin.lockCaregiverMode();
      isStorageRead = true;
      openSession(ride);
    });
    await resumeRide();
  }

  return {
    store,
    startRide,
    resumeRide,
    processFixes: (fixes) =>
      runIgnoringErrors(() => runOnSession((current) => current?.processFixes(fixes) ?? stopStrayTracking())),
    performAction: (action) => runOnSession((current) => current?.performAction(action)),
    recordEvent: (event) => runOnSession((current) => current?.recordEvent(event)),
    waitForAlert: alertPlayer.waitForAlert,
    getLastFix: () => session?.getLastFix() ?? null,

    closeRide: () =>
      enqueueOperation(async () => {
        await updateSession();
        await closeSession();
      }),

    discardRide: () =>
      enqueueOperation(async () => {
        isStorageRead = true;
        unloggedRide = null;
        await Promise.all([stopSession(), releaseDevice(services), callService(repository.removeRide)]);
      }),

    async repeatInstruction() {
      const { view } = store.getState();
      if (view) await alertPlayer.speakText(view.instruction.speech);
    },
  };
}
