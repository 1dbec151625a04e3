import { createTextSchema } from '../../../src/controllers/Data/createTextSchema';

it('collapses the whitespace of pasted text before it checks the length', () => {
  expect(createTextSchema(12).parse(' Main \u00a0\n Library ')).toBe('Main Library');
});
