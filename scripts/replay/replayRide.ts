import { z } from 'zod';

import { createRidePlan } from '../../src/controllers/RideEngine/createRidePlan';
import { createRideState } from '../../src/controllers/RideEngine/createRideState';
import { reduceRide } from '../../src/controllers/RideEngine/reduceRide';
import type { RideAlert, RideInput } from '../../src/types/ride';

const latSchema = z.number().min(-90).max(90);
const lonSchema = z.number().min(-180).max(180);

const rideSchema = z.object({
  shape: z.array(z.tuple([latSchema, lonSchema]).transform(([lat, lon]) => ({ lat, lon }))),
  stops: z.array(
    z
      .object({ id: z.string(), name: z.string(), lat: latSchema, lon: lonSchema })
      .transform((stop) => ({ ...stop, code: stop.id })),
  ),
  boardIndex: z.int(),
  alightIndex: z.int(),
  warnStops: z.literal([1, 2, 3]),
  intervalS: z.number().positive(),
  initialState: z.enum(['waiting', 'onBoard']),
  fixes: z.array(
    z.object({
      timeMs: z.number(),
      lat: z.number(),
      lon: z.number(),
      accuracyM: z.number(),
      speedMps: z.number().nullable(),
    }),
  ),
});

/** Runs the ride on one line of JSON through the engine. Throws if the line is not a valid ride. */
export function replayRide(line: string): RideAlert[] {
  const { data: ride, error } = rideSchema.safeParse(JSON.parse(line));
  if (error) throw new Error(z.prettifyError(error));
  const { warnStops, intervalS, initialState, fixes, ...pattern } = ride;
  const plan = createRidePlan({ patterns: [pattern], checkpoints: [], warnStops, intervalS });
  const startMs = fixes[0]?.timeMs ?? 0;
  const inputs: RideInput[] = [
    {
      type: 'action',
      timeMs: startMs,
      action: initialState === 'onBoard' ? 'confirmOnBus' : 'confirmAtStop',
    },
    ...fixes.map((fix) => ({ type: 'fix' as const, fix })),
  ];
  let state = createRideState(plan, startMs);
  return inputs.flatMap((input) => {
    const result = reduceRide(plan, state, input);
    state = result.state;
    return result.alerts;
  });
}
