// What the app lock needs of the phone.
export type OwnerCheck = 'confirmed' | 'cancelled' | 'failed' | 'noPasscode';

export interface DeviceLock {
  /** Asks for a face or a fingerprint, and falls back to the phone's passcode. */
  confirmOwner(reason: string): Promise<OwnerCheck>;
  hideInSwitcher(hidden: boolean): Promise<void>;
  /** Has the system's back button leave the app, until the function that it gives is called. */
  leaveOnBack(): () => void;
}
