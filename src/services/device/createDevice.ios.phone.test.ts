import {bootPhone} from '../../testing/fakePhone';
import {openHousehold} from '../../testing/household';

function appleModule(status: string, answer?: unknown) {
  return {
    isFoundationModelsEnabled: async () => status,
    configureSession: jest.fn(async () => true),
    generateStructuredOutput: jest.fn(async () => answer),
  };
}

afterEach(() => jest.restoreAllMocks());

test('with its optional modules missing, reminders still work', async () => {
  const {device, notifee} = bootPhone('ios');
  const home = await openHousehold(device);
  jest.spyOn(Date, 'now').mockImplementation(home.clock);
  await home.put({date: '2026-03-12'});
  expect(home.liveStatusSupported.get()).toBe(false);
  expect(home.parserStatus.get()).toBe('basic');
  expect(notifee.triggers.size).toBe(1);
});

test('the live status goes to the Swift module as it was typed', async () => {
  const LiveStatusModule = {
    isSupported: async () => true,
    show: jest.fn(),
    end: jest.fn(),
  };
  const home = await openHousehold(bootPhone('ios', {LiveStatusModule}).device);
  const {id} = await home.put({name: 'M&M', date: '2026-03-10'});
  expect(LiveStatusModule.show).toHaveBeenLastCalledWith({
    title: 'Use these first',
    lines: [{name: 'M&M', detail: 'Fridge · 2개', date: '3/10'}],
  });
  LiveStatusModule.end.mockClear();
  await home.stock.delete(id);
  await home.settled();
  expect(LiveStatusModule.end).toHaveBeenCalledTimes(1);
});

test.each([
  ['available', true],
  ['appleIntelligenceNotEnabled', false],
  ['modelNotReady', false],
])('a model that is %s is in use: %s', async (status, inUse) => {
  const {model} = bootPhone('ios', {
    AppleLLMModule: appleModule(status),
  }).device;
  expect(await model?.isAvailable()).toBe(inUse);
});

test('each message gets a new session, and a plain record back', async () => {
  const AppleLLMModule = appleModule('available', {
    intent: 'add',
    name: {value: '두부'},
    quantity: {value: 0},
    place: {value: ''},
  });
  const {model} = bootPhone('ios', {AppleLLMModule}).device;
  await model?.parse('우유 샀어');
  expect(await model?.parse('두부 샀어')).toEqual({
    intent: 'add',
    name: '두부',
    quantity: 0,
    place: '',
  });
  expect(AppleLLMModule.configureSession).toHaveBeenCalledTimes(2);
  expect(AppleLLMModule.generateStructuredOutput).toHaveBeenLastCalledWith(
    expect.objectContaining({prompt: '두부 샀어'}),
  );
});

test("the library's failure text is passed on, not made a record", async () => {
  const AppleLLMModule = appleModule('available', 'failed to parse content');
  const {model} = bootPhone('ios', {AppleLLMModule}).device;
  expect(await model?.parse('두부')).toBe('failed to parse content');
});

test('a tap that comes before the screens is held for them', () => {
  const {device, native} = bootPhone('ios');
  native.DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: 1,
    detail: {notification: {data: {itemId: 'milk'}}},
  });
  const opened = jest.fn();
  device.notifications.onTap(opened);
  expect(opened.mock.calls).toEqual([['milk']]);
});

test('settings, mail and the clipboard go to the system', async () => {
  const {device, native, clipboard} = bootPhone('ios');
  await device.notifications.openSystemSettings();
  await device.openMail({to: '', subject: 'a b', body: 'c\nd'});
  device.copyText('두부');
  expect(native.Linking.openSettings).toHaveBeenCalled();
  expect(native.Linking.openURL).toHaveBeenCalledWith(
    'mailto:?subject=a%20b&body=c%0D%0Ad',
  );
  expect(clipboard.setString).toHaveBeenCalledWith('두부');
});

test.each([
  ['ko-KR', 'ko'],
  ['ko', 'ko'],
  ['en-KR', 'en'],
  ['kok-IN', 'en'],
])('a phone set to %s gets %s', (locale, language) => {
  const options = Intl.DateTimeFormat().resolvedOptions();
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({...options, locale});
  expect(bootPhone('ios').device.language).toBe(language);
});
