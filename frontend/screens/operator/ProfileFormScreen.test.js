import { screen } from '@testing-library/react-native';

import {
  buildOperator,
  fillFields,
  findHeading,
  getButton,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  typeText,
} from '../../tests/support';

const REQUIRED_INPUT = {
  'Legal name': 'Kabelo Molefe',
  'ID or passport number': 'A12345678',
  Phone: '71 123 456',
  'Business name': 'Molefe Tours',
  'Registration number': '2019/654321/07',
};

describe('setup', () => {
  async function renderProfileSetup() {
    const app = await renderApp({ records: { user: buildOperator({ profile: null }) } });
    await findHeading('Tell us who you are');
    return app;
  }

  test('saves without a tax number and leads to Home', async () => {
    await renderProfileSetup();

    await fillFields(REQUIRED_INPUT);
    await pressButton('Save and continue');

    expect(await findHeading('No permits yet')).toBeOnTheScreen();
  });

  test('an empty form names each required field and sends nothing', async () => {
    const { api } = await renderProfileSetup();

    await pressButton('Save and continue');

    expect(await screen.findAllByRole('alert')).toHaveLength(Object.keys(REQUIRED_INPUT).length);
    expect(api.getRequests('PUT /profile')).toEqual([]);
  });

  test('sends the phone number with the chosen country code', async () => {
    const { api } = await renderProfileSetup();
    await fillFields(REQUIRED_INPUT);

    await pressButton('Country code: +27');
    await selectOption('Botswana (+267)');
    await pressButton('Save and continue');

    await findHeading('Permits');
    expect(api.records.user.profile.phone).toBe('+267 71 123 456');
  });

  test('a refused field shows the server’s message and keeps its text', async () => {
    const { api } = await renderProfileSetup();
    api.refuseRequests('PUT /profile', { fieldErrors: { idNumber: ['Check this ID number.'] } });

    await fillFields(REQUIRED_INPUT);
    await pressButton('Save and continue');

    expect(await screen.findByRole('alert')).toHaveTextContent('Check this ID number.');
    expect(screen.getByLabelText('ID or passport number')).toHaveDisplayValue('A12345678');
  });

  test('saving is disabled offline', async () => {
    const app = await renderProfileSetup();

    await app.setAirplaneMode(true);

    expect(getButton('Save and continue')).toBeDisabled();
  });

  test('"Use another account" returns to Sign-in', async () => {
    await renderProfileSetup();

    await pressButton('Use another account');
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  async function renderEditedProfile() {
    await renderApp();
    await openTab('Account');
    await pressButton('Edit profile');
    await typeText('Business name', 'Dlamini Logistics');
  }

  test('Account shows the saved change', async () => {
    await renderEditedProfile();

    await pressButton('Save profile');

    expect(await screen.findByText('Dlamini Logistics')).toBeOnTheScreen();
  });

  test('leaving asks before discarding a change', async () => {
    await renderEditedProfile();

    await pressButton('Back');

    expect(await findHeading('Leave without saving?')).toBeOnTheScreen();
  });
});
