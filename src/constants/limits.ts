export const TRIP_NAME_MAX_LENGTH = 40;
export const ARRIVAL_INSTRUCTION_MAX_LENGTH = 80;
export const PACKING_ITEM_MAX_LENGTH = 40;
export const PACKING_ITEM_MAX_COUNT = 8;

export const CHECKPOINT_DESCRIPTION_MAX_LENGTH = 140;
export const CHECKPOINT_RADIUS_M = { min: 30, max: 150, default: 60 };

export const HELPER_NAME_MAX_LENGTH = 30;
export const HELPER_MAX_COUNT = 5;
export const DRIVER_CARD_NOTE_MAX_LENGTH = 100;

export const PIN_LENGTH = 4;
