import { File, Paths } from 'expo-file-system';
import { getMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { renderRouter, screen, userEvent, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Image, Linking } from 'react-native';
import initSqlJs from 'sql.js';
import { read, utils } from 'xlsx';

import { failureWording } from '@/i18n/failures';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { openServices } from '@/services/appServices';
import { createPhoneServices } from '@/services/device/phoneServices';
import { secureExtractor } from '@/services/device/secureExtractor';

import { FIXTURE_READING } from '../../../dev/standInExtractor';

// The first render compiles every screen.
jest.setTimeout(300_000);

// Loaded ahead, because the router's fake timers would not wait for it.
beforeAll(() => initSqlJs());

beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
  globalThis.fetch = jest.fn(async () => ({
    ok: true,
    text: async () => JSON.stringify(FIXTURE_READING),
  }));
  jest.spyOn(Image, 'getSize').mockImplementation((_, measured) => measured(3000, 4000));
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

function launch(relayAddress = 'https://relay.test') {
  const phone = createPhoneServices(secureExtractor(relayAddress, 'token'));
  const open = () => openServices(phone, failureWording);
  renderRouter('./app', { wrapper: (props) => <ServicesProvider open={open} {...props} /> });
}

async function press(...names) {
  for (const name of names) {
    const buttons = await screen.findAllByRole(/^(button|menuitem)$/, { name, disabled: false });
    await userEvent.press(buttons.at(-1));
  }
}

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof File ? entry.uri : filesIn(entry)));

test('a label is photographed, read, saved, exported and deleted', async () => {
  launch();
  await press('New scan', 'Camera', 'Take photo', 'Extract');
  expect(await screen.findByDisplayValue('SLCD1234')).toBeVisible();
  const [address, request] = fetch.mock.lastCall;
  expect(address).toBe('https://relay.test/extract');
  expect(JSON.parse(request.body).images.map(atob)).toEqual(['{"width":1536,"height":2048}']);

  await userEvent.paste(screen.getByDisplayValue('Sodium chloride'), 'Natriumchlorid-Lösung');
  await press('Save');
  expect(await screen.findByText('Confirmed')).toBeVisible();
  expect(filesIn(Paths.document)).toHaveLength(2);

  await press('Export', 'Generate');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [sharedUri] = shareAsync.mock.lastCall;
  expect(sharedUri).toMatch(/^file:.*\/reagents_\d{8}_\d{4}\.xlsx$/);
  const { Sheets } = read(await new File(sharedUri).base64());
  expect(utils.sheet_to_json(Sheets.Scans)).toMatchObject([
    { 'Reagent name': 'Natriumchlorid-Lösung', 'Lot number': 'SLCD1234' },
  ]);

  await press('Close', /Natriumchlorid/, 'More actions', 'Delete');
  await screen.findByRole('button', { name: 'Cancel' });
  await press('Delete');
  expect(await screen.findByText('No scans yet')).toBeVisible();
  expect([...filesIn(Paths.document), ...filesIn(Paths.cache)]).toEqual([]);
});

test.each(['', 'http://relay.test'])(
  'a build whose relay address is "%s" keeps the photo and cannot send it',
  async (relayAddress) => {
    launch(relayAddress);
    await press('New scan', 'Library');
    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Extract', disabled: false })).toBeNull();
    expect(fetch).not.toHaveBeenCalled();
  },
);

test('a refused photo library leads to the system’s settings', async () => {
  getMediaLibraryPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  launch();
  await press('New scan', 'Library', 'Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
