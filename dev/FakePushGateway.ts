import type { AlertEvent } from '../src/types/alertEvent';
import type {
  AlertNotification,
  PushGateway,
  PushRegistration,
  PushToken,
} from '../src/types/push';
import type { Quake } from '../src/types/quake';
import { FakeNetwork } from './FakeNetwork';
import { createFeedBody, SUMMARY_PATH } from './providers/usgs/createFeedBody';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function createPushToken(): PushToken {
  return { platform: 'ios', token: Math.random().toString(16).slice(2) };
}

/** A notification center in memory. */
export class FakePushGateway implements PushGateway {
  isPermissionGranted = true;
  deviceId: string | null = 'fake-device';
  pushToken = createPushToken();
  readonly registerCalls: { shouldPrompt: boolean }[] = [];
  /** Every local or pushed notification that was displayed, oldest first. */
  readonly notifications: AlertNotification[] = [];
  /** The notifications that have not been replaced, opened or dismissed. */
  displayedNotifications: AlertNotification[] = [];

  private readonly network: FakeNetwork;
  private readonly injectedQuakes = new Map<string, Quake>();
  private launchNotification: AlertNotification | null = null;
  private readonly receiveListeners = new Set<(event: AlertEvent | null) => boolean>();
  private readonly openListeners = new Set<(event: AlertEvent | null) => void>();
  private readonly tokenListeners = new Set<() => void>();
  private readonly displayListeners = new Set<() => void>();

  constructor(network = new FakeNetwork()) {
    this.network = network;
  }

  async register(options = { shouldPrompt: true }): Promise<PushRegistration> {
    this.registerCalls.push(options);
    if (!this.isPermissionGranted) return { status: 'denied' };
    return { status: 'granted', pushToken: this.pushToken };
  }

  async getDeviceId(): Promise<string | null> {
    return this.deviceId;
  }

  async schedule(notification: AlertNotification): Promise<void> {
    if (!this.isPermissionGranted) return;
    this.notifications.push(notification);
    this.replaceDisplayed(notification.collapseId, [notification]);
  }

  async listDisplayedEvents(): Promise<AlertEvent[]> {
    return this.displayedNotifications.flatMap(({ event }) => event ?? []);
  }

  onReceive(listener: (event: AlertEvent | null) => boolean): () => void {
    return addListener(this.receiveListeners, listener);
  }

  onOpen(listener: (event: AlertEvent | null) => void): () => void {
    if (this.launchNotification) listener(this.launchNotification.event);
    this.launchNotification = null;
    return addListener(this.openListeners, listener);
  }

  onTokenChange(listener: () => void): () => void {
    return addListener(this.tokenListeners, listener);
  }

  onDisplayChange(listener: () => void): () => void {
    return addListener(this.displayListeners, listener);
  }

  /** Adds `quake` to the fake network's day feed, and prompts the app to poll as a push would. */
  injectQuake(quake: Quake): void {
    const quakes = [...this.injectedQuakes.set(quake.id, quake).values()];
    this.network.addRoute(`${SUMMARY_PATH}/all_day`, () =>
      Response.json(createFeedBody({ family: 'all', period: 'day' }, quakes, Date.now())),
    );
    this.receiveListeners.forEach((listener) => listener(null));
  }

  /** Delivers `notification` as APNs or FCM would. */
  async receivePush(notification: AlertNotification): Promise<void> {
    const decisions = [...this.receiveListeners].map((listener) => listener(notification.event));
    if (!decisions.includes(false)) await this.schedule(notification);
  }

  /** Taps `notification`. If the app is not running, its next launch gets the tap. */
  openNotification(notification: AlertNotification): void {
    this.dismissNotification(notification);
    if (this.openListeners.size === 0) this.launchNotification = notification;
    this.openListeners.forEach((listener) => listener(notification.event));
  }

  dismissNotification({ collapseId }: AlertNotification): void {
    this.replaceDisplayed(collapseId, []);
  }

  rotateToken(): void {
    this.pushToken = createPushToken();
    this.tokenListeners.forEach((listener) => listener());
  }

  private replaceDisplayed(collapseId: string, replacements: AlertNotification[]): void {
    this.displayedNotifications = this.displayedNotifications
      .filter((notification) => notification.collapseId !== collapseId)
      .concat(replacements);
    this.displayListeners.forEach((listener) => listener());
  }
}
