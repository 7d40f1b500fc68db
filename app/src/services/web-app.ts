import type { Cancel } from '@dispatch/sync';

/** What only a page in a browser has. */
export interface WebApp {
  /** The server that served the page, which is the only one that it talks to. */
  serverUrl: string;
  /** False on plain HTTP away from localhost, where a browser withholds what offline work needs. */
  isSecure: boolean;
  /** Stores the app for starts without signal, and tells when a newer version has been stored. */
  keepOffline(onNewVersion: () => void): void;
  restart(): void;
  /** Sets the address back to the app's start, without loading anything. */
  forgetAddress(): void;
  /** Has the browser ask before the page is closed or reloaded. */
  askBeforeClosing(): Cancel;
}

export const webApp = null as WebApp | null;
