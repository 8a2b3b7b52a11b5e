import type { EventSource } from './EventSource';

export interface NetworkInterface {
  /** A VPN that runs over Wi-Fi is `vpn`. */
  transport: 'wifi' | 'cellular' | 'vpn' | 'other';
  ipv4Address: string;
}

export type LocalNetworkEvent =
  | { type: 'interfacesChanged' }
  /** iOS is about to suspend the app, which invalidates its sockets. */
  | { type: 'backgroundTimeExpired' };

export interface LocalNetwork extends EventSource<LocalNetworkEvent> {
  listInterfaces(): Promise<NetworkInterface[]>;
  /** Asks iOS to delay suspending the app. Does nothing on Android. */
  beginBackgroundTask(): Promise<void>;
  /** Does nothing if no background task is active. */
  endBackgroundTask(): Promise<void>;
}
