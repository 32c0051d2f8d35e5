/** @jest-environment ./src/testing/serverEnvironment.ts */
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { Modal, Platform } from 'react-native';
import { showToast } from '@/components/toast';
import { askAppleForIdentity, offersAppleSignIn } from '@/services/appleIdentity';
import { mediaShelfOf } from '@/services/media/mediaShelf';
import { askToConfirm } from '@/stores/confirmation';
import { openAsMember, signIn, signOut, tap, type } from '@/testing/app';
import { appleSheet } from '@/testing/native/apple';
import { keychain } from '@/testing/native/keychain';
import { setAirplaneMode } from '@/testing/native/netInfo';
import { notifications } from '@/testing/native/notifications';
import { photoLibrary } from '@/testing/native/photos';
import { createMember } from '../../tools/testing/apiMember';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const isIos = Platform.OS === 'ios';
const scheduled = () => [...notifications.scheduled.values()];

async function setReminder(time: string): Promise<void> {
  await tap(/^Daily reminder/);
  await type('Reminder time', time);
  await tap('Save');
}

test('one daily reminder follows the setting, and none is set without permission', async () => {
  await openAsMember('/settings', { profile: { reminderTime: '06:00' } });
  await setReminder('7 pm');
  const trigger = { type: 'daily', hour: 19, minute: 0 };
  await waitFor(() => expect(scheduled()).toMatchObject([{ trigger, content: { sound: true } }]));

  notifications.isAllowed = false;
  await setReminder('8:15');
  await screen.findByText(/^Notifications are off/);
  expect(scheduled()).toEqual([]);
});

test('a toast and a question both show over an open sheet', async () => {
  await openAsMember('/settings');
  await tap(/^Daily reminder/);
  act(() => showToast('Not saved'));
  await within(screen.UNSAFE_getByType(Modal)).findByText('Not saved');

  let answer;
  act(() => void (answer = askToConfirm({ title: 'Sure?', confirmLabel: 'Yes' })));
  // iOS presents one modal at a time.
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(isIos ? 1 : 2);
  await tap('Yes');
  expect(await answer).toBe(true);
});

test('the data export reaches the share sheet as a zip, which signing out removes', async () => {
  const member = await openAsMember('/settings');
  await tap(/^Export my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri]] = jest.mocked(shareAsync).mock.calls;
  const files = unzipSync(await new File(uri).bytes());
  expect(strFromU8(files['data.json'], true)).toContain(member.signIn.user.email);
  await tap(/^Sign out/);
  await waitFor(() => expect(new File(uri).exists).toBe(false));
});

test('signing out removes what an export that never finished has written', async () => {
  await openAsMember('/settings');
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce((_url, to) => {
    (to as File).write('The first photo');
    return new Promise(() => undefined);
  });
  await tap(/^Export my data/);
  await waitFor(() => expect(download).toHaveBeenCalled());
  const [[, partial]] = download.mock.calls;
  download.mockRestore();
  expect(partial.exists).toBe(true);
  await tap(/^Sign out/);
  await waitFor(() => expect(partial.exists).toBe(false));
});

test('a large photo is shrunk and uploaded; on iOS, denied access is explained', async () => {
  const create = { width: 3000, height: 4000, channels: 3, background: 'teal' } as const;
  photoLibrary.chosen = await sharp({ create }).jpeg().toBuffer();
  photoLibrary.isAllowed = false;
  const member = await openAsMember('/entries/new');
  if (isIos) {
    await tap('Add a photo');
    await screen.findByText('Photo access is off');
    await tap('Not now');
    photoLibrary.isAllowed = true;
  }
  await tap('Add a photo');
  await screen.findByText('Remove photo');
  await tap('Save');

  const photoKey = async () => (await member.records('progressEntry'))[0]?.photoKey;
  await waitFor(async () => expect(await photoKey()).toBeTruthy());
  const { source } = await mediaShelfOf(member.signIn.user.id).open(await photoKey());
  const stored = await (await fetch(source.uri, source)).arrayBuffer();
  expect(await sharp(Buffer.from(stored)).metadata()).toMatchObject({ width: 1200, height: 1600 });
});

test('a download is held whole or not at all, and signing out leaves nothing behind', async () => {
  const member = await createMember(server);
  await signIn(member);
  const shelf = mediaShelfOf(member.signIn.user.id);
  const { signal } = new AbortController();
  const demo = 'demos/march-in-place.mp4';

  await expect(shelf.save('demos/unknown.mp4', signal)).rejects.toMatchObject({ status: 404 });
  setAirplaneMode(true);
  await expect(shelf.save(demo, signal)).rejects.toMatchObject({ code: 'offline' });
  expect(await shelf.sizeOf(demo)).toBeNull();
  setAirplaneMode(false);
  expect(await shelf.save(demo, signal)).toBe(readFileSync(`content/media/${demo}`).length);
  expect(new Directory(Paths.cache, 'unfinished-downloads').list()).toEqual([]);

  const clearPictures = jest.spyOn(Image, 'clearDiskCache');
  expect([...keychain.values()]).toEqual([member.signIn.token]);
  await signOut();
  expect(await shelf.sizeOf(demo)).toBeNull();
  expect(keychain.size).toBe(0);
  expect(clearPictures).toHaveBeenCalled();
});

test('Apple gets the nonce’s hash and the server the nonce; a closed sheet is no error', async () => {
  expect(await offersAppleSignIn()).toBe(false);
  const credential = { identityToken: 'token', authorizationCode: 'code', user: 'apple-user' };
  appleSheet.mockResolvedValueOnce({ ...credential, fullName: { givenName: 'Sam' } });
  const proof = await askAppleForIdentity();
  expect(proof).toMatchObject({ identityToken: 'token', givenName: 'Sam' });
  const nonce = createHash('sha256').update(proof.nonce).digest('hex');
  expect(appleSheet).toHaveBeenCalledWith(expect.objectContaining({ nonce }));

  appleSheet.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  expect(await askAppleForIdentity()).toBeNull();
});
