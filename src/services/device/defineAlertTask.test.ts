import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createAlertRule } from '../../../dev/factories/createAlertRule';
import { createQuake } from '../../../dev/factories/createQuake';
import { seedAlertRules } from '../../../dev/testing/serveDevices';
import { defineAlertTask } from './defineAlertTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('notifies from the stored rules without rendering the app', async () => {
  const previousServices = createFakeServices();
  await seedAlertRules(previousServices, [createAlertRule()]);
  const services = createFakeServices(previousServices.keyValueStore);
  services.pushGateway.injectQuake(createQuake({ mag: 3.4, time: Date.now() }));
  defineAlertTask(services);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  await runTask();

  expect(services.pushGateway.notifications).toMatchObject([{ title: 'M3.4 earthquake' }]);
});

it('registers the task once when rules are enabled', async () => {
  const services = createFakeServices();
  defineAlertTask(services);

  await seedAlertRules(services, [createAlertRule()]);
  await seedAlertRules(services, [createAlertRule(), createAlertRule()]);
  await jest.advanceTimersByTimeAsync(0);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledTimes(1);
});

it('unregisters the task when the last rule is deleted', async () => {
  const services = createFakeServices();
  await seedAlertRules(services, [createAlertRule()]);
  defineAlertTask(services);
  await jest.advanceTimersByTimeAsync(0);

  await seedAlertRules(services, []);
  await jest.advanceTimersByTimeAsync(0);

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledTimes(1);
});
