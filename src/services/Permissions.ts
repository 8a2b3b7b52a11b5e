export interface Permissions {
  /** Shows the system prompt if the system still allows it. Resolves to whether access is granted. */
  requestMicrophoneAccess(): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
