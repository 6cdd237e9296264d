import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking, Platform } from 'react-native';
import { button, enterPin, launch, see, setAppState, stored, tap, type } from '@/testing/app';
import { device, imagePicker } from '@/testing/device';

jest.mock('expo-file-system', () => ({
  File: class {
    exists = true;
    delete() {}
  },
}));

beforeEach(async () => {
  const handle = `u${randomUUID().slice(0, 8)}`;
  launch();
  await tap('Create account');
  await type('Email', `${handle}@example.com`);
  await type('Handle', ` @${handle}`);
  await type('Password', 'a long enough password');
  await tap('Create account');
  await tap('I’ve saved it');
  await enterPin('246810');
  await enterPin('246810');
  await tap('Start');
});

async function answerUpToTheCamera() {
  await type('Legal name', 'Żaneta Okafor');
  await tap('Continue');
  await type('Date of birth', '31/02/2000');
  await tap('Continue');
  await see(/Enter a past date/);
  await type('Date of birth', '01032000');
  await tap('Continue');
  await type('Search countries', 'uk');
  fireEvent.press(await screen.findByRole('radio', { name: 'United Kingdom' }));
  await type('Address', '1 Mill Lane, Leeds');
  await tap('Continue');
}

it('offers Settings when the camera is denied, and goes no further without it', async () => {
  await answerUpToTheCamera();
  device.cameraAllowed = false;
  await tap('Take photo');
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();

  device.cameraAllowed = true;
  await tap('Take photo');
  await button('Continue');
});

it('stays unlocked while the camera is in front, and lists the answers', async () => {
  await answerUpToTheCamera();
  imagePicker.launchCameraAsync.mockImplementationOnce(async () => {
    setAppState('background');
    setAppState('active');
    return { assets: [{ uri: 'file:///shot.heic', width: 4032 }] };
  });
  for (const cameraType of ['back', 'front']) {
    await tap('Take photo');
    await tap('Continue');
    expect(imagePicker.launchCameraAsync).toHaveBeenLastCalledWith({ cameraType });
  }
  for (const answer of ['Żaneta Okafor', '1 Mar 2000', 'United Kingdom']) await see(answer);
});

it('asks before typed answers are lost', async () => {
  await type('Legal name', 'Ada');
  await tap('Back');
  await see('Leave for now?');
  await tap('Cancel');
  expect(await screen.findByLabelText('Legal name')).toHaveDisplayValue('Ada');
});

if (Platform.OS === 'android') {
  it('carries on with the answers and both photos when the app is killed behind the camera', async () => {
    await answerUpToTheCamera();
    await tap('Take photo');
    await tap('Continue');
    imagePicker.launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
    await tap('Take photo');
    await waitFor(() => expect(imagePicker.launchCameraAsync).toHaveBeenCalled());

    const assets = [{ uri: 'file:///pending.jpg', width: 4032 }];
    imagePicker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets });
    launch();
    await enterPin('246810');
    await see('Now take a selfie');
    await tap('Continue');
    for (const answer of ['Żaneta Okafor', '1 Mar 2000', '1 Mill Lane, Leeds']) await see(answer);
    expect(await stored()).not.toContain('Mill Lane');
  });
}
