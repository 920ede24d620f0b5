export interface Links {
  termsUrl?: string;
  privacyUrl?: string;
  openUrl(url: string): Promise<unknown>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
