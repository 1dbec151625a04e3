import { ALERT_GAP_MS, TICK_INTERVAL_MS } from '../../constants/rideTiming';
import type { ActiveRide, ActiveRideRepository, RideProgress } from '../../repositories/activeRideRepository';
import type { Fix } from '../../types/geo';
import type { RideEventData } from '../../types/records';
import type { RideAction, RideAlert, RideInput } from '../../types/ride';
import type { RideView } from '../../types/rideControllers';
import type { AppServices } from '../../types/services';
import { getRideStatus } from '../RideEngine/getRideStatus';
import { getDepartureTimeMs } from '../Transit/formatTransit';
import { getUsualHeadsign } from './busWait';
import { callService } from './callService';
import type { AlertPlayer } from './createAlertPlayer';
import { createBusMonitor } from './createBusMonitor';
import { createDeviceMonitor } from './createDeviceMonitor';
import { createRideNotifier } from './createRideNotifier';
import { createRideWriter } from './createRideWriter';
import { normalizeFixTimes } from './normalizeFixTimes';
import { isBeforeBoarding, isRidingBus } from './ridePhases';
import { createRideEvent, isRideAbandoned, reduceProgress } from './rideProgress';
import { createRideView, reuseEqualFields } from './rideView';
import { type Announcement, pruneAnnouncedKeys, selectAnnouncement } from './selectAnnouncement';

type RideSessionOptions = {
  services: AppServices;
  repository: ActiveRideRepository;
  alertPlayer: AlertPlayer;
  isVoiceOn(): boolean;
  onViewChange(view: RideView): void;
  onAbandoned(): void;
};

export type RideSession = ReturnType<typeof createRideSession>;

/**
 * One ride in memory. Inputs change the state synchronously; the returned promises cover only the write
 * and the notifications, so no service can hold up the next input.
 */
