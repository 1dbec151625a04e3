import { DRIVER_CARD_NOTE_MAX_LENGTH } from '../../constants/limits';
import { createTextSchema } from '../Data/createTextSchema';

export const driverCardNoteSchema = createTextSchema(DRIVER_CARD_NOTE_MAX_LENGTH);
