import { helperInputSchema } from '../../../src/controllers/Helpers/helperInputSchema';
import { formatPhone, parsePhoneInput } from '../../../src/controllers/Helpers/phoneNumbers';
import { buildHelperDraft } from '../../builders/records';

describe('parsePhoneInput', () => {
  it.each([
    '(360) 555-0142',
    '360.555.0142',
    '+1 360 555 0142',
    '1-360-555-0142',
    '(+1) 360 555 0142',
    ' 3605550142\n',
    '\u202A+1 (360) 555-0142\u202C',
    '\u200E360\u2011555\u20110142',
    '360\u2013555\u22120142',
    '(360)\u00A0555\u202F0142',
    '＋１ ３６０－５５５－０１４２',
    'tel:+1-360-555-0142',
    'Tel: 360 555 0142',
    'tel://3605550142',
  ])('accepts %j', (text) => {
    expect(parsePhoneInput(text)).toBe('+13605550142');
  });

  it('accepts a number in another country', () => {
    expect(parsePhoneInput('+44 20 7946 0958')).toBe('+442079460958');
  });

  it.each(['', 'Maria', '555-0142', '360 555 01422', '360 555 0142 or 360 555 0143'])(
    'rejects %j',
    (text) => {
      expect(parsePhoneInput(text)).toBeNull();
    },
  );

  it.each([
    '360 555 0142 x12',
    '360-555-0142 ext. 12',
    'tel:+13605550142;ext=12',
    '3605550142,12',
    '3605550142;12',
  ])('does not drop the extension of %j', (text) => {
    expect(parsePhoneInput(text)).toBeNull();
  });
});

it.each([
  ['+13605550142', '(360) 555-0142'],
  ['+442079460958', '+44 20 7946 0958'],
])('formats %s as %s', (e164, expected) => {
  expect(formatPhone(e164)).toBe(expected);
});

it.each([
  [' ', 'Type a phone number'],
  ['555-0142', 'area code'],
  ['360 555 0142 x12', 'extension'],
])('names the problem with %j', (phone, expected) => {
  const { error } = helperInputSchema.safeParse(buildHelperDraft({ phone }));
  expect(error.issues).toMatchObject([{ path: ['phone'], message: expect.stringContaining(expected) }]);
});