export function createRideSession(initialRide: ActiveRide, options: RideSessionOptions) {
  const { services, repository, alertPlayer } = options;
  const { clock, notifier } = services;
  const { setup } = initialRide;
  let { progress } = initialRide;
  let pendingAnnouncement: Announcement | null = null;
  let lastAnnouncementMs = -Infinity;
  let isStopped = false;

  const usualHeadsign = getUsualHeadsign(services.schedule, setup.trip);
  const writer = createRideWriter(repository, clock, publishView);
  const rideNotifier = createRideNotifier(notifier);
  const deviceMonitor = createDeviceMonitor(services, setup.intervalS, () => void processTick());
  const busMonitor = createBusMonitor(services, setup.trip, {
    onDeparturesChange: () => void processTick(),
    onVehicleStatus: (tripRef, { stoppedAtStopId }) => {
      if (tripRef !== progress.vehicleTripRef) return;
      void processInputs([{ type: 'vehicleStatus', timeMs: getNowMs(), stoppedAtStopId }]);
    },
  });
  let view = createView(getNowMs());
  const tickTimer = hasEnded() ? undefined : setInterval(() => void processTick(), TICK_INTERVAL_MS);

  function getRide(): ActiveRide {
    return { setup, progress };
  }

  function hasEnded(): boolean {
    return progress.endedAtMs !== null;
  }

  /** The last fix that the engine accepted, so never a jump or an inaccurate one. */
  function getLastFix(): Fix | null {
    return progress.engineState.signal.lastFix;
  }

  /** Satellite time can run ahead of the phone's clock. */
  function getNowMs(): number {
    return Math.max(clock.getNowMs(), getLastFix()?.timeMs ?? 0);
  }

  function updateProgress(changes: Partial<RideProgress>): void {
    progress = { ...progress, ...changes };
  }

  function createView(nowMs: number): RideView {
    const status = getRideStatus(setup.plan, progress.engineState, nowMs);
    const warnings = hasEnded() ? [] : deviceMonitor.getWarnings();
    if (writer.hasWriteFailed() && !hasEnded()) warnings.push('saveFailed');
    const busWait = isBeforeBoarding(status) ? busMonitor.getBusWait(progress.reachedStopAtMs, nowMs) : null;
    return createRideView({ trip: setup.trip, status, busWait, warnings }, usualHeadsign);
  }

  function publishView(): void {
    if (isStopped) return;
    view = reuseEqualFields(view, createView(getNowMs()));
    options.onViewChange(view);
  }

  function reduceInput(input: RideInput): RideAlert[] {
    const previousDepartedMs = progress.engineState.journey.departedMs;
    const result = reduceProgress(getRide(), input, clock.getNowMs());
    progress = result.progress;
    // The bus is identified when it moves off, since "I am on the bus" can be tapped for an earlier one.
    const { departedMs, isWrongBus } = progress.engineState.journey;
    if (departedMs === null || isWrongBus) {
      updateProgress({ vehicleTripRef: null });
    } else if (departedMs !== previousDepartedMs) {
      updateProgress({ vehicleTripRef: busMonitor.findBoardedTripRef(departedMs) });
    }
    return result.alerts;
  }

  function reduceBusDue(nowMs: number): void {
    const { busWait } = createView(nowMs);
    if (!busWait) return;
    const dueMs = busWait.departure && getDepartureTimeMs(busWait.departure);
    reduceInput({ type: 'busDue', timeMs: nowMs, dueMs });
  }

  function takeAnnouncement(alerts: RideAlert[], nowMs: number): Announcement | null {
    const keys = pruneAnnouncedKeys(progress.announcedKeys, view, alerts);
    const announcement = selectAnnouncement(view, keys, nowMs - lastAnnouncementMs >= ALERT_GAP_MS);
    updateProgress({ announcedKeys: announcement ? [...keys, announcement.key] : keys });
    if (announcement) lastAnnouncementMs = nowMs;
    return announcement;
  }

  async function raisePendingAnnouncement(): Promise<void> {
    if (!pendingAnnouncement || isStopped) return;
    const { signal, text } = pendingAnnouncement;
    pendingAnnouncement = null;
    alertPlayer.playAlert(signal, text.speech, options.isVoiceOn);
    // Clearing first removes the progress notification and leaves the last alert visible.
    if (hasEnded()) await callService(() => notifier.cancelAllNotifications());
    if (!isStopped)
      await callService(() => notifier.sendNotification(signal, text.title, text.notificationBody));
  }

  /** The write comes first, so that a restart cannot repeat the alert. */
  async function saveAndAnnounce(announcement: Announcement | null): Promise<void> {
    if (announcement) pendingAnnouncement = announcement;
    await writer.saveRide(getRide());
    if (announcement && pendingAnnouncement === announcement) await raisePendingAnnouncement();
  }

  function pollServices(nowMs: number): void {
    deviceMonitor.checkDeviceIfDue();
    if (view.busWait) busMonitor.refreshDeparturesIfDue(nowMs);
    else if (progress.vehicleTripRef) busMonitor.pollVehicleIfDue(progress.vehicleTripRef, nowMs);
  }

  async function stopActivity(): Promise<void> {
    clearInterval(tickTimer);
    await deviceMonitor.stopMonitor();
  }

  async function processInputs(inputs: RideInput[]): Promise<void> {
    if (isStopped || hasEnded()) return;
    const previousFix = getLastFix();
    const wasRiding = isRidingBus(view.status);
    const eventCount = progress.events.length;
    const alerts = inputs.flatMap(reduceInput);
    const nowMs = getNowMs();
    reduceBusDue(nowMs);
    publishView();

    const announcement = takeAnnouncement(alerts, nowMs);
    const hasFix = inputs.some(({ type }) => type === 'fix');
    const hasHealthyFix = getLastFix() !== previousFix && !view.status.isSignalWeak;
    const needsWrite = hasFix || announcement !== null || progress.events.length > eventCount || hasEnded();
    const effects = [
      needsWrite && saveAndAnnounce(announcement),
      rideNotifier.updateWatchdog(view, wasRiding, hasHealthyFix),
    ];
    if (hasEnded()) {
      // iOS can suspend the app once tracking stops, so the last alert goes first.
      await Promise.all(effects);
      await alertPlayer.waitForAlert();
      if (!isStopped) await stopActivity();
    } else {
      pollServices(nowMs);
      await Promise.all([...effects, rideNotifier.updateProgress(view)]);
    }
  }

  async function processTick(): Promise<void> {
    if (isStopped) return;
    if (isRideAbandoned(getRide(), clock.getNowMs())) options.onAbandoned();
    else await processInputs([{ type: 'tick', timeMs: getNowMs() }]);
  }

  return {
    getRide,
    hasEnded,
    getLastFix,

    async processFixes(fixes: Fix[]): Promise<void> {
      const sortedFixes = normalizeFixTimes(fixes, clock.getNowMs());
      deviceMonitor.recordFix();
      // Timers pause in the background, so the next fix also times out a write that holds an alert back.
      await Promise.all([
        raisePendingAnnouncement(),
        hasEnded() ? stopActivity() : processInputs(sortedFixes.map((fix) => ({ type: 'fix', fix }))),
      ]);
    },

    performAction: (action: RideAction) => processInputs([{ type: 'action', timeMs: getNowMs(), action }]),

    async recordEvent(event: RideEventData): Promise<void> {
      updateProgress({ events: [...progress.events, createRideEvent(event, getNowMs())] });
      await writer.saveRide(getRide());
    },

    /** Shows the ride and, unless it has ended, starts or restarts tracking. */
    async resumeSession(): Promise<void> {
      publishView();
      await Promise.all([hasEnded() ? stopActivity() : deviceMonitor.resumeTracking(), processTick()]);
    },

    async stopSession(): Promise<void> {
      isStopped = true;
      alertPlayer.stopSpeech();
      await Promise.all([stopActivity(), callService(() => notifier.cancelAllNotifications())]);
    },
  };
}
