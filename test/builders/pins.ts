/** Both differ from `TEST_PIN`. */
export const NEW_PIN = '2468';
export const WRONG_PIN = '9999';
