export { ridePlanSchema, rideStateSchema } from '../../types/rideEngine';
