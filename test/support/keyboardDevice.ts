import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createKeyboardDriver } from '../../dev/headless/keyboardDriver';

/** Returns a device and its system keyboard, which share stores and the device theme as on a phone. */
export function createDeviceWithKeyboard(platform = 'android') {
  const keyboard = createKeyboardDriver({ environment: { platform } });
  const device = createFakeDevice({ platform });
  Object.assign(device.stores, keyboard.host.stores);
  device.isDeviceDark.subscribe(() =>
    keyboard.updateEnvironment({
      isDeviceDark: device.isDeviceDark.getValue(),
    }),
  );
  return { device, keyboard };
}
