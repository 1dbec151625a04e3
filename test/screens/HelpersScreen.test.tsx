import { fireEvent, screen } from '@testing-library/react-native';

import { buildHelperDraft } from '../builders/records';
import { advanceTime, pressControl, renderApp, typeText } from '../harness/renderApp';

async function openCaregiverRow(label: RegExp, names = ['Maria']) {
  const app = await renderApp({
    helpers: names.map((name) => buildHelperDraft({ name })),
    isCaregiverMode: true,
  });
  await pressControl('Caregiver', 'tab');
  await pressControl(label);
  return app;
}

async function openHelpers(names?: string[]) {
  const app = await openCaregiverRow(/^Helpers/, names);
  return { ...app, getHelpers: () => app.container.helpers.store.getState().helpers };
}

async function fillNewHelper(phone = '360.555.0199') {
  await pressControl('Add helper');
  await typeText('Name', 'Sam');
  await typeText('Phone number', phone);
}

describe('adding a helper', () => {
  it('shows the saved helper in the list', async () => {
    await openHelpers();
    await fillNewHelper();
    await pressControl('Save helper');
    expect(screen.getByText('(360) 555-0199')).toBeOnTheScreen();
  });

  it('stores the number as E.164', async () => {
    const { getHelpers } = await openHelpers([]);
    await fillNewHelper();
    await pressControl('Save helper');
    expect(getHelpers()).toMatchObject([{ phone: '+13605550199' }]);
  });

  it('saves once on a double tap', async () => {
    const { getHelpers } = await openHelpers([]);
    await fillNewHelper();
    const saveButton = screen.getByRole('button', { name: 'Save helper' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(getHelpers()).toHaveLength(1);
  });

  it('explains an invalid number', async () => {
    await openHelpers();
    await fillNewHelper('555-0199');
    await pressControl('Save helper');
    expect(screen.getByText(/It needs the area code/)).toBeOnTheScreen();
  });

  it('keeps the form after a failed save', async () => {
    const { services } = await openHelpers();
    await fillNewHelper();
    services.storage.shouldFailWrites = true;
    await pressControl('Save helper');
    await pressControl('OK');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  it('moves the primary role to the new helper', async () => {
    const { getHelpers } = await openHelpers();
    await fillNewHelper();
    await pressControl('Main helper', 'switch');
    await pressControl('Save helper');
    expect(getHelpers().filter(({ isPrimary }) => isPrimary)).toMatchObject([{ name: 'Sam' }]);
  });

  it('explains the limit in place of the button at five helpers', async () => {
    await openHelpers(['Ann', 'Ben', 'Cy', 'Di', 'Ed']);
    expect(screen.queryByRole('button', { name: 'Add helper' })).toBeNull();
    expect(screen.getByText(/up to 5 helpers/)).toBeOnTheScreen();
  });
});

describe('leaving the editor', () => {
  it('asks before discarding changes', async () => {
    await openHelpers();
    await fillNewHelper();
    await pressControl('Back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('does not ask when nothing changed', async () => {
    await openHelpers();
    await pressControl(/^Edit Maria/);
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Add helper' })).toBeOnTheScreen();
  });

  it.each([
    [['Back', 'Leave'], 0],
    [['Save helper'], 1],
  ])('after %j, keeps %i photo files', async (buttonLabels, expectedCount) => {
    const { services } = await openHelpers();
    await fillNewHelper();
    for (const label of ['Photo: library', ...buttonLabels]) await pressControl(label);
    expect(services.photoStore.files.size).toBe(expectedCount);
  });
});

describe('deleting a helper', () => {
  it('promotes the next helper', async () => {
    await openHelpers(['Maria', 'Sam']);
    for (const label of [/^Edit Maria/, 'Delete helper', 'Delete']) await pressControl(label);
    expect(screen.queryByText('Maria')).toBeNull();
    expect(screen.getByText('Main helper')).toBeOnTheScreen();
  });

  it('says why the last helper stays', async () => {
    await openHelpers();
    await pressControl(/^Edit Maria/);
    await pressControl('Delete helper');
    expect(screen.getByText('Maria is the only helper')).toBeOnTheScreen();
  });
});

describe('driver card note', () => {
  async function typeNote(note: string) {
    const { container } = await openCaregiverRow(/^Driver card/);
    await typeText('A line for the driver', note);
    return container;
  }

  it('appears in the preview', async () => {
    await typeNote('I do not speak.');
    expect(screen.getByText('I do not speak.')).toBeOnTheScreen();
  });

  it('is saved without surrounding spaces', async () => {
    const { settings } = await typeNote(' I do not speak. ');
    await pressControl('Save');
    expect(settings.store.getState().driverCardNote).toBe('I do not speak.');
  });

  it('is refused past its limit', async () => {
    await typeNote('a'.repeat(101));
    await pressControl('Save');
    expect(screen.getByText('Use 100 characters or fewer.')).toBeOnTheScreen();
  });
});
